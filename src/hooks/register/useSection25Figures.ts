import type { CalendarDate } from '@arzi/core/dates/calendarDate';
import {
  listReportingPeriods,
  type ReportingPeriod,
  type ReportingPeriodKind,
} from '@arzi/core/register/reportingPeriods';
import {
  calculateSection25Figures,
  type FigureGroup,
  getReceiptDate,
} from '@arzi/core/register/section25';
import { useMemo, useState } from 'react';

import { useCaseList } from '@/hooks/cases/useCaseList';

interface Section25State {
  kind: ReportingPeriodKind;
  setKind: (kind: ReportingPeriodKind) => void;
  periods: ReportingPeriod[];
  /** Undefined when there is no incoming request. */
  period?: ReportingPeriod;
  setPeriodStart: (start: CalendarDate) => void;
  isRunning: boolean;
  groups: FigureGroup[];
}

/** Starts with the last period that has ended, whose return is the one that is due. */
export function useSection25Figures(): Section25State {
  const { records, now } = useCaseList();
  const [{ kind, start }, setSelection] = useState<{
    kind: ReportingPeriodKind;
    start?: CalendarDate;
  }>({ kind: 'quarter' });
  const today = now.date;
  const figures = useMemo(() => {
    const [firstDate] = records.flatMap((record) => getReceiptDate(record) ?? []).sort();
    const periods = firstDate ? listReportingPeriods(kind, firstDate, today) : [];
    const period =
      periods.find((option) => (start ? option.start === start : option.end < today)) ?? periods[0];
    return {
      periods,
      period,
      isRunning: period === periods[0],
      groups: period ? calculateSection25Figures(records, period) : [],
    };
  }, [records, today, kind, start]);
  return {
    ...figures,
    kind,
    setKind: (newKind) => setSelection({ kind: newKind }),
    setPeriodStart: (newStart) => setSelection({ kind, start: newStart }),
  };
}
