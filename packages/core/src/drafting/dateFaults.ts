import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import { parseDate } from '../register/parseDate';
import type { Blank, BlankValues } from './template';

const MIN_DATE = '1800-01-01';

export type DateFault = 'invalid' | 'inFuture' | 'beforeStart';

/** The faults of the date blanks that have text, by blank id. */
export function findDateFaults(
  blanks: readonly Blank[],
  values: BlankValues,
  today: CalendarDate,
): Map<string, DateFault> {
  const filledBlanks = blanks.filter(({ id, type }) => type === 'date' && values[id]?.trim());
  const dates = new Map<string | undefined, CalendarDate>();
  for (const { id } of filledBlanks) {
    const parsed = parseDate(values[id] ?? '');
    if (parsed.kind === 'date' && parsed.date >= MIN_DATE) dates.set(id, parsed.date);
  }

  const faults = new Map<string, DateFault>();
  for (const { id, maxFutureDayCount = 0, startBlankId } of filledBlanks) {
    const date = dates.get(id);
    const startDate = dates.get(startBlankId);
    if (!date) faults.set(id, 'invalid');
    else if (date > addCalendarDays(today, maxFutureDayCount)) faults.set(id, 'inFuture');
    else if (startDate && startDate <= today && date < startDate) faults.set(id, 'beforeStart');
  }
  return faults;
}
