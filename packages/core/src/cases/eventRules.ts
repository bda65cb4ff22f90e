import type { CaseDirection } from './caseSchema';
import type { EventType } from './eventSchema';

interface EventRule {
  /** The event needs, and cannot precede, an event of one of these types. */
  prerequisites?: readonly [EventType, ...EventType[]];
  isRepeatable?: true;
  /** Absent when the event occurs in both directions. */
  direction?: CaseDirection;
}

const FILING = ['filed', 'received'] as const;

/** The key order is the order in which events of one date are listed. */
export const EVENT_RULES: Record<EventType, EventRule> = {
  filed: { direction: 'outgoing' },
  received: { isRepeatable: true },
  transferred: { prerequisites: FILING, isRepeatable: true },
  assistanceRequested: { prerequisites: FILING, isRepeatable: true, direction: 'incoming' },
  thirdPartyNoticeSent: { prerequisites: FILING, isRepeatable: true, direction: 'incoming' },
  thirdPartyNoticeReceived: {
    prerequisites: ['thirdPartyNoticeSent'],
    isRepeatable: true,
    direction: 'incoming',
  },
  representationReceived: {
    prerequisites: ['thirdPartyNoticeSent'],
    isRepeatable: true,
    direction: 'incoming',
  },
  thirdPartyDecisionSent: {
    prerequisites: ['thirdPartyNoticeSent'],
    isRepeatable: true,
    direction: 'incoming',
  },
  feeDemanded: { prerequisites: FILING, isRepeatable: true },
  feePaid: { prerequisites: ['feeDemanded'], isRepeatable: true },
  interimReplied: { prerequisites: FILING, isRepeatable: true },
  replied: { prerequisites: FILING, isRepeatable: true },
  firstAppealFiled: { prerequisites: FILING },
  firstAppealExtended: { prerequisites: ['firstAppealFiled'] },
  // No prerequisite: s.18(1)(a) covers a request that could not be filed.
  complaintFiled: { isRepeatable: true },
  hearingScheduled: {
    prerequisites: ['firstAppealFiled', 'secondAppealFiled', 'complaintFiled'],
    isRepeatable: true,
  },
  // Repeats only on remand: two of them need a `secondAppealDecided` between them.
  firstAppealDecided: { prerequisites: ['firstAppealFiled'], isRepeatable: true },
  secondAppealFiled: { prerequisites: ['firstAppealFiled'], isRepeatable: true },
  secondAppealReturned: { prerequisites: ['secondAppealFiled'], isRepeatable: true },
  secondAppealDecided: {
    prerequisites: ['secondAppealFiled', 'complaintFiled'],
    isRepeatable: true,
  },
  nonComplianceReported: {
    prerequisites: ['firstAppealDecided', 'secondAppealDecided'],
    isRepeatable: true,
    direction: 'outgoing',
  },
  closed: {},
};

export const EVENT_TYPES = Object.keys(EVENT_RULES) as EventType[];

/** What the applicant sees of a request, from filing to reply. */
export const REQUEST_EVENT_TYPES = [
  ...FILING,
  'transferred',
  'feeDemanded',
  'feePaid',
  'interimReplied',
  'replied',
] as const;

export type RequestEventType = (typeof REQUEST_EVENT_TYPES)[number];
