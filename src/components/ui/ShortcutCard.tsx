import type { ReactElement, ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { SurfaceCard } from './SurfaceCard';
import type { Action } from './TextButton';

const MIN_CARD_WIDTH = 150;

interface ShortcutCardProps extends Action {
  caption: string;
  icon: IconName;
  tone?: Tone;
}

export function ShortcutCard({
  label,
  caption,
  icon,
  tone,
  onPress,
}: ShortcutCardProps): ReactElement {
  const flexBasis = MIN_CARD_WIDTH * PixelRatio.getFontScale();
  return (
    <SurfaceCard
      aria-label={label}
      accessibilityHint={caption}
      onPress={() => onPress()}
      style={{ flexBasis, flexGrow: 1, flexShrink: 1, padding: SPACING.md }}
    >
      <Row style={{ gap: 10 }}>
        <IconTile icon={icon} tone={tone} />
        <Column grow>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="onSurfaceMuted">
            {caption}
          </AppText>
        </Column>
      </Row>
    </SurfaceCard>
  );
}

/** Two cards to a line, or one on a narrow screen or with large text. */
export function ShortcutGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="stretch" wrap>
      {children}
    </Row>
  );
}
