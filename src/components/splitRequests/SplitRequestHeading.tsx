import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { getPrimaryDeadline } from '@arzi/core/deadlines/openDeadlines';
import { hasPassed } from '@arzi/core/deadlines/timeLeft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaggedHeading } from '@/components/cases/CaseHeading';
import { STATUS_TONES } from '@/components/cases/CaseStatusTag';
import { Column, Row } from '@/components/ui/Layout';
import { StatusTag } from '@/components/ui/StatusTag';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useStatusCounts } from '@/hooks/cases/useStatusCounts';

interface SplitRequestHeadingProps {
  /** Names the request if its original case is not among `parts`. */
  record: CaseRecord;
  parts: readonly CaseRecord[];
  now: LocalDateTime;
  variant: 'card' | 'screen';
}

/** A split request's title, with the number of its parts at each stage. */
export function SplitRequestHeading({
  record,
  parts,
  now,
  variant,
}: SplitRequestHeadingProps): ReactElement {
  const { t } = useTranslation('splitRequests');
  const original = parts.find(({ parentCaseId }) => !parentCaseId) ?? record;
  const { title, caption } = useCaseText(original, 'request');
  const statusCounts = useStatusCounts(parts).filter(({ count }) => count > 0);
  const overdueCount = parts.filter((part) => hasPassed(getPrimaryDeadline(part, now), now)).length;
  return (
    <Column gap="sm">
      <TaggedHeading
        {...{ title, caption, variant }}
        tag={
          <StatusTag
            icon="git-branch-outline"
            tone="primary"
            label={t('partCount', { count: parts.length })}
          />
        }
      />
      <Row wrap gap="xs">
        {overdueCount > 0 && (
          <StatusTag icon="alert-circle" tone="red" label={`${t('overdue')} ${overdueCount}`} />
        )}
        {statusCounts.map(({ status, label, count }) => (
          <StatusTag
            key={status}
            icon="dot"
            tone={STATUS_TONES[status]}
            label={`${label} ${count}`}
          />
        ))}
      </Row>
    </Column>
  );
}
