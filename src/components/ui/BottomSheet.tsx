import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  caption?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  onClose: () => void;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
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
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <View style={styles.handle} />
        <Row gap="md" style={styles.titleRow}>
          {leading}
          <Column grow>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            {caption ? (
              <AppText variant="secondary" color="onSurfaceVariant">
                {caption}
              </AppText>
            ) : null}
          </Column>
          <IconButton icon="close" label={t('action.close')} onPress={onClose} />
        </Row>
        {header}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? (
          <Row gap="md" wrap>
            {footer}
          </Row>
        ) : null}
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    maxHeight: '85%',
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
  content: { gap: SPACING.sm },
}));
