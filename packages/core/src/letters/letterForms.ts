import type { CaseRecord } from '../cases/caseSchema';
import type { ComplaintForm, FirstAppealForm, LetterForm, SecondAppealForm } from './formSchemas';

export interface LetterForms {
  firstAppeal: FirstAppealForm;
  secondAppeal: SecondAppealForm;
  complaint: ComplaintForm;
  nonCompliance: LetterForm;
}

/** The applicant's letters that follow the request. */
export type FollowUpKind = keyof LetterForms;

function createInitialForms({ draft, firstAppealForm }: CaseRecord): LetterForms {
  const letter = {
    language: firstAppealForm?.language ?? draft.language,
    additionalGrounds: '',
    additionalRelief: '',
    additionalEnclosures: '',
  };
  const appeal = {
    ...letter,
    groundChoices: {},
    requestsHearing: false,
    delayReason: '',
    feeMode: null,
    feeInstrumentNumber: '',
  };
  const { groundChoices, additionalGrounds, additionalEnclosures } = firstAppealForm ?? appeal;
  return {
    firstAppeal: { ...appeal, officerDesignation: '', officeAddress: '' },
    secondAppeal: {
      ...appeal,
      groundChoices,
      additionalGrounds,
      additionalEnclosures,
      requestsPenalty: false,
      hasTranslations: false,
      lossDescription: '',
    },
    complaint: {
      ...letter,
      groundChoices: {},
      requestsPenalty: true,
      hasTranslations: false,
      attemptedOn: '',
    },
    nonCompliance: letter,
  };
}

/** The stored form, or the initial one. A second appeal starts from the first appeal's grounds. */
export function getLetterForm<Kind extends FollowUpKind>(
  record: CaseRecord,
  kind: Kind,
): LetterForms[Kind] {
  const storedForm = record[`${kind}Form`] as LetterForms[Kind] | undefined;
  return storedForm ?? createInitialForms(record)[kind];
}

export function updateLetterForm<Kind extends FollowUpKind>(
  record: CaseRecord,
  kind: Kind,
  changes: Partial<LetterForms[Kind]>,
): CaseRecord {
  return { ...record, [`${kind}Form`]: { ...getLetterForm(record, kind), ...changes } };
}
