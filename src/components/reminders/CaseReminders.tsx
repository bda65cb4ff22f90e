import { getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { listReminders } from '@arzi/core/reminders/listReminders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Column } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

import { ReminderRow } from './ReminderRow';

export function CaseReminders({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const entries = listReminders([record], useNow());
  const isClosed = getStatus(record) === 'closed';
  const openEditor = (reminderId?: string): void =>
    navigation.navigate('ReminderEditor', { caseId: record.id, reminderId });
  return (
    <Column gap="md">
      <RowGroup>
        {entries.map((entry) => (
          <ReminderRow
            key={entry.reminder.id}
            entry={entry}
            onPress={() => openEditor(entry.reminder.id)}
          />
        ))}
        {entries.length === 0 && (
          <EmptyPlaceholder
            icon="notifications-outline"
            title={t('empty.title')}
            message={t(isClosed ? 'empty.closed' : 'empty.case')}
          />
        )}
      </RowGroup>
      {!isClosed && <Button variant="tinted" icon="add" label={t('add')} onPress={openEditor} />}
    </Column>
  );
}
