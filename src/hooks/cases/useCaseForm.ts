import { type CaseFormValues, toCaseFormValues } from '@arzi/core/cases/caseForm';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { EventFault } from '@arzi/core/cases/validateEvent';
import { useTranslation } from 'react-i18next';

import { type EditorForm, useEditorForm } from '@/hooks/forms/useEditorForm';
import type { DraftOptions } from '@/hooks/forms/useFormDraft';

import { useEventText } from './useEventText';

export function useCaseForm(
  record: CaseRecord,
  draft: DraftOptions<CaseFormValues>,
  findEventFaults: (values: CaseFormValues) => EventFault[] = () => [],
): EditorForm<CaseFormValues> {
  const { t } = useTranslation('cases');
  const { describeFault } = useEventText(record.direction);
  return useEditorForm<CaseFormValues>({
    defaultValues: toCaseFormValues(record),
    validate: (values) => [
      ...(values.authorityName.trim()
        ? []
        : [['authorityName', t('editor.authorityRequired')] as const]),
      ...findEventFaults(values).map((fault) => {
        // An event that `record` already has is without a field, and conflicts only with the filing.
        const type = record.events.some(({ id }) => id === fault.eventId) ? 'filed' : fault.type;
        return [`dates.${type}`, describeFault(fault)] as const;
      }),
    ],
    draft,
  });
}
