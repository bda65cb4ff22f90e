import type { AgendaEntry } from '@arzi/core/agenda/agenda';
import { type CalendarEvent, renderCalendar } from '@arzi/core/agenda/renderCalendar';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { formatDate } from '@arzi/core/dates/formatDate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCase } from '@/hooks/cases/useCaseText';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useStores';
import { showToast } from '@/services/toast';

import { useAgendaLabel } from './useAgendaLabel';

interface CalendarExport {
  isSharing: boolean;
  shareCalendar: (entries: AgendaEntry[]) => Promise<void>;
}

export function useCalendarExport(now: LocalDateTime): CalendarExport {
  const { t } = useTranslation('agenda');
  const { t: translateCases } = useTranslation('cases');
  const { fileExchange } = useServices();
  const formatEntryLabel = useAgendaLabel(now);
  const [isSharing, setIsSharing] = useState(false);
  const description = t('export.description', { date: formatDate(now.date, useLanguage()) });

  function createEvent(entry: AgendaEntry): CalendarEvent {
    const { id, date, time, record } = entry;
    const summary = `${formatEntryLabel(entry)} · ${describeCase(translateCases, record).title}`;
    return { id, date, time, summary, description };
  }

  async function shareCalendar(entries: AgendaEntry[]): Promise<void> {
    setIsSharing(true);
    try {
      await fileExchange.shareFile({
        fileName: `arzi-agenda-${now.date}.ics`,
        mimeType: 'text/calendar',
        chunks: [new TextEncoder().encode(renderCalendar(entries.map(createEvent), new Date()))],
      });
    } catch {
      showToast('error', t('export.failure'));
    }
    setIsSharing(false);
  }

  return { isSharing, shareCalendar };
}
