import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

/** `YYYY-MM-DD`. It has no time zone, and two of them compare correctly as strings. */
export type CalendarDate = string;

/** `HH:mm` on the 24-hour clock. */
export type TimeOfDay = string;

/** A wall-clock reading. Functions that depend on the current time take one as `now`. */
export interface LocalDateTime {
  date: CalendarDate;
  time: TimeOfDay;
}

export interface DateWithOptionalTime {
  date: CalendarDate;
  time?: TimeOfDay;
}

export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return { date: toCalendarDate(instant), time: lightFormat(instant, 'HH:mm') };
}

/** The instant in the device's zone. Noon is the default because no daylight-saving gap covers it. */
export function toInstant(date: CalendarDate, time: TimeOfDay = '12:00'): Date {
  // ECMAScript reads a date-time without an offset as local time, and faster than parseISO.
  return new Date(`${date}T${time}`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toInstant(date), dayCount));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toInstant(end), toInstant(start));
}

/** Sort comparator for two ISO 8601 values of one format: dates, times or UTC timestamps. */
export function compareDates(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function compareDateTimes(left: LocalDateTime, right: LocalDateTime): number {
  return compareDates(left.date, right.date) || compareDates(left.time, right.time);
}
