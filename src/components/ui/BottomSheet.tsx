import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { FieldScrollView } from './FieldScrollView';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';

/** Of the window, so that an open keyboard leaves the sheet all the space above it. */
const MAX_HEIGHT_FRACTION = 0.88;

interface BottomSheetProps {
  title: string;
  caption?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  onClose: () => void;
  /** Stays above the scrolling content. With large text it scrolls, as the title does. */
  header?: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Open while it is mounted. */
export function BottomSheet({
  title,
  caption,
  leading,
  onClose,
  header,
  footer,
  scrollRef,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const bounds = {
    maxHeight: useWindowDimensions().height * MAX_HEIGHT_FRACTION,
    marginTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  const titles = (
    <>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {caption ? (
        <AppText variant="secondary" color="onSurfaceVariant">
          {caption}
        </AppText>
      ) : null}
    </>
  );
  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <View style={[styles.sheet, bounds]}>
        <View style={styles.handle} />
        <Row gap="md" style={[styles.titleRow, hasLargeText && styles.buttonsOnly]}>
          {leading}
          <Column grow>{!hasLargeText && titles}</Column>
          <IconButton icon="close" label={t('action.close')} onPress={onClose} />
        </Row>
        {!hasLargeText && header}
        <FieldScrollView ref={scrollRef} contentContainerStyle={styles.content}>
          {hasLargeText && (
            <>
              <View>{titles}</View>
              {header}
            </>
          )}
          {children}
        </FieldScrollView>
        {footer ? <ButtonRow>{footer}</ButtonRow> : null}
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  titleRow: { marginTop: -SPACING.xs, marginRight: -SPACING.xs },
  buttonsOnly: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
  content: { gap: SPACING.sm },
}));
