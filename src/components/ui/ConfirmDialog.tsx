import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  tone?: Tone;
  onConfirm: () => void;
  /** Called on cancellation, and before `onConfirm`. */
  onClose: () => void;
}

/** Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'trash-outline',
  tone = 'red',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isVeryNarrow } = useWidthClass();
  return (
    <Overlay label={title} placement="center" onClose={onClose}>
      <View style={[styles.dialog, isVeryNarrow && styles.expandedDialog]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {!isVeryNarrow && <IconTile round icon={icon} tone={tone} size={56} />}
          <AppText role="heading" variant="headline" align="center">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        </ScrollView>
        <ButtonRow>
          <Button
            grow
            variant="outlined"
            label={cancelLabel ?? t('action.cancel')}
            onPress={onClose}
          />
          <Button
            grow
            tone={tone}
            label={confirmLabel}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 340,
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xxl,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  expandedDialog: { width: '94%', maxWidth: 420, gap: SPACING.md, padding: SPACING.lg },
  content: { alignItems: 'center', gap: SPACING.md },
}));
