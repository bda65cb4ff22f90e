import { getAllowedEventTypes } from '../cases/allowedEvents';
import type { CaseRecord } from '../cases/caseSchema';
import type { EventType } from '../cases/eventSchema';
import type { LocalDateTime } from '../dates/calendarDate';
import type { Deadline } from './deadline';

/** The event that would turn an estimated `deadline` into an exact one, if it can be added now. */
export function findMissingReceiptType(
  record: CaseRecord,
  { kind, isEstimate, isProjection }: Deadline,
  now: LocalDateTime,
): EventType | undefined {
  if (!isEstimate || isProjection) return undefined;
  const type = kind === 'representation' ? 'thirdPartyNoticeReceived' : 'received';
  return getAllowedEventTypes(record, now).includes(type) ? type : undefined;
}

/** Whether a running 48-hour period starts from an event that has no time of day. */
export function lacksStartTime(
  record: CaseRecord,
  { kind, time, isEdited, working }: Deadline,
): boolean {
  return kind === 'reply' && record.lifeOrLiberty && !time && !isEdited && !working.pause;
}
