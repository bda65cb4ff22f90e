import type { Topic } from '@arzi/core/guide/article';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const TOPIC_STYLES: Record<Topic, { icon: IconName; tone: Tone }> = {
  act: { icon: 'book-outline', tone: 'primary' },
  drafting: { icon: 'create-outline', tone: 'blue' },
  appeals: { icon: 'layers-outline', tone: 'violet' },
  decisions: { icon: 'reader-outline', tone: 'pink' },
  authorities: { icon: 'business-outline', tone: 'cyan' },
  deadlines: { icon: 'hourglass-outline', tone: 'amber' },
};
