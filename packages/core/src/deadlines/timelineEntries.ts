import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { getTimeline } from '../cases/timeline';
import { compareDates } from '../dates/calendarDate';
import type { Deadline } from './deadline';
import { getOpenDeadlines } from './openDeadlines';

/** A hearing is one entry with both its event and its deadline. */
export type TimelineEntry =
  { event: CaseEvent; deadline?: Deadline } | { event?: undefined; deadline: Deadline };

function getEntryDate({ event, deadline }: TimelineEntry): string {
  return event ? event.date : (deadline.date ?? deadline.working.pause?.demand.date ?? '');
}

/** Events and open deadlines in date order. A paused deadline follows the demand that paused it. */
export function getTimelineEntries(record: CaseRecord): TimelineEntry[] {
  const deadlines = getOpenDeadlines(record);
  const eventEntries = getTimeline(record).map((event) => ({
    event,
    deadline: deadlines.find(
      ({ kind, working }) => kind === 'hearing' && working.start.eventId === event.id,
    ),
  }));
  const deadlineEntries = deadlines
    .filter(({ kind }) => kind !== 'hearing')
    .map((deadline) => ({ deadline }));
  return [...eventEntries, ...deadlineEntries].sort((left, right) =>
    compareDates(getEntryDate(left), getEntryDate(right)),
  );
}
