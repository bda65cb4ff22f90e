import type { CaseRecord, Draft } from '@arzi/core/cases/caseSchema';
import { updateDraft } from '@arzi/core/cases/updateCase';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import {
  findUnsentForm,
  getOfficerForm,
  type OfficerLetterKind,
  updateOfficerForm,
} from '@arzi/core/letters/officer/officerForm';
import {
  type OfficeDetails,
  type OfficerForm,
  officerFormSchema,
} from '@arzi/core/letters/officer/officerSchema';
import { suggestResponseDate, suggestThirdParty } from '@arzi/core/letters/officer/referralLetters';
import type { OfficerFault } from '@arzi/core/letters/officer/validateOfficerLetter';
import { useRef, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { useCaseActions } from '@/hooks/useCase';
import { useFormChange } from '@/hooks/useFormChange';
import { getNow } from '@/hooks/useNow';
import { pickAuthority } from '@/stores/officeStore';

import { useRememberOffice } from './useRememberOffice';

/** The preview sets the language, and the dispatch sets `sentEventId`. */
const editableFieldsSchema = officerFormSchema.omit({ language: true, sentEventId: true });

export type OfficerLetterValues = Omit<OfficerForm, 'language' | 'sentEventId'> &
  Pick<CaseRecord, 'authorityName'> &
  Pick<Draft, 'officeAddress' | 'applicantName' | 'address'>;

/** What each section of the form receives. */
export interface LetterFieldsProps {
  control: Control<OfficerLetterValues>;
  /** The case with the form's values, whether or not they are stored yet. */
  record: CaseRecord;
  kind: OfficerLetterKind;
  getError: (code: OfficerFault['code'], decisionId?: string) => string | undefined;
}

interface OfficerLetterFormState extends Pick<LetterFieldsProps, 'control' | 'record'> {
  autosave: Autosave<OfficerLetterValues>;
  /** Resolves to whether the current values are stored. */
  saveForm: () => Promise<boolean>;
}

function applyValues(
  record: CaseRecord,
  kind: OfficerLetterKind,
  values: OfficerLetterValues,
): CaseRecord {
  const { authorityName, officeAddress, applicantName, address } = values;
  const updated = updateDraft(
    { ...record, authorityName },
    { officeAddress, applicantName, address },
  );
  // Parsing copies the nested values, which react-hook-form mutates.
  return updateOfficerForm(updated, kind, editableFieldsSchema.parse(values));
}

function serializeOffice({ authorityName, officeAddress, office }: OfficerLetterValues): string {
  return JSON.stringify([authorityName, officeAddress, office]);
}

export function useOfficerLetterForm(
  storedRecord: CaseRecord,
  kind: OfficerLetterKind,
  office: OfficeDetails,
  jurisdiction: Jurisdiction | undefined,
): OfficerLetterFormState {
  const { updateCase } = useCaseActions();
  const rememberOffice = useRememberOffice();
  const [defaultValues] = useState((): OfficerLetterValues => {
    const { officeAddress, applicantName, address } = storedRecord.draft;
    const fields = findUnsentForm(storedRecord, kind) ?? {
      ...getOfficerForm(storedRecord, kind),
      office,
      feePerPage: String(jurisdiction?.copyFeePerPage.value ?? ''),
      responseDate: suggestResponseDate(storedRecord, getNow().date),
      ...(kind === 'thirdPartyDecision' && suggestThirdParty(storedRecord)),
    };
    return {
      ...fields,
      authorityName: storedRecord.authorityName,
      officeAddress,
      applicantName,
      address,
    };
  });
  const form = useForm({ defaultValues });
  const previousOffice = useRef(serializeOffice(defaultValues));
  const autosave = useAutosave(async (values: OfficerLetterValues) => {
    await updateCase(storedRecord.id, (record) => applyValues(record, kind, values));
    // Opening an older letter must not replace the remembered office.
    if (serializeOffice(values) === previousOffice.current) return;
    previousOffice.current = serializeOffice(values);
    await rememberOffice({
      ...pickAuthority(applyValues(storedRecord, kind, values)),
      details: { ...values.office },
    });
  });
  useFormChange(form, autosave.schedule);
  const values = useWatch({ control: form.control }) as OfficerLetterValues;
  return {
    control: form.control,
    record: applyValues(storedRecord, kind, values),
    autosave,
    saveForm() {
      autosave.schedule(form.getValues());
      return autosave.flush();
    },
  };
}
