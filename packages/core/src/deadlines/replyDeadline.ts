import { findFiling, getWholeTransfers } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { EventOf } from '../cases/eventSchema';
import { filterEvents, findLastEvent, getDispatchDate } from '../cases/timeline';
import {
  addCalendarDays,
  compareDates,
  countDaysBetween,
  type CalendarDate,
} from '../dates/calendarDate';
import {
  addSteps,
  createDeadline,
  createStart,
  createStep,
  type Deadline,
  type WorkingStep,
} from './deadline';
import { FEE_PAUSE_SECTION, PERIODS, type PeriodKind } from './periods';
import { hasPassed } from './timeLeft';

/** The order within one date. A receipt dated with a transfer is taken as the new office's. */
const CLOCK_EVENT_TYPES = ['filed', 'transferred', 'received', 'feeDemanded', 'feePaid'] as const;

type ClockEvent = EventOf<(typeof CLOCK_EVENT_TYPES)[number]>;
type FeeDemand = EventOf<'feeDemanded'>;

interface ReplyClock {
  start: EventOf<'filed' | 'received' | 'transferred'>;
  steps: WorkingStep[];
  /** Timely demands awaiting payment, oldest first. The clock is paused while there is one. */
  unpaidDemands: FeeDemand[];
}

function getReplyPeriod(record: CaseRecord): PeriodKind {
  if (record.lifeOrLiberty) return 'lifeOrLibertyReply';
  return record.thirdParty ? 'thirdPartyReply' : 'reply';
}

function getClockEvents(record: CaseRecord, filing: ClockEvent): ClockEvent[] {
  // A transfer ends an officer's clock instead of restarting it.
  const transfers = record.direction === 'outgoing' ? getWholeTransfers(record) : [];
  return [...transfers, ...filterEvents(record, 'filed', 'received', 'feeDemanded', 'feePaid')]
    .filter((event) => event !== filing && event.date >= filing.date)
    .sort(
      (left, right) =>
        compareDates(getDispatchDate(left), getDispatchDate(right)) ||
        CLOCK_EVENT_TYPES.indexOf(left.type) - CLOCK_EVENT_TYPES.indexOf(right.type),
    );
}

/** Days before the clock's start are not part of the period, so they cannot be excluded from it. */
function getPauseStart(clock: ReplyClock, demand: FeeDemand): CalendarDate {
  const dispatchDate = getDispatchDate(demand);
  return dispatchDate > clock.start.date ? dispatchDate : clock.start.date;
}

/** A payment settles every outstanding demand, except a further one made on the day of payment. */
function applyPayment(clock: ReplyClock, to: CalendarDate): ReplyClock {
  const [demand, ...furtherDemands] = clock.unpaidDemands;
  if (!demand) return clock;
  const from = getPauseStart(clock, demand);
  const dayCount = countDaysBetween(from, to);
  return {
    start: clock.start,
    steps: [...clock.steps, { kind: 'feePause', section: FEE_PAUSE_SECTION, from, to, dayCount }],
    unpaidDemands: furtherDemands.filter((further) => getDispatchDate(further) === to),
  };
}

function runReplyClock(record: CaseRecord, filing: ReplyClock['start']): ReplyClock {
  const period = createStep(getReplyPeriod(record));
  const steps = record.viaApio ? [period, createStep('apio')] : [period];
  let clock: ReplyClock = { start: filing, steps, unpaidDemands: [] };
  // A receipt recorded after these unpaid demands moves the deadline past them.
  let lateDemands: FeeDemand[] = [];
  const isTimely = (event: ClockEvent): boolean =>
    clock.unpaidDemands.length > 0 ||
    !hasPassed(
      {
        date: addSteps(clock.start.date, clock.steps),
        time: record.lifeOrLiberty ? clock.start.time : undefined,
      },
      { date: getDispatchDate(event), time: ('time' in event && event.time) || '00:00' },
    );

  for (const event of getClockEvents(record, filing)) {
    switch (event.type) {
      case 'transferred':
        // After the deadline the request is deemed refused (s.7(2)), and nothing revives it.
        if (!isTimely(event)) return clock;
        clock = { ...clock, start: event, steps: [period] };
        break;
      case 'feeDemanded':
        if (isTimely(event)) clock = { ...clock, unpaidDemands: [...clock.unpaidDemands, event] };
        else lateDemands.push(event);
        break;
      case 'feePaid':
        clock = applyPayment(clock, event.date);
        lateDemands = [];
        break;
      default:
        clock = {
          start: event,
          steps: clock.steps.filter(({ kind }) => kind !== 'feePause'),
          unpaidDemands: [...clock.unpaidDemands, ...lateDemands],
        };
        lateDemands = [];
    }
  }
  return clock;
}

/** The first unpaid demand dispatched after `computedDate` and on or before `editedDate`. */
function findDemandInExtension(
  record: CaseRecord,
  computedDate: CalendarDate,
  editedDate: CalendarDate,
): FeeDemand | undefined {
  const paymentDate = findLastEvent(record, 'feePaid')?.date ?? '';
  return filterEvents(record, 'feeDemanded').find((demand) => {
    const dispatchDate = getDispatchDate(demand);
    return dispatchDate > computedDate && dispatchDate <= editedDate && dispatchDate > paymentDate;
  });
}

/** The reply deadline, whether or not it is still open. Undefined before filing. */
export function calculateReplyDeadline(record: CaseRecord): Deadline | undefined {
  const filing = findFiling(record);
  if (!filing) return undefined;
  const clock = runReplyClock(record, filing);
  const deadline: Deadline = createDeadline(
    record,
    'reply',
    createStart(clock.start),
    clock.steps,
    clock.unpaidDemands.length > 0,
  );
  const { working } = deadline;
  const editedDate = deadline.isEdited && deadline.date;

  const demand = clock.unpaidDemands.find(
    (unpaid) => !editedDate || getDispatchDate(unpaid) <= editedDate,
  );
  const extensionDemand =
    editedDate && findDemandInExtension(record, working.computedDate, editedDate);
  if (demand) {
    const since = getPauseStart(clock, demand);
    const remainingDayCount = countDaysBetween(since, working.computedDate);
    working.pause = { demand, since, remainingDayCount };
  } else if (extensionDemand) {
    working.pause = { demand: extensionDemand, since: getDispatchDate(extensionDemand) };
  } else if (
    getReplyPeriod(record) !== 'reply' &&
    clock.steps.some(({ kind }) => kind === 'apio')
  ) {
    working.earlierReadingDate = addCalendarDays(working.computedDate, -PERIODS.apio.dayCount);
  }

  if (deadline.isEdited) return deadline;
  deadline.isEstimate = !isReceipt(clock.start);
  if (demand) deadline.date = null;
  else if (record.lifeOrLiberty) deadline.time = clock.start.time;
  return deadline;
}

/** A request handed in or filed online reaches the authority on the day of filing. */
function isReceipt(event: ReplyClock['start']): boolean {
  if (event.type === 'filed') return event.method === 'byHand' || event.method === 'online';
  return event.type === 'received';
}

/** Demands dispatched after the reply deadline, when the information was already free (s.7(6)). */
export function getLateFeeDemands(record: CaseRecord): FeeDemand[] {
  const replyDate = calculateReplyDeadline(record)?.date;
  return filterEvents(record, 'feeDemanded').filter(
    (demand) => replyDate && getDispatchDate(demand) > replyDate,
  );
}
