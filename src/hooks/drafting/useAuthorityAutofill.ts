import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { useFormContext } from 'react-hook-form';

import type { DraftValues } from '@/hooks/wizard/draftValues';

import { type AuthorityTextField, useDraftSession } from './draftSession';

const TEXT_FIELDS = ['authorityName', 'pioDesignation', 'officeAddress', 'title'] as const;

export type AuthorityValues = Pick<CaseRecord, 'authorityName' | 'level' | 'stateCode'> &
  Partial<Record<AuthorityTextField, string>>;

/**
 * Returns a function that fills step 1 and lists the fields whose typed text conflicts with
 * `values`. It overwrites those only if they are in `replacedFields`. If the name conflicts it
 * changes nothing, since the other values describe another office.
 */
export function useAuthorityAutofill(): (
  values: AuthorityValues,
  replacedFields?: AuthorityTextField[],
) => AuthorityTextField[] {
  const { getValues, setValue } = useFormContext<DraftValues>();
  const session = useDraftSession();
  return (values, replacedFields = []) => {
    const autofilledTexts = { ...session.getState().autofilledTexts };
    const typedFields = TEXT_FIELDS.filter(
      (field) =>
        !replacedFields.includes(field) &&
        !['', autofilledTexts[field], values[field]].includes(getValues(field).trim()),
    );
    const conflicts = typedFields.filter((field) => field !== 'title' && values[field]);
    if (conflicts.includes('authorityName')) return conflicts;
    for (const field of TEXT_FIELDS.filter((candidate) => !typedFields.includes(candidate))) {
      autofilledTexts[field] = values[field]?.trim();
      setValue(field, values[field] ?? '');
    }
    session.setState({ autofilledTexts });
    setValue('level', values.level);
    if (values.stateCode) setValue('stateCode', values.stateCode);
    return conflicts;
  };
}
