import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** Leaves the screen even when its guard has `onBack`. */
export const CLOSE_ACTION = { type: 'GO_BACK', payload: { skipsSteps: true } };

function isBackAction({ type, payload }: NavigationAction & { payload?: object }): boolean {
  return ['GO_BACK', 'POP'].includes(type) && payload !== CLOSE_ACTION.payload;
}

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Runs when the user leaves; true lets them go without a question. Pass an autosave's `flush`. */
  canLeave?: () => boolean | Promise<boolean>;
  /** Replaces Android's back button and the iOS back gesture, for a screen with steps of its own. */
  onBack?: () => void;
  onDiscard?: () => void;
}

/** Asks before a screen is left with text that is not stored. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  canLeave,
  onBack,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges || onBack !== undefined, ({ data: { action } }) => {
    if (onBack && isBackAction(action)) return onBack();
    void Promise.resolve(!hasUnsavedChanges || canLeave?.()).then((isAllowed) =>
      isAllowed ? navigation.dispatch(action) : setBlockedAction(action),
    );
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      icon="alert-circle-outline"
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      cancelLabel={t('unsaved.stay')}
      confirmLabel={t('unsaved.discard')}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
