import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { LETTER_DEFINITIONS } from '@arzi/core/letters/letterDefinitions';
import type { LetterKind } from '@arzi/core/letters/letterKinds';
import {
  isOfficerLetterKind,
  type OfficerLetterKind,
} from '@arzi/core/letters/officer/officerForm';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getNow } from '@/hooks/useNow';
import type { RootParamList } from '@/navigation/routes';

/** The screen that holds the form of each applicant's letter. An officer's is `OfficerLetter`. */
export const LETTER_FORM_ROUTES = {
  request: 'DraftWizard',
  firstAppeal: 'FirstAppeal',
  secondAppeal: 'SecondAppeal',
  complaint: 'Complaint',
  nonCompliance: 'NonCompliance',
} as const satisfies Record<Exclude<LetterKind, OfficerLetterKind>, keyof RootParamList>;

/** Returns a function that opens a letter if it is ready to export, and otherwise its form. */
export function useOpenLetter(): (record: CaseRecord, kind: LetterKind) => void {
  const navigation = useAppNavigation();
  return (record, kind) => {
    const caseId = record.id;
    const { isWritten, validateExport } = LETTER_DEFINITIONS[kind];
    const isReady = isWritten(record) && validateExport(record, getNow()).length === 0;
    if (isReady) navigation.navigate('Letter', { caseId, kind });
    else if (isOfficerLetterKind(kind)) navigation.navigate('OfficerLetter', { caseId, kind });
    else navigation.navigate(LETTER_FORM_ROUTES[kind], { caseId });
  };
}
