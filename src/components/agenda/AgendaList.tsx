import type { AgendaEntry } from '@arzi/core/agenda/agenda';
import {
  type CalendarDate,
  countDaysBetween,
  type LocalDateTime,
} from '@arzi/core/dates/calendarDate';
import { formatDate } from '@arzi/core/dates/formatDate';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { Column } from '@/components/ui/Layout';
import { ScreenList } from '@/components/ui/ScreenList';
import { useLanguage } from '@/hooks/useLanguage';

import { AgendaRow } from './AgendaRow';

interface AgendaListProps {
  entries: AgendaEntry[];
  now: LocalDateTime;
  header: ReactElement;
  placeholder: ReactElement;
}

const DayHeading = memo(function DayHeading({
  date,
  today,
}: {
  date: CalendarDate;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation('agenda');
  const dateText = formatDate(date, useLanguage());
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return <GroupHeading title={t('today')} caption={dateText} />;
  if (dayCount === 1) return <GroupHeading title={t('tomorrow')} caption={dateText} />;
  const caption = t(dayCount > 0 ? 'daysAhead' : 'daysAgo', { count: Math.abs(dayCount) });
  return <GroupHeading title={dateText} caption={caption} />;
});

export function AgendaList({ entries, now, header, placeholder }: AgendaListProps): ReactElement {
  return (
    <ScreenList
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
      header={header}
      ListEmptyComponent={placeholder}
    />
  );
}
