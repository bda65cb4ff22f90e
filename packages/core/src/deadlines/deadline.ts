import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent, EventOf, EventType } from '../cases/eventSchema';
import { addCalendarDays, type CalendarDate, type TimeOfDay } from '../dates/calendarDate';
import { isComputedDeadlineKind, type DeadlineKind } from './deadlineKinds';
import { PERIODS, type Period, type PeriodKind } from './periods';

export interface WorkingStart {
  /** The event that the period runs from or, for a projection, the deadline. */
  source: EventType | DeadlineKind;
  eventId?: string;
  date: CalendarDate;
}

export type WorkingStep = Period &
  ({ kind: PeriodKind } | { kind: 'feePause'; from: CalendarDate; to: CalendarDate });

export interface Working {
  start: WorkingStart;
  steps: WorkingStep[];
  /** `start.date` plus every step, regardless of an override or a running pause. */
  computedDate: CalendarDate;
  /** Present while a timely fee demand is unpaid. */
  pause?: {
    demand: EventOf<'feeDemanded'>;
    since: CalendarDate;
    /** Absent if only an override makes the demand timely, since payment does not move that date. */
    remainingDayCount?: number;
  };
  /** The reply date if the APIO's days do not extend 48 hours or 40 days. */
  earlierReadingDate?: CalendarDate;
  /** The second-appeal date if it runs from day 45 of an undecided first appeal. */
  laterReadingDate?: CalendarDate;
  /** An override that no longer applies, because the calculated date has changed since. */
  supersededDate?: CalendarDate;
}

export interface Deadline {
  kind: DeadlineKind;
  /** Null while the reply clock is paused. */
  date: CalendarDate | null;
  time?: TimeOfDay;
  isEdited: boolean;
  /** Counted from dispatch, because the date of receipt is not recorded. */
  isEstimate: boolean;
  /** Runs from another deadline, and applies only if that one is missed. */
  isProjection: boolean;
  /** Passing this date is no default, so it elapses instead of becoming overdue. */
  isOptional: boolean;
  working: Working;
}

export type DatedDeadline = Deadline & { date: CalendarDate };

export function hasDate(deadline: Deadline | undefined): deadline is DatedDeadline {
  return Boolean(deadline?.date);
}

export function createStep(kind: PeriodKind): WorkingStep {
  return { kind, ...PERIODS[kind] };
}

export function createStart(event: CaseEvent): WorkingStart {
  return { source: event.type, eventId: event.id, date: event.date };
}

export function addSteps(date: CalendarDate, steps: WorkingStep[]): CalendarDate {
  const dayCount = steps.reduce((sum, step) => sum + step.dayCount, 0);
  return addCalendarDays(date, dayCount);
}

/**
 * Adds `steps` to `start`, then applies the user's override for `kind` unless the calculated date has
 * changed since it was made: a stale override could hide an appeal window that now closes sooner.
 */
export function createDeadline(
  record: CaseRecord,
  kind: DeadlineKind,
  start: WorkingStart,
  steps: WorkingStep[],
  isPaused = false,
): DatedDeadline {
  const computedDate = addSteps(start.date, steps);
  const [overrideDate, baseDate] = isComputedDeadlineKind(kind)
    ? [record.deadlineOverrides[kind], record.overrideBaseDates?.[kind]]
    : [];
  const isSuperseded = baseDate !== undefined && baseDate !== (isPaused ? null : computedDate);
  const editedDate = isSuperseded ? undefined : overrideDate;
  return {
    kind,
    date: editedDate ?? computedDate,
    isEdited: editedDate !== undefined,
    isEstimate: false,
    isProjection: start.eventId === undefined,
    isOptional: false,
    working: {
      start,
      steps,
      computedDate,
      supersededDate: isSuperseded ? overrideDate : undefined,
    },
  };
}
