import { listReminders, type ReminderEntry } from '@arzi/core/reminders/listReminders';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipScroller, CountChip } from '@/components/ui/CountChip';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Column } from '@/components/ui/Layout';
import { ScreenList } from '@/components/ui/ScreenList';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { CaseList } from '@/hooks/cases/useCaseList';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { DeliveryNotice } from './DeliveryNotice';
import { ReminderRow } from './ReminderRow';

/** An ended reminder needs no attention, so only its own case lists it. */
const FILTERS = [
  { name: 'due', tone: 'amber', statuses: ['due'] },
  { name: 'upcoming', tone: 'primary', statuses: ['upcoming', 'paused'] },
  { name: 'done', tone: 'neutral', statuses: ['done'] },
] as const;

const ReminderCard = memo(function ReminderCard({ entry }: { entry: ReminderEntry }): ReactElement {
  const navigation = useAppNavigation();
  const { title } = useCaseText(entry.record);
  return (
    <RowGroup>
      <ReminderRow
        entry={entry}
        caseTitle={title}
        onPress={() =>
          navigation.navigate('CaseDetail', { caseId: entry.record.id, tab: 'reminders' })
        }
      />
    </RowGroup>
  );
});

export function ReminderList({ records, now }: Pick<CaseList, 'records' | 'now'>): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const groups = useMemo(() => {
    const entries = listReminders(records, now);
    return FILTERS.map((filter) => ({
      ...filter,
      entries: entries.filter(({ state }) =>
        filter.statuses.some((status) => status === state.status),
      ),
    }));
  }, [records, now]);
  const firstFilledGroup = groups.find(({ entries }) => entries.length > 0);
  const [filterName, setFilterName] = useState(firstFilledGroup?.name ?? 'upcoming');

  if (!firstFilledGroup) {
    return (
      <ScreenList
        data={[]}
        renderItem={null}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.all')}
            action={{
              label: t('empty.openCases'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Cases' }),
            }}
          />
        }
      />
    );
  }
  return (
    <ScreenList
      data={groups.find(({ name }) => name === filterName)?.entries}
      keyExtractor={({ record, reminder }) => `${record.id}/${reminder.id}`}
      renderItem={({ item }) => <ReminderCard entry={item} />}
      windowSize={5}
      header={
        <Column gap="sm">
          <DeliveryNotice />
          <ChipScroller label={t('filter')}>
            {groups.map(({ name, tone, entries }) => (
              <CountChip
                key={name}
                label={t(`status.${name}`)}
                count={entries.length}
                dotTone={tone}
                selected={name === filterName}
                onPress={() => setFilterName(name)}
              />
            ))}
          </ChipScroller>
        </Column>
      }
      ListEmptyComponent={
        <EmptyPlaceholder icon="checkmark-done-outline" title={t(`empty.${filterName}`)} />
      }
    />
  );
}
