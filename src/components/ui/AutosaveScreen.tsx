import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Autosave } from '@/hooks/useAutosave';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { SaveFailureNotice, SaveIndicator } from './SaveIndicator';
import { Screen } from './Screen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

/** The least width at which the header fits its title, the labelled indicator and a button. */
const FULL_HEADER_WIDTH = 385;

interface AutosaveScreenProps extends ComponentProps<typeof Screen> {
  autosave: Autosave<never>;
}

/**
 * A `Screen` for a form that saves as the user types. A failure stays in view above the footer,
 * except with large text, where it would leave no room for the field and so precedes the form.
 */
export function AutosaveScreen({
  autosave,
  trailing,
  footer,
  children,
  ...screenProps
}: AutosaveScreenProps): ReactElement {
  const { status, flush } = autosave;
  const { width, fontScale } = useWindowDimensions();
  const isHeaderNarrow = Boolean(trailing) && width / fontScale < FULL_HEADER_WIDTH;
  const hasLargeText = useHasLargeText();
  return (
    <>
      <Screen
        {...screenProps}
        trailing={
          <>
            <View style={{ flexShrink: 1 }}>
              <SaveIndicator status={status} iconOnly={isHeaderNarrow} />
            </View>
            {trailing}
          </>
        }
        footer={
          <>
            {status === 'failed' && !hasLargeText && (
              <View style={{ width: '100%' }}>
                <SaveFailureNotice autosave={autosave} />
              </View>
            )}
            {footer}
          </>
        }
      >
        {hasLargeText && <SaveFailureNotice autosave={autosave} />}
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
