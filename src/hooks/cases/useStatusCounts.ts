import { CASE_STATUSES, type CaseStatus, getStatus } from '@arzi/core/cases/caseFacts';
import { CASE_DIRECTIONS, type CaseRecord } from '@arzi/core/cases/caseSchema';
import { groupByKey } from '@arzi/core/collections';
import { useMemo } from 'react';

import { useStatusText } from './useStatusText';

interface StatusCount {
  status: CaseStatus;
  /** Worded for the directions of the counted cases: "Filed", "Received" or "Filed / Received". */
  label: string;
  count: number;
}

/** One entry for every status, in order. */
export function useStatusCounts(records: readonly CaseRecord[]): StatusCount[] {
  const describeStatus = useStatusText();
  const groups = useMemo(() => {
    const recordsByStatus = groupByKey(records, getStatus);
    return CASE_STATUSES.map((status) => {
      const group: CaseRecord[] = recordsByStatus.get(status) ?? [];
      const directions = CASE_DIRECTIONS.filter((direction) =>
        group.some((record) => record.direction === direction),
      );
      return { status, directions, count: group.length };
    });
  }, [records]);
  return groups.map(({ status, directions, count }) => {
    const labels = new Set(directions.map((direction) => describeStatus(status, direction)));
    return { status, count, label: [...labels].join(' / ') || describeStatus(status, 'outgoing') };
  });
}
