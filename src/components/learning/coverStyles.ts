import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

interface CoverStyle {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_STYLE: CoverStyle = { icon: 'book-outline', tone: 'primary' };

const COVER_STYLES: Record<string, CoverStyle> = {
  'writing-a-request': { icon: 'create-outline', tone: 'blue' },
  'appeals-and-complaints': { icon: 'layers-outline', tone: 'violet' },
  exemptions: { icon: 'shield-half-outline', tone: 'pink' },
  'pio-duties': { icon: 'business-outline', tone: 'cyan' },
  'rti-act': { icon: 'library-outline', tone: 'primary' },
  'citizens-handbook': { icon: 'people-outline', tone: 'amber' },
  'pio-desk-guide': { icon: 'briefcase-outline', tone: 'cyan' },
};

export function getCoverStyle(courseOrBookId: string): CoverStyle {
  return COVER_STYLES[courseOrBookId] ?? DEFAULT_STYLE;
}
