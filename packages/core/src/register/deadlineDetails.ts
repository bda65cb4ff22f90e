import { z } from 'zod/mini';

import { getWholeTransfers } from '../cases/caseFacts';
import { type CaseRecord, caseSchema } from '../cases/caseSchema';
import { type CaseEvent, caseEventSchema } from '../cases/eventSchema';
import { findFirstEvent, findLastEvent, getTimeline } from '../cases/timeline';
import { overrideDeadline } from '../cases/updateCase';
import { COMPUTED_DEADLINE_KINDS } from '../deadlines/deadlineKinds';
import { DATE_FIELD_EVENTS, DATE_FIELDS, type DateField } from './fields';

const MAX_EVENT_COUNT = 500;

/** An allowlist, so that no free text of an event is exported. */
const EVENT_DETAIL_KEYS = [
  'time',
  'method',
  'letterDate',
  'isPartial',
  'amountInr',
  'outcome',
  'complianceDate',
];

/** An event whose id is its type completes the event of a date column. The others have no column. */
const deadlineDetailsSchema = z.partial(
  z.extend(
    z.pick(caseSchema, { stateCode: true, deadlineOverrides: true, overrideBaseDates: true }),
    {
      events: z.array(caseEventSchema).check(z.maxLength(MAX_EVENT_COUNT)),
    },
  ),
);

export type DeadlineDetails = z.infer<typeof deadlineDetailsSchema>;

/** The event whose date the column of `field` holds. */
export function findColumnEvent(record: CaseRecord, field: DateField): CaseEvent | undefined {
  if (field === 'transferredOn') return getWholeTransfers(record).at(-1);
  return (field === 'hearingOn' ? findLastEvent : findFirstEvent)(record, DATE_FIELD_EVENTS[field]);
}

/** JSON of the facts that affect a deadline and fit no other column. Undefined if there are none. */
export function formatDeadlineDetails(record: CaseRecord): string | undefined {
  const columnEvents = new Set(DATE_FIELDS.map((field) => findColumnEvent(record, field)));
  const events = getTimeline(record).flatMap((event, index) => {
    const { type, date } = event;
    const hasColumn = columnEvents.has(event);
    const entries = Object.entries(event).filter(
      ([key, value]) =>
        value !== undefined &&
        EVENT_DETAIL_KEYS.includes(key) &&
        !(hasColumn && type === 'replied' && key === 'outcome'),
    );
    if (hasColumn && entries.length === 0) return [];
    return {
      id: hasColumn ? type : `${type}-${index}`,
      type,
      date,
      ...Object.fromEntries(entries),
    };
  });
  const { stateCode, deadlineOverrides, overrideBaseDates } = record;
  const entries = Object.entries({
    stateCode,
    deadlineOverrides,
    overrideBaseDates,
    events,
  }).filter(([, value = '']) => Object.keys(value).length > 0);
  return entries.length > 0 ? JSON.stringify(Object.fromEntries(entries)) : undefined;
}

export function parseDeadlineDetails(text: string): DeadlineDetails | undefined {
  try {
    return deadlineDetailsSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A date that was edited in the spreadsheet discards the details of its event. */
export function applyEventDetails(columnEvent: CaseEvent, { events }: DeadlineDetails): CaseEvent {
  const details = events?.find(
    ({ id, type, date }) => id === type && type === columnEvent.type && date === columnEvent.date,
  );
  return details ? caseEventSchema.parse({ ...columnEvent, ...details }) : columnEvent;
}

/** Without a base date, an override would outlast every later event. */
function addMissingBaseDates(record: CaseRecord): CaseRecord {
  return COMPUTED_DEADLINE_KINDS.reduce((updated, kind) => {
    const date = record.deadlineOverrides[kind];
    const hasBaseDate = record.overrideBaseDates?.[kind] !== undefined;
    return date && !hasBaseDate ? overrideDeadline(updated, kind, date) : updated;
  }, record);
}

/** Adds the fields of `details`, and its events that have no column. */
export function applyDeadlineDetails(
  record: CaseRecord,
  { events = [], ...fields }: DeadlineDetails,
): CaseRecord {
  const eventsById = new Map(record.events.map((event) => [event.id, event]));
  for (const event of events) {
    if (event.id !== event.type && !eventsById.has(event.id)) eventsById.set(event.id, event);
  }
  return addMissingBaseDates({ ...record, ...fields, events: [...eventsById.values()] });
}
