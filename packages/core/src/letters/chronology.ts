import type { CaseRecord } from '../cases/caseSchema';
import { REQUEST_EVENT_TYPES } from '../cases/eventRules';
import type { EventOf } from '../cases/eventSchema';
import { filterEvents, findFirstEvent } from '../cases/timeline';
import { compareDates } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import { calculateDecisionDeadline } from '../deadlines/appealDeadlines';
import type { Language } from '../language';
import { describeMissedTimeLimit } from './appealParts';
import { joinSentences } from './blocks';
import { COMMISSION_WORDING } from './commissionParts';
import type { Optional } from './letter';
import type { RequestFacts } from './requestFacts';
import { describeRequestEvent, getEventValues } from './requestHistory';

const PROCEEDING_EVENT_TYPES = [
  'firstAppealFiled',
  'firstAppealExtended',
  'complaintFiled',
  'firstAppealDecided',
  'secondAppealFiled',
  'secondAppealReturned',
  'secondAppealDecided',
  'nonComplianceReported',
] as const;

export type ProceedingEventType = (typeof PROCEEDING_EVENT_TYPES)[number];

function describeProceeding(
  record: CaseRecord,
  event: EventOf<ProceedingEventType>,
  language: Language,
): string {
  const { events, orderOutcomes, complianceDate } = COMMISSION_WORDING[language];
  return joinSentences(
    events[event.type](getEventValues(record, event, language)),
    'outcome' in event && event.outcome && orderOutcomes[event.outcome],
    'complianceDate' in event &&
      event.complianceDate &&
      complianceDate(formatDate(event.complianceDate, language)),
  );
}

/** Every step of the case and each missed time limit, in date order. Remarks are left out. */
export function describeChronology(facts: RequestFacts, language: Language): Optional<string>[] {
  const { record, date } = facts;
  const decisionDate = calculateDecisionDeadline(record)?.date ?? date;
  const isUndecided = decisionDate < date && !findFirstEvent(record, 'firstAppealDecided');
  return [
    ...filterEvents(record, ...REQUEST_EVENT_TYPES).map((event) => ({
      date: event.date,
      text: describeRequestEvent(record, event, language),
    })),
    ...filterEvents(record, ...PROCEEDING_EVENT_TYPES).map((event) => ({
      date: event.date,
      text: describeProceeding(record, event, language),
    })),
    { date: facts.replyDeadline?.date ?? date, text: describeMissedTimeLimit(facts, language) },
    {
      date: decisionDate,
      text: isUndecided && COMMISSION_WORDING[language].noOrder(formatDate(decisionDate, language)),
    },
  ]
    .map((entry, index) => ({ ...entry, index }))
    .sort((left, right) => compareDates(left.date, right.date) || left.index - right.index)
    .map(({ text }) => text);
}
