import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { getPrimaryDeadline } from '@arzi/core/deadlines/openDeadlines';
import type { CaseGroup } from '@arzi/core/splitRequests/groupParts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseStatusTag } from '@/components/cases/CaseStatusTag';
import { DeadlineChip } from '@/components/deadlines/DeadlineChip';
import { Row } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import { StatusTag } from '@/components/ui/StatusTag';
import { SPACING } from '@/constants/theme';
import { useCaseText } from '@/hooks/cases/useCaseText';
import type { CaseSelection } from '@/hooks/desk/useCaseSelection';

interface SelectableCaseRowProps {
  group: CaseGroup;
  now: LocalDateTime;
  selection: CaseSelection;
}

export function SelectableCaseRow({
  group: { record, parts },
  now,
  selection,
}: SelectableCaseRowProps): ReactElement {
  const { t } = useTranslation('desk');
  const isSplit = parts.length > 1;
  const { title, caption } = useCaseText(record, isSplit ? 'request' : 'case');
  const deadline = getPrimaryDeadline(record, now);
  return (
    <OptionCard
      role="checkbox"
      label={title}
      description={caption}
      checked={selection.areSelected(parts)}
      onPress={() => selection.toggleCases(parts)}
    >
      <Row wrap style={{ marginTop: SPACING.xs }}>
        {isSplit ? (
          <StatusTag
            tone="neutral"
            icon="git-branch-outline"
            label={t('selection.parts', { partCount: parts.length })}
          />
        ) : (
          <CaseStatusTag record={record} />
        )}
        {deadline && <DeadlineChip deadline={deadline} now={now} />}
      </Row>
    </OptionCard>
  );
}
