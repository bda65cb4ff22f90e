import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useAnnouncement } from '@/components/ui/LiveText';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { ImportRun } from '@/hooks/register/useImportRun';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { ImportProgress } from './ImportProgress';
import { RowFaultList } from './RowFaultList';

export function ImportResult({
  run: { plan, status, progress },
  onRetry,
}: {
  run: ImportRun;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const navigation = useAppNavigation();
  useAnnouncement(status === 'saving' ? t('import.saving') : undefined);
  const action = {
    saving: undefined,
    failed: { label: t('common:action.retry'), onPress: onRetry },
    done: {
      label: t('import.openDesk'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Cases' }),
    },
  }[status];
  return (
    <Screen title={t('import.header')} footer={action && <Button grow {...action} />}>
      {status === 'saving' && <ImportProgress label={t('import.saving')} progress={progress} />}
      {status === 'failed' && <InlineNotice tone="red" message={t('import.interrupted')} />}
      {status === 'done' && (
        <RowGroup>
          <EmptyPlaceholder
            kind="result"
            icon="checkmark"
            title={t('import.done', { count: plan.newRows.length })}
            message={t('import.doneMessage')}
          />
        </RowGroup>
      )}
      {status === 'done' && plan.faults.length > 0 && <RowFaultList faults={plan.faults} />}
    </Screen>
  );
}
