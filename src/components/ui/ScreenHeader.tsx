import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText, MaxFontScaleContext } from './AppText';
import { IconButton } from './IconButton';
import { Wordmark } from './Wordmark';

export interface ScreenHeaderProps {
  /** Its first word takes the primary colour. Without a title the header shows the wordmark. */
  title?: string;
  caption?: string;
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back, for a screen with steps of its own. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  caption,
  leading = 'back',
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [trailingWidth, setTrailingWidth] = useState(TOUCH_TARGET);
  const [firstWord = ''] = title?.split(' ') ?? [];
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View role="banner" style={[styles.header, { paddingTop: insets.top }]}>
        {/* Mirrors the trailing width to centre the title, and gives it up when the title needs it. */}
        <View style={[styles.leading, { width: trailingWidth }]}>
          {leading !== 'none' && (
            <IconButton
              icon={leading === 'back' ? 'arrow-back' : 'close'}
              label={t(leading === 'back' ? 'action.goBack' : 'action.close')}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
        </View>
        <View style={styles.titles}>
          {title ? (
            <AppText role="heading" variant="header" align="center">
              <Text style={styles.firstWord}>{firstWord}</Text>
              {title.slice(firstWord.length)}
            </AppText>
          ) : (
            <Wordmark />
          )}
          {caption ? (
            <AppText variant="caption" color="onSurfaceMuted" align="center" numberOfLines={2}>
              {caption}
            </AppText>
          ) : null}
        </View>
        <View
          style={styles.trailing}
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  leading: { minWidth: TOUCH_TARGET, flexShrink: 1000, alignItems: 'flex-start' },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  firstWord: { color: colors.primary },
  trailing: {
    minWidth: TOUCH_TARGET,
    maxWidth: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
}));
