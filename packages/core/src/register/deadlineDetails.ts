import { z } from 'zod/mini';

import { getWholeTransfers } from '../cases/caseFacts';
import { type CaseRecord, caseSchema } from '../cases/caseSchema';
import { type CaseEvent, caseEventSchema } from '../cases/eventSchema';
import { findFirstEvent, findLastEvent, getTimeline } from '../cases/timeline';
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
  z.extend(z.pick(caseSchema, { stateCode: true, deadlineOverrides: true }), {
    events: z.array(caseEventSchema).check(z.maxLength(MAX_EVENT_COUNT)),
  }),
);

type DeadlineDetails = z.infer<typeof deadlineDetailsSchema>;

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
  const { stateCode, deadlineOverrides } = record;
  const entries = Object.entries({ stateCode, deadlineOverrides, events }).filter(
    ([, value = '']) => Object.keys(value).length > 0,
  );
  return entries.length > 0 ? JSON.stringify(Object.fromEntries(entries)) : undefined;
}

export function parseDeadlineDetails(text: string): DeadlineDetails | undefined {
  try {
    return deadlineDetailsSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A date that was edited or cleared in the spreadsheet discards the details of its event. */
export function applyDeadlineDetails(
  record: CaseRecord,
  { events = [], ...fields }: DeadlineDetails,
): CaseRecord {
  const eventsById = new Map(record.events.map((event) => [event.id, event]));
  for (const event of events) {
    const columnEvent = eventsById.get(event.id);
    if (event.id !== event.type) {
      if (!columnEvent) eventsById.set(event.id, event);
    } else if (columnEvent?.date === event.date) {
      eventsById.set(event.id, caseEventSchema.parse({ ...columnEvent, ...event }));
    }
  }
  return { ...record, ...fields, events: [...eventsById.values()] };
}
