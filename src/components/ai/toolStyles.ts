import type { AiTool } from '@arzi/core/api/ai';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const TOOL_STYLES: Record<AiTool, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'primary' },
  explain: { icon: 'bulb-outline', tone: 'amber' },
  translate: { icon: 'language-outline', tone: 'blue' },
  check: { icon: 'checkmark-done-outline', tone: 'cyan' },
  voice: { icon: 'mic-outline', tone: 'pink' },
  photo: { icon: 'camera-outline', tone: 'violet' },
};
