import type { DailyCardContent } from '@arzi/core/guide/dailyCard';
import type { Localized } from '@arzi/core/language';

export const DAILY_CARD_LOADERS: Localized<() => Promise<DailyCardContent[]>> = {
  en: async () => (await import('@arzi/content/guide/daily-cards.en.json')).default,
  hi: async () => (await import('@arzi/content/guide/daily-cards.hi.json')).default,
};
