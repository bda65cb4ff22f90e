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
  DraftWizard: { path: 'draft/:caseId?', load: () => import('@/screens/wizard/DraftWizardScreen') },
  AppealStart: { path: 'appeals', load: () => import('@/screens/appeals/AppealStartScreen') },
  FirstAppeal: {
    path: 'first-appeal/:caseId',
    load: () => import('@/screens/appeals/FirstAppealScreen'),
  },
  SecondAppeal: {
    path: 'second-appeal/:caseId',
    load: () => import('@/screens/appeals/SecondAppealScreen'),
  },
  Complaint: { path: 'complaint/:caseId', load: () => import('@/screens/appeals/ComplaintScreen') },
  NonCompliance: {
    path: 'non-compliance/:caseId',
    load: () => import('@/screens/appeals/NonComplianceScreen'),
  },
  FeeCheck: { path: 'fee-check/:caseId', load: () => import('@/screens/appeals/FeeCheckScreen') },
  Letter: { path: 'letters/:caseId/:kind', load: () => import('@/screens/letters/LetterScreen') },
  OfficerLetter: {
    path: 'officer-letter/:caseId/:kind',
    load: () => import('@/screens/officer/OfficerLetterScreen'),
  },
  LetterDispatch: {
    path: 'officer-letter/:caseId/:kind/dispatch',
    load: () => import('@/screens/officer/LetterDispatchScreen'),
  },
  LetterEditor: {
    path: 'letters/:caseId/:kind/edit',
    load: () => import('@/screens/letters/LetterEditorScreen'),
    slidesUp: true,
  },
};
