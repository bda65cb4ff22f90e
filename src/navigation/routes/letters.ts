import type { LetterKind } from '@arzi/core/letters/letterKinds';
import type { OfficerLetterKind } from '@arzi/core/letters/officer/officerForm';

import type { RouteTable } from '@/navigation/routeTable';

export type LettersParamList = {
  /** Without params, resumes the unfinished draft if there is one. */
  DraftWizard: { caseId?: string; start?: 'new' } | undefined;
  AppealStart: undefined;
  FirstAppeal: { caseId: string };
  SecondAppeal: { caseId: string };
  Complaint: { caseId: string };
  NonCompliance: { caseId: string };
  FeeCheck: { caseId: string };
  /** `eventId` selects the copy that was filed with that event. */
  Letter: { caseId: string; kind: LetterKind; eventId?: string };
  LetterEditor: { caseId: string; kind: LetterKind };
  OfficerLetter: { caseId: string; kind: OfficerLetterKind };
  /** Records the sending of an officer's letter in progress. */
  LetterDispatch: { caseId: string; kind: OfficerLetterKind };
};

export const LETTERS_ROUTES: RouteTable<LettersParamList> = {
  DraftWizard: { path: 'draft/:caseId?' },
  AppealStart: { path: 'appeals' },
  FirstAppeal: { path: 'first-appeal/:caseId' },
  SecondAppeal: { path: 'second-appeal/:caseId' },
  Complaint: { path: 'complaint/:caseId' },
  NonCompliance: { path: 'non-compliance/:caseId' },
  FeeCheck: { path: 'fee-check/:caseId' },
  Letter: { path: 'letters/:caseId/:kind' },
  OfficerLetter: { path: 'officer-letter/:caseId/:kind' },
  LetterDispatch: { path: 'officer-letter/:caseId/:kind/dispatch' },
  LetterEditor: { path: 'letters/:caseId/:kind/edit', slidesUp: true },
};
