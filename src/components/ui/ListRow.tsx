import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LeadingTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** For a title that the user wrote and that the next screen shows in full. */
  maxTitleLines?: number;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. Controls must not nest, so put none here in a row with `onPress`. */
  trailing?: ReactNode;
  /** Shown under the caption. */
  children?: ReactNode;
  onPress?: () => void;
  /** `link` marks a row that leaves the app. */
  role?: 'button' | 'link';
}

export function ListRow({
  title,
  maxTitleLines,
  caption,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  role,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <LeadingTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="onSurfaceMuted">
            {caption}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ??
        (onPress && (
          <Icon
            name={role === 'link' ? 'open-outline' : 'chevron-forward'}
            size={18}
            color="onSurfaceMuted"
          />
        ))}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role={role} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
