import {
  type Agenda,
  AGENDA_CATEGORIES,
  type AgendaCategory,
  type AgendaEntry,
  buildAgenda,
} from '@arzi/core/agenda/agenda';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipScroller, CountChip } from '@/components/ui/CountChip';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCaseList } from '@/hooks/cases/useCaseList';

import { AgendaList } from './AgendaList';
import { CalendarExportButton } from './CalendarExportButton';

const PERIODS = ['upcoming', 'overdue'] as const;

type CategoryFilter = AgendaCategory | 'all';

/** Omits empty categories. */
function groupByCategory(entries: AgendaEntry[]): Map<CategoryFilter, AgendaEntry[]> {
  const groups = new Map<CategoryFilter, AgendaEntry[]>([['all', entries]]);
  for (const category of AGENDA_CATEGORIES) {
    const group = entries.filter((entry) => entry.category === category);
    if (group.length > 0) groups.set(category, group);
  }
  return groups;
}

export function AgendaView(): ReactElement {
  const { t } = useTranslation('agenda');
  const { records, now } = useCaseList();
  const agenda = useMemo(() => buildAgenda(records, now), [records, now]);
  const [period, setPeriod] = useState<keyof Agenda>(
    agenda.upcoming.length === 0 && agenda.overdue.length > 0 ? 'overdue' : 'upcoming',
  );
  const [requestedCategory, setRequestedCategory] = useState<CategoryFilter>('all');
  const groups = useMemo(() => groupByCategory(agenda[period]), [agenda, period]);
  const category = groups.has(requestedCategory) ? requestedCategory : 'all';
  const entries = groups.get(category) ?? [];
  const hasSeveralCategories = groups.size > 2;
  return (
    <Screen
      scrollable={false}
      title={t('title')}
      caption={t('caption')}
      footer={
        period === 'upcoming' &&
        entries.length > 0 && <CalendarExportButton entries={entries} now={now} />
      }
    >
      <AgendaList
        entries={entries}
        now={now}
        header={
          <Column gap="sm">
            <SegmentedControl
              role="tab"
              label={t('title')}
              options={PERIODS.map((value) => ({
                value,
                label: t(`period.${value}`, { entryCount: agenda[value].length }),
              }))}
              value={period}
              onChange={setPeriod}
            />
            {hasSeveralCategories && (
              <ChipScroller label={t('categoryFilter')}>
                {[...groups].map(([value, group]) => (
                  <CountChip
                    key={value}
                    label={t(`category.${value}`)}
                    count={group.length}
                    selected={value === category}
                    onPress={() => setRequestedCategory(value)}
                  />
                ))}
              </ChipScroller>
            )}
          </Column>
        }
        placeholder={
          <EmptyPlaceholder
            icon={period === 'upcoming' ? 'calendar-outline' : 'checkmark-circle-outline'}
            title={t(`empty.${period}.title`)}
            message={t(`empty.${period}.message`)}
          />
        }
      />
    </Screen>
  );
}
