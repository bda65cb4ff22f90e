import { CASE_STATUSES, type CaseStatus, getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '@/components/cases/CaseStatusTag';
import { ChipScroller, CountChip } from '@/components/ui/CountChip';

interface StatusFilterProps {
  records: readonly CaseRecord[];
  value: CaseStatus | 'all';
  onChange: (status: CaseStatus | 'all') => void;
}

function countByStatus(records: readonly CaseRecord[]): Partial<Record<CaseStatus, number>> {
  const counts: Partial<Record<CaseStatus, number>> = {};
  for (const status of records.map(getStatus)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function StatusFilter({ records, value, onChange }: StatusFilterProps): ReactElement | null {
  const { t } = useTranslation('cases');
  const counts = useMemo(() => countByStatus(records), [records]);
  if (records.length === 0 && value === 'all') return null;
  return (
    <ChipScroller label={t('desk.filter')}>
      <CountChip
        label={t('desk.all')}
        count={records.length}
        selected={value === 'all'}
        onPress={() => onChange('all')}
      />
      {CASE_STATUSES.filter((status) => counts[status] || status === value).map((status) => (
        <CountChip
          key={status}
          label={t(`status.${status}`)}
          count={counts[status] ?? 0}
          dotTone={STATUS_TONES[status]}
          selected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipScroller>
  );
}
