import type { AgendaEntry } from '@arzi/core/agenda/agenda';
import { type CalendarEvent, renderCalendar } from '@arzi/core/agenda/renderCalendar';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { formatDate } from '@arzi/core/dates/formatDate';
import { useTranslation } from 'react-i18next';

import { describeCase } from '@/hooks/cases/useCaseText';
import { useLanguage } from '@/hooks/useLanguage';
import { useShareFile } from '@/hooks/useShareFile';

import { useAgendaLabel } from './useAgendaLabel';

interface CalendarExport {
  isSharing: boolean;
  shareCalendar: (entries: AgendaEntry[]) => void;
}

export function useCalendarExport(now: LocalDateTime): CalendarExport {
  const { t } = useTranslation('agenda');
  const { t: translateCases } = useTranslation('cases');
  const formatEntryLabel = useAgendaLabel(now);
  const { isSharing, shareFile } = useShareFile('text/calendar', t('export.failure'));
  const description = t('export.description', { date: formatDate(now.date, useLanguage()) });

  function createEvent(entry: AgendaEntry): CalendarEvent {
    const { id, date, time, record } = entry;
    const summary = `${formatEntryLabel(entry)} · ${describeCase(translateCases, record).title}`;
    return { id, date, time, summary, description };
  }

  function shareCalendar(entries: AgendaEntry[]): void {
    shareFile(`arzi-agenda-${now.date}.ics`, () =>
      new TextEncoder().encode(renderCalendar(entries.map(createEvent), new Date())),
    );
  }

  return { isSharing, shareCalendar };
}
