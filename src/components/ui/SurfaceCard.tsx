import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_PADDING, RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { Divider } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface SurfaceCardProps extends Omit<TouchableProps, 'children'> {
  children: ReactNode;
  selected?: boolean;
}

/** A flat bordered card. It is a control when it has `onPress`. */
export function SurfaceCard({ selected, style, ...cardProps }: SurfaceCardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, selected && styles.selected, style];
  if (cardProps.onPress) return <Touchable {...cardProps} style={cardStyle} />;
  return (
    <View style={cardStyle} testID={cardProps.testID}>
      {cardProps.children}
    </View>
  );
}

/** A card that puts a divider between its rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SurfaceCard style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  group: { gap: 0, paddingVertical: 0 },
}));
