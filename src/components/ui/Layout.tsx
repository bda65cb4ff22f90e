import type { ReactElement } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { SPACING, type Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  grow,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...layoutProps}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.outlineVariant }} />;
}
