import { getCaseFacts } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import {
  type CaseEvent,
  type EventOf,
  type EventType,
  ORDER_OUTCOMES,
  type OrderOutcome,
} from '../cases/eventSchema';
import { listCitedGrounds, listReviewedQuestions } from '../cases/questionOutcomes';
import { isRefusalClause, REFUSAL_CLAUSES, type RefusalClause } from '../cases/refusalGrounds';
import { filterEvents, getDispatchDate, getTimeline } from '../cases/timeline';
import { groupByKey } from '../collections';
import type { CalendarDate } from '../dates/calendarDate';
import { toComparisonKey } from './parseChoice';
import type { ReportingPeriod } from './reportingPeriods';

export const DISPOSALS = [
  'answered',
  'partlySupplied',
  'refused',
  'transferred',
  'returned',
  'closed',
] as const;

const APPEAL_EVENT_TYPES = [
  'firstAppealFiled',
  'firstAppealDecided',
  'secondAppealFiled',
  'complaintFiled',
  'secondAppealDecided',
] as const;

type Disposal = (typeof DISPOSALS)[number];

type FigureName =
  | 'broughtForward'
  | 'received'
  | Disposal
  | 'pending'
  | 'otherGround'
  | 'unrecordedGround'
  | (typeof APPEAL_EVENT_TYPES)[number]
  | OrderOutcome
  | 'furtherFeesInr';

export type Figure = { value: number } & (
  { name: FigureName } | { clause: RefusalClause } | { authorityName: string }
);

export interface FigureGroup {
  name: 'requests' | 'grounds' | 'appeals' | 'fees' | 'authorities';
  figures: Figure[];
}

/** Undefined for a case that is not a request received by the user's office. */
export function getReceiptDate(record: CaseRecord): CalendarDate | undefined {
  return record.direction === 'incoming' ? getCaseFacts(record).filedOn : undefined;
}

function classifyEvent(record: CaseRecord, event: CaseEvent): Disposal | undefined {
  if (event.type === 'closed') return 'closed';
  if (event.type === 'transferred') return event.isPartial ? undefined : 'transferred';
  if (event.type !== 'replied') return undefined;
  if (event.outcome) return event.outcome === 'supplied' ? 'answered' : event.outcome;
  const statuses = listReviewedQuestions(record).flatMap(({ outcome }) => outcome?.status ?? []);
  if (listCitedGrounds(record).length === 0 && !statuses.includes('refused')) return 'answered';
  return statuses.every((status) => status === 'refused') ? 'refused' : 'partlySupplied';
}

/** A request is disposed of once, by its first reply, whole transfer or closure. */
function findDisposal(record: CaseRecord): { name: Disposal; date: CalendarDate } | undefined {
  for (const event of getTimeline(record)) {
    const name = classifyEvent(record, event);
    if (name) return { name, date: getDispatchDate(event) };
  }
  return undefined;
}

/** A payment without `amountInr` takes that of the demand directly before it. */
function listPayments(record: CaseRecord): EventOf<'feePaid'>[] {
  return filterEvents(record, 'feeDemanded', 'feePaid').flatMap((event, index, feeEvents) => {
    if (event.type !== 'feePaid') return [];
    const previous = feeEvents[index - 1];
    const demandedInr = previous?.type === 'feeDemanded' ? previous.amountInr : undefined;
    return { ...event, amountInr: event.amountInr ?? demandedInr };
  });
}

function countGrounds(refusedCases: CaseRecord[]): Figure[] {
  const groundsByCase = refusedCases.map(listCitedGrounds);
  const grounds = groundsByCase.flat();
  const figures: Figure[] = [
    ...REFUSAL_CLAUSES.map((clause) => ({
      clause,
      value: grounds.filter((ground) => ground === clause).length,
    })),
    { name: 'otherGround', value: grounds.filter((ground) => !isRefusalClause(ground)).length },
    { name: 'unrecordedGround', value: groundsByCase.filter(({ length }) => length === 0).length },
  ];
  return figures.filter(({ value }) => value > 0);
}

function countByAuthority(records: CaseRecord[]): Figure[] {
  const groups = groupByKey(records, ({ authorityName }) => toComparisonKey(authorityName));
  if (groups.size < 2) return [];
  return [...groups.values()]
    .map((group) => ({ authorityName: group[0].authorityName, value: group.length }))
    .sort((left, right) => right.value - left.value);
}

/** The figures of section 25(3) for the incoming cases among `records`. Empty groups are omitted. */
export function calculateSection25Figures(
  records: readonly CaseRecord[],
  { start, end }: ReportingPeriod,
): FigureGroup[] {
  const requests = records.flatMap((record) => {
    const receivedOn = getReceiptDate(record);
    return receivedOn && receivedOn <= end
      ? { record, receivedOn, disposal: findDisposal(record) }
      : [];
  });
  const openRequests = requests.filter(({ disposal }) => !disposal || disposal.date >= start);
  const receivedCases = openRequests.flatMap(({ record, receivedOn }) =>
    receivedOn >= start ? record : [],
  );

  function listCases(state: Disposal | 'pending'): CaseRecord[] {
    return openRequests.flatMap(({ record, disposal }) =>
      (disposal && disposal.date <= end ? disposal.name : 'pending') === state ? record : [],
    );
  }

  function listEvents<Type extends EventType>(type: Type): EventOf<Type>[] {
    return requests
      .flatMap(({ record }) => filterEvents(record, type))
      .filter((event) => getDispatchDate(event) >= start && getDispatchDate(event) <= end);
  }

  function countAppealEvents(name: (typeof APPEAL_EVENT_TYPES)[number]): Figure[] {
    const outcomes = listEvents(name).map((event) => 'outcome' in event && event.outcome);
    const outcomeFigures = ORDER_OUTCOMES.map((outcome) => ({
      name: outcome,
      value: outcomes.filter((other) => other === outcome).length,
    }));
    return [{ name, value: outcomes.length }, ...outcomeFigures.filter(({ value }) => value > 0)];
  }

  const feePaise = requests
    .flatMap(({ record }) => listPayments(record))
    .filter(({ date }) => date >= start && date <= end)
    .reduce((sum, { amountInr = 0 }) => sum + Math.round(amountInr * 100), 0);
  const groups: FigureGroup[] = [
    {
      name: 'requests',
      figures: [
        { name: 'broughtForward', value: openRequests.length - receivedCases.length },
        { name: 'received', value: receivedCases.length },
        ...[...DISPOSALS, 'pending' as const].map((name) => ({
          name,
          value: listCases(name).length,
        })),
      ],
    },
    {
      name: 'grounds',
      figures: countGrounds([...listCases('refused'), ...listCases('partlySupplied')]),
    },
    { name: 'appeals', figures: APPEAL_EVENT_TYPES.flatMap(countAppealEvents) },
    { name: 'fees', figures: [{ name: 'furtherFeesInr', value: feePaise / 100 }] },
    { name: 'authorities', figures: countByAuthority(receivedCases) },
  ];
  return groups.filter(({ figures }) => figures.length > 0);
}
