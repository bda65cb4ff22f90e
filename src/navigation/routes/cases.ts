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
  CaseDetail: { path: 'case/:caseId' },
  EventEditor: { path: 'case/:caseId/event' },
  SplitRequest: { path: 'case/:caseId/split' },
  RequestParts: { path: 'parts/:groupId' },
  NoteEditor: { path: 'case/:caseId/note/:noteId' },
  CaseEditor: { path: 'case-editor' },
};
