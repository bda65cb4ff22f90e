import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { type LargeTitle, TitleText } from './ScreenTitle';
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

type HeaderTitleProps = Pick<ScreenHeaderProps, 'title' | 'caption'> & { largeTitle?: LargeTitle };

function HeaderTitle({ title, caption, largeTitle }: HeaderTitleProps): ReactElement | null {
  if (!title) return <Wordmark />;
  if (largeTitle) {
    return largeTitle.isScrolledAway ? (
      <TitleText aria-hidden allowFontScaling={false}>
        {title}
      </TitleText>
    ) : null;
  }
  return (
    <>
      <TitleText role="heading">{title}</TitleText>
      {caption ? (
        <AppText variant="caption" color="onSurfaceMuted" align="center" numberOfLines={2}>
          {caption}
        </AppText>
      ) : null}
    </>
  );
}

export function ScreenHeader({
  leading = 'back',
  onBack,
  trailing,
  ...titleProps
}: ScreenHeaderProps & HeaderTitleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [trailingWidth, setTrailingWidth] = useState(TOUCH_TARGET);
  const { largeTitle } = titleProps;
  const isJoinedToTitle = largeTitle?.isScrolledAway === false;
  return (
    <View
      role="banner"
      style={[styles.header, isJoinedToTitle && styles.joined, { paddingTop: insets.top }]}
    >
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
        <HeaderTitle {...titleProps} />
      </View>
      <View
        style={[styles.trailing, largeTitle && styles.wideTrailing]}
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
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
  joined: { borderBottomColor: colors.surface },
  leading: { minWidth: TOUCH_TARGET, flexShrink: 1000, alignItems: 'flex-start' },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  trailing: {
    minWidth: TOUCH_TARGET,
    maxWidth: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  wideTrailing: { maxWidth: '80%' },
}));
