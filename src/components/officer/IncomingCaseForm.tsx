import type { CaseFlag, CaseRecord } from '@arzi/core/cases/caseSchema';
import {
  applyIncomingValues,
  createReceipt,
  type IncomingValues,
  normalizeIncomingValues,
  toIncomingValues,
} from '@arzi/core/cases/incomingForm';
import { saveEvent } from '@arzi/core/cases/updateCase';
import { type EventFault, validateEvent } from '@arzi/core/cases/validateEvent';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { createNewCase } from '@/hooks/cases/createNewCase';
import { useEventText } from '@/hooks/cases/useEventText';
import { useNewCaseDraft } from '@/hooks/cases/useNewCaseDraft';
import { areValuesEqual } from '@/hooks/forms/areValuesEqual';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useRememberOffice } from '@/hooks/officer/useRememberOffice';
import { useReminderOffer } from '@/hooks/reminders/useReminderOffer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaseActions } from '@/hooks/useCase';
import { useLanguage } from '@/hooks/useLanguage';
import { getNow } from '@/hooks/useNow';
import { pickAuthority, type RememberedOffice } from '@/stores/officeStore';

import { IncomingCaseFields } from './IncomingCaseFields';

interface IncomingCaseFormProps {
  /** Absent for a new case. */
  storedRecord?: CaseRecord;
  /** The authority with which a new case starts. */
  office?: RememberedOffice;
  initialFields?: Pick<CaseRecord, CaseFlag | 'events'>;
}

export function IncomingCaseForm({
  storedRecord,
  office,
  initialFields,
}: IncomingCaseFormProps): ReactElement {
  const { t } = useTranslation(['officer', 'cases', 'letters']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { addCases, updateCase } = useCaseActions();
  const { describeFault } = useEventText('incoming');
  const rememberOffice = useRememberOffice();
  const [blankRecord] = useState(() =>
    createNewCase({
      language,
      ...initialFields,
      direction: 'incoming',
      authorityName: office?.authorityName ?? '',
      level: office?.level ?? 'central',
      stateCode: office?.stateCode,
      draft: { officeAddress: office?.officeAddress ?? '' },
    }),
  );
  const record = storedRecord ?? blankRecord;
  const newCaseDraft = useNewCaseDraft('incomingCase', blankRecord);

  const findReceiptFaults = (values: IncomingValues): EventFault[] =>
    validateEvent(record, createReceipt(record, values), getNow());
  const defaultValues = toIncomingValues(record, getNow().date);
  const form = useEditorForm<IncomingValues>({
    defaultValues,
    validate(values) {
      const errors = findReceiptFaults(values).map((fault): [string, string] => [
        fault.field === 'time' ? 'receivedAt' : 'receivedOn',
        describeFault(fault),
      ]);
      if (!values.applicantName.trim())
        errors.push(['applicantName', t('letters:fault.applicantNameRequired')]);
      if (!values.authorityName.trim())
        errors.push(['authorityName', t('letters:fault.authorityRequired')]);
      return errors;
    },
    draft: storedRecord
      ? {
          formName: 'incomingCase',
          caseId: storedRecord.id,
          isSaved: ({ values }) =>
            findReceiptFaults(values).length === 0 &&
            areValuesEqual(normalizeIncomingValues(record, values), defaultValues),
        }
      : newCaseDraft,
  });
  const offer = useReminderOffer(
    storedRecord,
    findReceiptFaults(form.values).length === 0
      ? saveEvent({ ...record, ...form.values.flags }, createReceipt(record, form.values))
      : undefined,
  );

  async function writeCase(values: IncomingValues): Promise<void> {
    const applyValues = (latest: CaseRecord): CaseRecord =>
      offer.addAcceptedReminders(
        applyIncomingValues(latest, values, randomUUID, new Date().toISOString()),
      );
    if (storedRecord) return updateCase(record.id, applyValues);
    const newRecord = applyValues(record);
    await addCases([newRecord]);
    await rememberOffice(pickAuthority(newRecord));
  }

  return (
    <EditorScreen
      title={storedRecord ? t('cases:editor.editHeader') : t('incoming.addHeader')}
      caption={t('cases:desk.caption')}
      form={form}
      saveLabel={storedRecord ? undefined : t('cases:editor.add')}
      write={writeCase}
      onSaved={() => {
        offer.requestPermission();
        if (storedRecord) navigation.goBack();
        else navigation.replace('CaseDetail', { caseId: record.id });
      }}
    >
      <IncomingCaseFields form={form} />
      <ReminderOffer offer={offer} />
    </EditorScreen>
  );
}
