import type { AgendaEntry } from '@arzi/core/agenda/agenda';
import {
  type CalendarDate,
  countDaysBetween,
  type LocalDateTime,
} from '@arzi/core/dates/calendarDate';
import { formatDate } from '@arzi/core/dates/formatDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { Column } from '@/components/ui/Layout';
import { useLanguage } from '@/hooks/useLanguage';
import { useListContentStyle } from '@/hooks/useListContentStyle';

import { AgendaRow } from './AgendaRow';

interface AgendaListProps {
  entries: AgendaEntry[];
  now: LocalDateTime;
  header: ReactElement;
  placeholder: ReactElement;
}

function DayHeading({ date, today }: { date: CalendarDate; today: CalendarDate }): ReactElement {
  const { t } = useTranslation('agenda');
  const dateText = formatDate(date, useLanguage());
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return <GroupHeading title={t('today')} caption={dateText} />;
  if (dayCount === 1) return <GroupHeading title={t('tomorrow')} caption={dateText} />;
  const caption = t(dayCount > 0 ? 'daysAhead' : 'daysAgo', { count: Math.abs(dayCount) });
  return <GroupHeading title={dateText} caption={caption} />;
}

export function AgendaList({ entries, now, header, placeholder }: AgendaListProps): ReactElement {
  const contentStyle = useListContentStyle();
  return (
    <FlatList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {entries[index - 1]?.date !== item.date && (
            <DayHeading date={item.date} today={now.date} />
          )}
          <AgendaRow entry={item} now={now} />
        </Column>
      )}
      windowSize={5}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
    />
  );
}
