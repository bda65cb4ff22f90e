import { createContext, type ReactElement, useContext } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import { type ColorName, RADII, SPACING, type Theme, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'tinted' | 'hero' | 'heroOutlined';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Colours a filled or tinted button; `red` marks a destructive action. */
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  compact?: boolean;
  /** Shares the width of a row, and takes a line of its own when a wrapping row is too narrow. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
  accessibilityLabel?: string;
}

interface ButtonAppearance {
  fill?: string;
  border?: string;
  content: { color?: ColorName; tone?: Tone };
}

function getAppearance(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  tone: Tone,
): ButtonAppearance {
  switch (variant) {
    case 'filled':
      return { fill: tones[tone].accent, content: { color: 'onPrimary' } };
    case 'outlined':
      return { fill: colors.surface, border: colors.outline, content: { color: 'onSurface' } };
    case 'tinted':
      return { fill: tones[tone].tint, content: { tone } };
    case 'hero':
      return { fill: colors.onHero, content: { color: 'hero' } };
    case 'heroOutlined':
      return { border: colors.heroOutline, content: { color: 'onHero' } };
  }
}

const ButtonRowContext = createContext(false);

/** A wrapping row in which a button that gets a line of its own fills it. */
export function ButtonRow(viewProps: ViewProps): ReactElement {
  return (
    <ButtonRowContext value>
      <Row {...viewProps} gap="md" wrap />
    </ButtonRowContext>
  );
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  trailingIcon,
  compact,
  grow,
  disabled,
  busy,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { fill, border = fill, content } = getAppearance(theme, variant, tone);
  const { isVeryNarrow } = useWidthClass();
  const isInButtonRow = useContext(ButtonRowContext);
  const iconSize = compact ? 16 : 18;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !compact && styles.regular,
        isInButtonRow && styles.rowItem,
        grow && styles.grow,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.colors[content.color ?? 'primary']} />
      ) : (
        icon && !isVeryNarrow && <Icon name={icon} size={iconSize} {...content} />
      )}
      <AppText variant={compact ? 'label' : 'title'} align="center" {...content}>
        {label}
      </AppText>
      {trailingIcon && !isVeryNarrow && <Icon name={trailingIcon} size={iconSize} {...content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  regular: { minHeight: 50, minWidth: 96, paddingHorizontal: SPACING.xxl },
  rowItem: { flexGrow: 1, paddingHorizontal: SPACING.md },
  grow: { flexGrow: 6, flexShrink: 1, paddingHorizontal: SPACING.md },
});
