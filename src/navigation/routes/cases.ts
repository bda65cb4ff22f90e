import type { CaseDirection } from '@arzi/core/cases/caseSchema';
import type { EventType } from '@arzi/core/cases/eventSchema';

import type { RouteTable } from '@/navigation/routeTable';

export const CASE_TABS = ['timeline', 'letters', 'notes', 'reminders'] as const;

export type CaseTab = (typeof CASE_TABS)[number];

export type CasesParamList = {
  CaseDetail: { caseId: string; tab?: CaseTab };
  /** Edits the event `eventId`, or adds one of `type`. With neither, asks what happened. */
  EventEditor: { caseId: string; type?: EventType; eventId?: string };
  SplitRequest: { caseId: string };
  RequestParts: { groupId: string };
  NoteEditor: { caseId: string; noteId: string };
  /** Without `caseId`, records a request filed outside the app. The role sets the default `direction`. */
  CaseEditor: { caseId?: string; direction?: CaseDirection; then?: 'firstAppeal' } | undefined;
};

export const CASES_ROUTES: RouteTable<CasesParamList> = {
  CaseDetail: { path: 'case/:caseId', load: () => import('@/screens/cases/CaseDetailScreen') },
  EventEditor: {
    path: 'case/:caseId/event',
    load: () => import('@/screens/cases/EventEditorScreen'),
  },
  SplitRequest: {
    path: 'case/:caseId/split',
    load: () => import('@/screens/splitRequests/SplitRequestScreen'),
  },
  RequestParts: {
    path: 'parts/:groupId',
    load: () => import('@/screens/splitRequests/RequestPartsScreen'),
  },
  NoteEditor: {
    path: 'case/:caseId/note/:noteId',
    load: () => import('@/screens/cases/NoteEditorScreen'),
  },
  CaseEditor: { path: 'case-editor', load: () => import('@/screens/cases/CaseEditorScreen') },
};
