import { compareDates, type CalendarDate } from '../dates/calendarDate';
import type { CaseRecord } from './caseSchema';
import { EVENT_TYPES } from './eventRules';
import type { CaseEvent, EventOf, EventType } from './eventSchema';
import { memoizeByCase } from './memoizeByCase';

function compareEvents(left: CaseEvent, right: CaseEvent): number {
  const getTime = (event: CaseEvent): string => ('time' in event && event.time) || '';
  return (
    compareDates(left.date, right.date) ||
    EVENT_TYPES.indexOf(left.type) - EVENT_TYPES.indexOf(right.type) ||
    compareDates(getTime(left), getTime(right)) ||
    (left.id < right.id ? -1 : 1)
  );
}

/** The events, oldest first. The order is total, so the order of entry never affects a result. */
export const getTimeline = memoizeByCase((record): readonly CaseEvent[] =>
  [...record.events].sort(compareEvents),
);

function matchTypes<Type extends EventType>(
  types: readonly Type[],
): (event: CaseEvent) => event is EventOf<Type> {
  return (event): event is EventOf<Type> => types.includes(event.type as Type);
}

export function filterEvents<Type extends EventType>(
  record: CaseRecord,
  ...types: readonly Type[]
): EventOf<Type>[] {
  return getTimeline(record).filter(matchTypes(types));
}

export function findFirstEvent<Type extends EventType>(
  record: CaseRecord,
  ...types: readonly Type[]
): EventOf<Type> | undefined {
  return getTimeline(record).find(matchTypes(types));
}

export function findLastEvent<Type extends EventType>(
  record: CaseRecord,
  ...types: readonly Type[]
): EventOf<Type> | undefined {
  return getTimeline(record).findLast(matchTypes(types));
}

/** The date on the event's letter, or the event's only date. */
export function getDispatchDate(event: CaseEvent): CalendarDate {
  return ('letterDate' in event && event.letterDate) || event.date;
}
