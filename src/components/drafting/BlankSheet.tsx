import { findDateFaults } from '@arzi/core/drafting/dateFaults';
import type { Blank } from '@arzi/core/drafting/template';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ErrorScope } from '@/components/ui/ErrorText';
import { PendingContent } from '@/components/ui/PendingContent';
import type { Action } from '@/components/ui/TextButton';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useErrorScroll } from '@/hooks/useErrorScroll';
import { useNow } from '@/hooks/useNow';

import { BlankFields } from './BlankFields';
import type { OfficeFieldName } from './OfficeFields';

interface BlankSheetProps {
  title: string;
  caption: string;
  /** Undefined until the templates have loaded. */
  blanks: Blank[] | undefined;
  loadState: ComponentProps<typeof PendingContent>;
  /** The fields of step 1 to show after the blanks. */
  officeFieldNames?: OfficeFieldName[];
  /** Runs only when no date has a fault. */
  submitAction: Action;
  onClose: () => void;
  /** Follows the fields. */
  children?: ReactNode;
}

export function BlankSheet({
  blanks,
  loadState,
  officeFieldNames,
  submitAction,
  children,
  ...sheetProps
}: BlankSheetProps): ReactElement {
  const values = useStore(useDraftSession(), (state) => state.blankValues);
  const dateFaults = findDateFaults(blanks ?? [], values, useNow().date);
  const { scrollRef, scopeProps, scrollToFirstError } = useErrorScroll();
  const [submittedValues, setSubmittedValues] = useState<typeof values>();

  function submitValues(): void {
    if (dateFaults.size === 0) return submitAction.onPress();
    Keyboard.dismiss();
    setSubmittedValues(values);
    scrollToFirstError();
  }

  return (
    <BottomSheet
      {...sheetProps}
      scrollRef={scrollRef}
      footer={blanks && <Button grow label={submitAction.label} onPress={submitValues} />}
    >
      {blanks ? (
        <>
          <ErrorScope {...scopeProps}>
            <BlankFields
              blanks={blanks}
              officeFieldNames={officeFieldNames}
              dateFaults={dateFaults}
              isSubmitted={values === submittedValues}
            />
          </ErrorScope>
          {children}
        </>
      ) : (
        <PendingContent {...loadState} />
      )}
    </BottomSheet>
  );
}
