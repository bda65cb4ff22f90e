import { Children, type ReactElement } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { SPACING, type Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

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

/** A row whose children stack, each at full width, when the layout is very narrow. */
export function StackingRow(layoutProps: LayoutProps): ReactElement {
  if (!useWidthClass().isVeryNarrow) return <Row {...layoutProps} />;
  return (
    <Column gap="xs" {...layoutProps} align="stretch">
      {/* Each child gets a row, because a growing child of a column would have no height. */}
      {Children.map(layoutProps.children, (child) => child && <Row>{child}</Row>)}
    </Column>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.outlineVariant }} />;
}
