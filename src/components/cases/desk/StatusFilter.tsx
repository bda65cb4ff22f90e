import { CASE_STATUSES, type CaseStatus, getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseDirection, CaseRecord } from '@arzi/core/cases/caseSchema';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '@/components/cases/CaseStatusTag';
import { ChipScroller, CountChip } from '@/components/ui/CountChip';
import { useStatusText } from '@/hooks/cases/useStatusText';

interface StatusFilterProps {
  records: readonly CaseRecord[];
  value: CaseStatus | 'all';
  onChange: (status: CaseStatus | 'all') => void;
}

type StatusCounts = Partial<Record<CaseStatus, Record<CaseDirection, number>>>;

function countByStatus(records: readonly CaseRecord[]): StatusCounts {
  const counts: StatusCounts = {};
  for (const record of records)
    (counts[getStatus(record)] ??= { outgoing: 0, incoming: 0 })[record.direction] += 1;
  return counts;
}

export function StatusFilter({ records, value, onChange }: StatusFilterProps): ReactElement | null {
  const { t } = useTranslation('cases');
  const describeStatus = useStatusText();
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
      {CASE_STATUSES.filter((status) => counts[status] || status === value).map((status) => {
        const { outgoing = 0, incoming = 0 } = counts[status] ?? {};
        const labels = new Set<string>();
        if (outgoing > 0 || incoming === 0) labels.add(describeStatus(status, 'outgoing'));
        if (incoming > 0) labels.add(describeStatus(status, 'incoming'));
        return (
          <CountChip
            key={status}
            label={[...labels].join(' / ')}
            count={outgoing + incoming}
            dotTone={STATUS_TONES[status]}
            selected={status === value}
            onPress={() => onChange(status)}
          />
        );
      })}
    </ChipScroller>
  );
}
