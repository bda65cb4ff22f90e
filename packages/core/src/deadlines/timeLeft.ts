import { countDaysBetween, type LocalDateTime, type TimeOfDay } from '../dates/calendarDate';
import { hasDate, type DatedDeadline, type Deadline } from './deadline';

export const DUE_SOON_DAY_COUNT = 7;

const MINUTES_PER_DAY = 24 * 60;

export type Urgency = 'overdue' | 'dueToday' | 'dueSoon' | 'onTrack' | 'paused' | 'elapsed';

export interface TimeLeft {
  unit: 'day' | 'hour' | 'minute';
  /** Whole units to the deadline or, when `isPast`, since it. 0 days means today. */
  count: number;
  isPast: boolean;
}

function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** True from the day after the date, or the minute after the time. False if absent or paused. */
export function hasPassed(
  deadline: Pick<Deadline, 'date' | 'time'> | undefined,
  now: LocalDateTime,
): boolean {
  if (!deadline?.date) return false;
  if (deadline.date !== now.date) return now.date > deadline.date;
  return deadline.time !== undefined && now.time > deadline.time;
}

/** In days, except within 48 hours of a deadline that has a time. */
export function getTimeLeft(
  deadline: Pick<DatedDeadline, 'date' | 'time'>,
  now: LocalDateTime,
): TimeLeft {
  const isPast = hasPassed(deadline, now);
  const dayCount = countDaysBetween(now.date, deadline.date);
  if (deadline.time) {
    const minuteCount = Math.abs(
      dayCount * MINUTES_PER_DAY + toMinuteOfDay(deadline.time) - toMinuteOfDay(now.time),
    );
    if (minuteCount < 60) return { unit: 'minute', count: minuteCount, isPast };
    if (minuteCount <= 2 * MINUTES_PER_DAY) {
      return { unit: 'hour', count: Math.floor(minuteCount / 60), isPast };
    }
  }
  return { unit: 'day', count: Math.abs(dayCount), isPast };
}

export function getUrgency(deadline: Deadline, now: LocalDateTime): Urgency {
  if (!hasDate(deadline)) return 'paused';
  if (hasPassed(deadline, now)) return deadline.isOptional ? 'elapsed' : 'overdue';
  if (deadline.date === now.date) return 'dueToday';
  return countDaysBetween(now.date, deadline.date) <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'onTrack';
}
