import type { Deadline } from '@arzi/core/deadlines/deadline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineChip } from '@/components/deadlines/DeadlineChip';
import { DeadlineWorking } from '@/components/deadlines/DeadlineWorking';
import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';
import { useDateText } from '@/hooks/useDateText';
import { useNow } from '@/hooks/useNow';

export function CalculatorResults({ deadlines }: { deadlines: Deadline[] }): ReactElement {
  const { t } = useTranslation(['guide', 'deadlines']);
  const now = useNow();
  const { formatSummary } = useDeadlineText();
  const { formatDateTime } = useDateText();
  return (
    <>
      <GroupHeading title={t('calculator.results')} />
      {deadlines.map((deadline) => {
        const { kind, date, time } = deadline;
        return (
          <SurfaceCard key={kind} testID={`deadline-${kind}`}>
            <Row justify="space-between" wrap>
              <AppText variant="label" color="onSurfaceVariant">
                {t(`deadlines:kind.${kind}.name`)}
              </AppText>
              <DeadlineChip deadline={deadline} now={now} />
            </Row>
            <LiveText role="heading" variant="headline">
              {date ? formatDateTime({ date, time }) : formatSummary(deadline, now)}
            </LiveText>
            <DeadlineWorking deadline={deadline} now={now} />
          </SurfaceCard>
        );
      })}
    </>
  );
}
