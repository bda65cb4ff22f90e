import type { CaseStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '@/components/cases/CaseStatusTag';
import { ChipScroller, CountChip } from '@/components/ui/CountChip';
import { useStatusCounts } from '@/hooks/cases/useStatusCounts';

interface StatusFilterProps {
  records: readonly CaseRecord[];
  value: CaseStatus | 'all';
  onChange: (status: CaseStatus | 'all') => void;
}

export function StatusFilter({ records, value, onChange }: StatusFilterProps): ReactElement | null {
  const { t } = useTranslation('cases');
  const statusCounts = useStatusCounts(records);
  if (records.length === 0 && value === 'all') return null;
  return (
    <ChipScroller label={t('desk.filter')}>
      <CountChip
        label={t('desk.all')}
        count={records.length}
        selected={value === 'all'}
        onPress={() => onChange('all')}
      />
      {statusCounts
        .filter(({ status, count }) => count > 0 || status === value)
        .map(({ status, ...chipProps }) => (
          <CountChip
            key={status}
            {...chipProps}
            dotTone={STATUS_TONES[status]}
            selected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
    </ChipScroller>
  );
}
