import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import {
  applyOfficerLetterValues,
  type OfficerLetterValues,
  toOfficerLetterValues,
} from '@arzi/core/letters/officer/letterValues';
import type { OfficerLetterKind } from '@arzi/core/letters/officer/officerForm';
import type { OfficeDetails } from '@arzi/core/letters/officer/officerSchema';
import type { OfficerFault } from '@arzi/core/letters/officer/validateOfficerLetter';
import { useRef, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { useCaseActions } from '@/hooks/useCase';
import { useFormChange } from '@/hooks/useFormChange';
import { getNow } from '@/hooks/useNow';
import { pickAuthority } from '@/stores/officeStore';

import { useRememberOffice } from './useRememberOffice';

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
  const [defaultValues] = useState(() =>
    toOfficerLetterValues(storedRecord, kind, office, jurisdiction, getNow().date),
  );
  const form = useForm({ defaultValues });
  const previousOffice = useRef(serializeOffice(defaultValues));
  const autosave = useAutosave(async (values: OfficerLetterValues) => {
    await updateCase(storedRecord.id, (record) => applyOfficerLetterValues(record, kind, values));
    // Opening an older letter must not replace the remembered office.
    if (serializeOffice(values) === previousOffice.current) return;
    previousOffice.current = serializeOffice(values);
    await rememberOffice({
      ...pickAuthority(applyOfficerLetterValues(storedRecord, kind, values)),
      details: { ...values.office },
    });
  });
  useFormChange(form, autosave.schedule);
  const values = useWatch({ control: form.control }) as OfficerLetterValues;
  return {
    control: form.control,
    record: applyOfficerLetterValues(storedRecord, kind, values),
    autosave,
    saveForm() {
      autosave.schedule(form.getValues());
      return autosave.flush();
    },
  };
}
