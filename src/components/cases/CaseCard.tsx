import { getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import type { Deadline } from '@arzi/core/deadlines/deadline';
import { getNextStep } from '@arzi/core/deadlines/nextStep';
import {
  findCurrentDeadline,
  findNoResponseAppealDeadline,
  getPrimaryDeadline,
} from '@arzi/core/deadlines/openDeadlines';
import { getUrgency } from '@arzi/core/deadlines/timeLeft';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineChip } from '@/components/deadlines/DeadlineChip';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useNextStepText } from '@/hooks/cases/useNextStepText';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';
import { useTheme } from '@/hooks/useTheme';

import { CaseHeading } from './CaseHeading';

interface CaseCardProps {
  record: CaseRecord;
  now: LocalDateTime;
  onPress: (record: CaseRecord) => void;
  /** Replaces the case's title, caption and status. */
  heading?: ReactElement;
}

function SummaryLine({
  icon,
  text,
  isOverdue,
}: {
  icon: IconName;
  text: string;
  isOverdue?: boolean;
}): ReactElement {
  const tone = isOverdue ? 'red' : undefined;
  return (
    <Row style={{ flexShrink: 1 }}>
      <Icon name={icon} size={16} color="onSurfaceVariant" tone={tone} />
      <AppText variant={isOverdue ? 'label' : 'secondary'} color="onSurfaceVariant" tone={tone}>
        {text}
      </AppText>
    </Row>
  );
}

export const CaseCard = memo(function CaseCard({
  record,
  now,
  onPress,
  heading,
}: CaseCardProps): ReactElement {
  const { t } = useTranslation('deadlines');
  const { tones } = useTheme();
  const { formatSummary } = useDeadlineText();
  const describeNextStep = useNextStepText();
  const deadline = getPrimaryDeadline(record, now);
  const isOverdue = deadline && getUrgency(deadline, now) === 'overdue';
  const appealDeadline = findNoResponseAppealDeadline(record, now);
  const isPaused = findCurrentDeadline(record, 'reply', now)?.date === null;

  function formatEstimatedSummary(summarized: Deadline): string {
    const text = formatSummary(summarized, now);
    return summarized.isEstimate ? t('estimate', { text }) : text;
  }

  return (
    <SurfaceCard
      testID="case-card"
      onPress={() => onPress(record)}
      style={isOverdue && { borderColor: tones.red.accent }}
    >
      {heading ?? <CaseHeading record={record} variant="card" />}
      {(isPaused || (!deadline && getStatus(record) !== 'closed')) && (
        <SummaryLine
          icon="arrow-forward-circle-outline"
          text={describeNextStep(getNextStep(record, now), now).headline}
        />
      )}
      {deadline && (
        <Row justify="space-between" wrap>
          <SummaryLine
            icon="calendar-outline"
            text={formatEstimatedSummary(deadline)}
            isOverdue={isOverdue}
          />
          <DeadlineChip deadline={deadline} now={now} />
        </Row>
      )}
      {appealDeadline && (
        <SummaryLine
          icon="arrow-forward-circle-outline"
          text={formatEstimatedSummary(appealDeadline)}
        />
      )}
    </SurfaceCard>
  );
});
