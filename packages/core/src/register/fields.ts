import { CASE_FLAGS } from '../cases/caseSchema';
import type { EventType } from '../cases/eventSchema';

/** What a column can hold, in the column order of an export. */
export const REGISTER_FIELDS = [
  'title',
  'authorityName',
  'applicantName',
  'referenceNumber',
  'status',
  'nextDeadline',
  'filedOn',
  'receivedOn',
  'transferredOn',
  'transferredTo',
  'feeDemandedOn',
  'feePaidOn',
  'replyOn',
  'outcome',
  'clauses',
  'firstAppealOn',
  'firstOrderOn',
  'secondAppealOn',
  'complaintOn',
  'hearingOn',
  'secondOrderOn',
  'closedOn',
  ...CASE_FLAGS,
  'level',
  'direction',
  'remarks',
  'caseId',
  'deadlineDetails',
] as const;

export type RegisterField = (typeof REGISTER_FIELDS)[number];

/** Deadlines are computed, never imported. Only `remarks` and `ignored` can have several columns. */
export type ColumnTarget = Exclude<RegisterField, 'nextDeadline'> | 'refusedOn' | 'ignored';

export const COLUMN_TARGETS: readonly ColumnTarget[] = [
  'ignored',
  ...REGISTER_FIELDS.filter((field) => field !== 'nextDeadline').flatMap((field): ColumnTarget[] =>
    field === 'replyOn' ? [field, 'refusedOn'] : [field],
  ),
];

/** Each event follows its prerequisites. */
export const DATE_FIELD_EVENTS = {
  filedOn: 'filed',
  receivedOn: 'received',
  transferredOn: 'transferred',
  feeDemandedOn: 'feeDemanded',
  feePaidOn: 'feePaid',
  replyOn: 'replied',
  firstAppealOn: 'firstAppealFiled',
  firstOrderOn: 'firstAppealDecided',
  secondAppealOn: 'secondAppealFiled',
  complaintOn: 'complaintFiled',
  hearingOn: 'hearingScheduled',
  secondOrderOn: 'secondAppealDecided',
  closedOn: 'closed',
} as const satisfies Partial<Record<RegisterField, EventType>>;

export type DateField = keyof typeof DATE_FIELD_EVENTS;

export const DATE_FIELDS = Object.keys(DATE_FIELD_EVENTS) as DateField[];

/** A row needs one of these to be recognisable on the Case Desk. */
export const NAME_FIELDS = ['title', 'authorityName', 'applicantName', 'referenceNumber'] as const;
