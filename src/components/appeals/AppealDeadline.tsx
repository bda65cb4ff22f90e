import { formatDate } from '@arzi/core/dates/formatDate';
import type { DatedDeadline } from '@arzi/core/deadlines/deadline';
import { isComputedDeadlineKind } from '@arzi/core/deadlines/deadlineKinds';
import { getUrgency, hasPassed } from '@arzi/core/deadlines/timeLeft';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineChip, URGENCY_STYLES } from '@/components/deadlines/DeadlineChip';
import { DeadlineEditor } from '@/components/deadlines/DeadlineEditor';
import { DeadlineWorking } from '@/components/deadlines/DeadlineWorking';
import { AppText } from '@/components/ui/AppText';
import { DateTile } from '@/components/ui/DateTile';
import { Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

interface AppealDeadlineProps {
  caseId: string;
  deadline: DatedDeadline;
}

export function AppealDeadline({ caseId, deadline }: AppealDeadlineProps): ReactElement {
  const { t } = useTranslation(['appeals', 'deadlines']);
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const { kind } = deadline;
  const date = formatDate(deadline.date, useLanguage(), 'short');
  return (
    <SurfaceCard style={{ paddingBottom: 0 }}>
      <Row gap="md">
        <DateTile date={deadline.date} tone={URGENCY_STYLES[getUrgency(deadline, now)].tone} />
        <Row grow wrap gap="xs" justify="space-between">
          <AppText role="heading" variant="title">
            {t(hasPassed(deadline, now) ? 'deadline.passed' : 'deadline.open', { date })}
          </AppText>
          <DeadlineChip deadline={deadline} now={now} />
        </Row>
      </Row>
      <DeadlineWorking
        deadline={deadline}
        now={now}
        action={
          <TextButton label={t('deadlines:editor.open')} onPress={() => setIsEditing(true)} />
        }
      />
      {isEditing && isComputedDeadlineKind(kind) && (
        <DeadlineEditor
          caseId={caseId}
          deadline={{ ...deadline, kind }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </SurfaceCard>
  );
}
