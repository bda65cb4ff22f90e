import type { ReactElement, ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { ToneDot } from '@/components/ui/StatusTag';
import { RADII, SPACING } from '@/constants/theme';
import { useTextStyle } from '@/hooks/useTextStyle';
import { createStylesHook } from '@/hooks/useTheme';

interface MarkdownListItemProps {
  /** Undefined for a bullet. */
  itemNumber: number | undefined;
  children: ReactNode;
}

export function MarkdownListItem({ itemNumber, children }: MarkdownListItemProps): ReactElement {
  const styles = useStyles();
  const lineHeight = (useTextStyle('article').lineHeight ?? 0) * PixelRatio.getFontScale();
  const isBullet = itemNumber === undefined;
  return (
    <Row role="listitem" align="flex-start">
      <Column
        align="center"
        justify="center"
        style={[
          { minHeight: lineHeight },
          isBullet ? styles.bullet : [styles.badge, { minWidth: lineHeight }],
        ]}
      >
        {isBullet ? (
          <ToneDot tone="primary" />
        ) : (
          <AppText variant="label" color="primary">
            {itemNumber}
          </AppText>
        )}
      </Column>
      <Column grow gap="sm">
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bullet: { paddingHorizontal: SPACING.xs },
  badge: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.primaryTint,
  },
}));
