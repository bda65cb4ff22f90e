import { addMonths } from 'date-fns/addMonths';

import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
  toInstant,
} from '../dates/calendarDate';

export const REPORTING_PERIOD_KINDS = ['quarter', 'financialYear', 'calendarYear'] as const;

export type ReportingPeriodKind = (typeof REPORTING_PERIOD_KINDS)[number];

/** Both ends are included. */
export interface ReportingPeriod {
  start: CalendarDate;
  end: CalendarDate;
}

const CALENDARS: Record<ReportingPeriodKind, { monthCount: number; firstDay: string }> = {
  quarter: { monthCount: 3, firstDay: '01-01' },
  financialYear: { monthCount: 12, firstDay: '04-01' },
  calendarYear: { monthCount: 12, firstDay: '01-01' },
};

/** The periods that overlap `firstDate` to `lastDate`, latest first. */
export function listReportingPeriods(
  kind: ReportingPeriodKind,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): ReportingPeriod[] {
  const { monthCount, firstDay } = CALENDARS[kind];
  const periods: ReportingPeriod[] = [];
  let start = `${Number(firstDate.slice(0, 4)) - 1}-${firstDay}`;
  while (start <= lastDate) {
    const nextStart = toCalendarDate(addMonths(toInstant(start), monthCount));
    if (nextStart > firstDate) periods.unshift({ start, end: addCalendarDays(nextStart, -1) });
    start = nextStart;
  }
  return periods;
}
