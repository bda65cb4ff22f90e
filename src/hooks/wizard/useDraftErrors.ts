import { validateRequestExport } from '@arzi/core/cases/validateText';
import { useWatch } from 'react-hook-form';

import { type FaultMessages, useFaultMessages } from '@/hooks/letters/useFaultMessages';

import type { DraftValues } from './draftValues';

/**
 * The messages for the enclosing form's faults, or none until `isShown`. Typing renders the caller
 * only when a fault appears or is fixed; each question reports its own length.
 */
export function useDraftErrors(isShown: boolean): FaultMessages {
  const getMessages = useFaultMessages();
  const faults = useWatch({
    compute: (values: DraftValues) =>
      validateRequestExport({ authorityName: values.authorityName, draft: values }).filter(
        ({ code }) => code !== 'questionTooLong',
      ),
  });
  return isShown ? getMessages(faults) : {};
}
