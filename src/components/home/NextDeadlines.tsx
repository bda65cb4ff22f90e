import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { type CaseDeadline, selectNextDeadlines } from '@arzi/core/deadlines/nextDeadlines';
import { findNoResponseAppealDeadline } from '@arzi/core/deadlines/openDeadlines';
import { getUrgency } from '@arzi/core/deadlines/timeLeft';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineChip, URGENCY_STYLES } from '@/components/deadlines/DeadlineChip';
import { AppText } from '@/components/ui/AppText';
import { DateTile } from '@/components/ui/DateTile';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import type { CaseList } from '@/hooks/cases/useCaseList';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWidthClass } from '@/hooks/useWidthClass';

function DeadlineRow({
  record,
  deadline,
  now,
}: CaseDeadline & { now: LocalDateTime }): ReactElement {
  const navigation = useAppNavigation();
  const { title } = useCaseText(record);
  const { formatLabel, formatSummary } = useDeadlineText();
  const { isNarrow } = useWidthClass();
  const appealDeadline = findNoResponseAppealDeadline(record, now);
  const chip = <DeadlineChip deadline={deadline} now={now} />;
  return (
    <ListRow
      title={title}
      maxTitleLines={2}
      caption={formatLabel(deadline, now)}
      leading={
        <DateTile date={deadline.date} tone={URGENCY_STYLES[getUrgency(deadline, now)].tone} />
      }
      trailing={isNarrow ? undefined : chip}
      onPress={() => navigation.navigate('CaseDetail', { caseId: record.id })}
    >
      {appealDeadline && (
        <AppText variant="tag" color="onSurfaceVariant">
          {formatSummary(appealDeadline, now)}
        </AppText>
      )}
      {isNarrow && <Row>{chip}</Row>}
    </ListRow>
  );
}

export function NextDeadlines({ records, now }: Pick<CaseList, 'records' | 'now'>): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const { entries, omittedOverdueCount } = useMemo(
    () => selectNextDeadlines(records, now),
    [records, now],
  );
  const openCases = (): void => navigation.popTo('Tabs', { screen: 'Cases' });
  return (
    <>
      <GroupHeading
        title={t('deadlines.title')}
        action={{ label: t('common:action.seeAll'), onPress: () => navigation.navigate('Agenda') }}
      />
      <RowGroup>
        {entries.map((entry) => (
          <DeadlineRow key={entry.record.id} {...entry} now={now} />
        ))}
        {entries.length === 0 && (
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title={t('deadlines.noneTitle')}
            caption={t('deadlines.none')}
          />
        )}
        {omittedOverdueCount > 0 && (
          <TextButton
            icon="alert-circle"
            tone="red"
            label={t('deadlines.moreOverdue', { count: omittedOverdueCount })}
            onPress={openCases}
          />
        )}
      </RowGroup>
    </>
  );
}
