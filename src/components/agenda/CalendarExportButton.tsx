import type { AgendaEntry } from '@arzi/core/agenda/agenda';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runAfterOverlayCloses } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCalendarExport } from '@/hooks/agenda/useCalendarExport';

export function CalendarExportButton({
  entries,
  now,
}: {
  entries: AgendaEntry[];
  now: LocalDateTime;
}): ReactElement {
  const { t } = useTranslation('agenda');
  const { isSharing, shareCalendar } = useCalendarExport(now);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        grow
        icon="share-outline"
        label={t('export.action')}
        busy={isSharing}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="calendar-outline"
          tone="primary"
          title={t('export.title', { count: entries.length })}
          message={t('export.message')}
          confirmLabel={t('export.confirm')}
          onConfirm={() => runAfterOverlayCloses(() => shareCalendar(entries))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
