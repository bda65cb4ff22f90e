import { formatDate } from '@arzi/core/dates/formatDate';
import { getDailyCard } from '@arzi/core/guide/dailyCard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenArticle } from '@/hooks/guide/useOpenArticle';
import { useLanguage } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import { useNow } from '@/hooks/useNow';
import { DAILY_CARD_LOADERS } from '@/services/content/dailyCards';

/** Three blank lines, the usual height of a card, so that Home does not shift when it loads. */
const BLANK_HEADLINE = '\n\n\u00A0';

export function DailyCardPanel(): ReactElement | null {
  const { t } = useTranslation('guide');
  const language = useLanguage();
  const { date } = useNow();
  const openArticle = useOpenArticle();
  const { value: rotation, hasFailed } = useLazyValue(DAILY_CARD_LOADERS[language]);
  if (hasFailed) return null;
  const card = rotation && getDailyCard(rotation, date);
  return (
    <Touchable aria-busy={!card} onPress={() => card && openArticle(card.articleId)}>
      <HeroPanel
        overline={t('dailyCard.overline', { date: formatDate(date, language, 'dayMonth') })}
        headline={card?.text ?? BLANK_HEADLINE}
      >
        <Row gap="xs" justify="space-between" wrap>
          <AppText variant="secondary" color="onHeroMuted">
            {card?.section && t('dailyCard.source', { section: card.section })}
          </AppText>
          <Row gap="xs">
            <AppText variant="label" color="onHero">
              {t('dailyCard.open')}
            </AppText>
            <Icon name="arrow-forward" size={16} color="onHero" />
          </Row>
        </Row>
      </HeroPanel>
    </Touchable>
  );
}
