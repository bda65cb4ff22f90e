import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { Autosave } from '@/hooks/useAutosave';

import { SaveFailureNotice, SaveIndicator } from './SaveIndicator';
import { Screen } from './Screen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface AutosaveScreenProps extends ComponentProps<typeof Screen> {
  autosave: Autosave<never>;
}

/** A `Screen` for a form that saves as the user types. A failure stays in view above the footer. */
export function AutosaveScreen({
  autosave,
  trailing,
  footer,
  children,
  ...screenProps
}: AutosaveScreenProps): ReactElement {
  const { status, flush } = autosave;
  return (
    <>
      <Screen
        {...screenProps}
        trailing={
          <>
            <View style={{ flexShrink: 1 }}>
              <SaveIndicator status={status} />
            </View>
            {trailing}
          </>
        }
        footer={
          <>
            {status === 'failed' && (
              <View style={{ width: '100%' }}>
                <SaveFailureNotice autosave={autosave} />
              </View>
            )}
            {footer}
          </>
        }
      >
        {children}
      </Screen>
      <UnsavedChangesGuard
        hasUnsavedChanges={status === 'saving' || status === 'failed'}
        canLeave={flush}
        onBack={screenProps.onBack}
      />
    </>
  );
}
