import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { ToastProps, ToastType } from '@/services/toast';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, StackingRow } from './Layout';
import { TextButton } from './TextButton';

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', tone: 'green' },
  error: { name: 'alert-circle', tone: 'red' },
  reminder: { name: 'notifications', tone: 'amber' },
} as const;

function ToastBanner({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<ToastProps>): ReactElement | null {
  const styles = useStyles();
  // The library only moves a hidden toast off screen, where a screen reader would still reach it.
  if (!isVisible) return null;
  return (
    <Row role="alert" gap="md" style={styles.banner}>
      <Icon size={22} {...TOAST_ICONS[type as ToastType]} />
      <StackingRow grow>
        <AppText grow style={styles.message}>
          {text1}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </StackingRow>
    </Row>
  );
}

function renderBanner(parameters: ToastConfigParams<ToastProps | undefined>): ReactElement {
  return <ToastBanner {...parameters} props={parameters.props ?? {}} />;
}

const TOAST_CONFIG: ToastConfig = {
  success: renderBanner,
  error: renderBanner,
  reminder: renderBanner,
};

/** Clears the screen header, so that a toast never covers the back button. */
const TOP_OFFSET = 64;

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  banner: {
    alignSelf: 'stretch',
    minHeight: 56,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    // The shadow does not show on a dark ground.
    borderColor: scheme === 'dark' ? colors.outline : colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  message: { paddingVertical: SPACING.sm },
}));
