import { isPartialTransfer } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { REQUEST_EVENT_TYPES, type RequestEventType } from '../cases/eventRules';
import type { CaseEvent, EventOf } from '../cases/eventSchema';
import { listCitedGrounds } from '../cases/questionOutcomes';
import { isRefusalClause } from '../cases/refusalGrounds';
import { filterEvents } from '../cases/timeline';
import type { DateWithOptionalTime } from '../dates/calendarDate';
import { formatDate, formatTime } from '../dates/formatDate';
import type { Language, Localized } from '../language';
import { fillBlank, joinSentences } from './blocks';
import { formatRupees } from './formatRupees';
import { historyEn, type EventValues, type HistoryWording } from './wording/history.en';
import { historyHi } from './wording/history.hi';

const WORDING: Localized<HistoryWording> = { en: historyEn, hi: historyHi };

export function formatLetterDateTime(
  { date, time }: DateWithOptionalTime,
  language: Language,
): string {
  return formatDate(date, language) + (time ? ` (${formatTime(time, language)})` : '');
}

export function getEventValues(
  record: CaseRecord,
  event: CaseEvent,
  language: Language,
): EventValues {
  const letterDate = 'letterDate' in event ? event.letterDate : undefined;
  const amountInr = 'amountInr' in event ? event.amountInr : undefined;
  const officeName =
    event.type === 'transferred' ? event.officeName : fillBlank(record.authorityName);
  return {
    date: formatLetterDateTime(event, language),
    letterDate: letterDate ? formatDate(letterDate, language) : '',
    referenceNumber: event.referenceNumber?.trim() ?? '',
    amount: amountInr ? formatRupees(amountInr) : '',
    officeName: officeName?.trim() ?? '',
  };
}

/** A clause recorded only against a question belongs to the last reply that withheld anything. */
function listCitedClauses(record: CaseRecord, reply: EventOf<'replied'>): string[] {
  const replies = filterEvents(record, 'replied');
  const reviewedReply = replies.findLast(({ outcome }) => outcome !== 'supplied') ?? replies.at(-1);
  return listCitedGrounds(record)
    .filter(isRefusalClause)
    .filter((clause) => {
      const citingReplies = replies.filter(({ refusalGrounds }) =>
        refusalGrounds?.includes(clause),
      );
      return citingReplies.length > 0 ? citingReplies.includes(reply) : reply === reviewedReply;
    });
}

export function describeRequestEvent(
  record: CaseRecord,
  event: EventOf<RequestEventType>,
  language: Language,
): string {
  const { events, replyOutcomes, citedClauses } = WORDING[language];
  const key = isPartialTransfer(event) ? 'partlyTransferred' : event.type;
  const outcome = event.type === 'replied' && event.outcome && replyOutcomes[event.outcome];
  const clauses = event.type === 'replied' ? listCitedClauses(record, event) : [];
  return joinSentences(
    events[key](getEventValues(record, event, language)),
    outcome,
    clauses.length > 0 && citedClauses(clauses),
  );
}

/** One statement for each event from filing to reply, oldest first. Private remarks are left out. */
export function describeRequestHistory(record: CaseRecord, language: Language): string[] {
  return filterEvents(record, ...REQUEST_EVENT_TYPES).map((event) =>
    describeRequestEvent(record, event, language),
  );
}
