import type { LocalDateTime } from '../dates/calendarDate';
import { isFirstAppealPremature } from '../deadlines/appealDeadlines';
import { calculateReplyDeadline } from '../deadlines/replyDeadline';
import { getStatus, getWholeTransfers } from './caseFacts';
import type { CaseRecord } from './caseSchema';
import { EVENT_RULES, EVENT_TYPES } from './eventRules';
import type { EventType } from './eventSchema';
import { findDuplicate } from './findDuplicate';
import { filterEvents, findFirstEvent } from './timeline';

function isEventAllowed(record: CaseRecord, type: EventType, now: LocalDateTime): boolean {
  const { direction = record.direction, prerequisites, isRepeatable } = EVENT_RULES[type];
  const eventCount = filterEvents(record, type).length;
  if (direction !== record.direction || (eventCount > 0 && !isRepeatable)) return false;
  if (prerequisites && !findFirstEvent(record, ...prerequisites)) return false;
  switch (type) {
    case 'received':
      // One receipt for each office that has held the request.
      return eventCount <= (direction === 'outgoing' ? getWholeTransfers(record).length : 0);
    case 'feePaid':
      return (
        eventCount < filterEvents(record, 'feeDemanded').length ||
        calculateReplyDeadline(record)?.working.pause !== undefined
      );
    case 'firstAppealFiled':
      return !isFirstAppealPremature(record, now);
    case 'firstAppealDecided':
      return !findDuplicate(record, { id: '', type, date: now.date });
    case 'secondAppealFiled':
      return getStatus(record) !== 'secondAppeal';
    case 'secondAppealReturned':
      return getStatus(record) === 'secondAppeal';
    default:
      return true;
  }
}

/** The types that can be added now, earlier steps that were skipped included. None while closed. */
export function getAllowedEventTypes(record: CaseRecord, now: LocalDateTime): EventType[] {
  if (getStatus(record) === 'closed') return [];
  return EVENT_TYPES.filter((type) => isEventAllowed(record, type, now));
}
