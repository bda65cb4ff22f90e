import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, type Tone } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Omits the tile, for use inside cards and fields. */
  plain?: boolean;
  /** Shows a dot. Say what it means in `label`. */
  hasBadge?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  plain,
  hasBadge,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={!plain && styles.tile}>
        <Icon name={icon} tone={tone} color={plain ? 'onSurfaceMuted' : 'onSurface'} />
        {hasBadge && <View style={styles.badge} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  target: { alignItems: 'center' },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    width: 8,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: tones.red.accent,
  },
}));
