import type { MergePlan } from '@arzi/core/backup/mergePlan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryNotice } from '@/components/reminders/DeliveryNotice';
import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function RestoreResult({
  plan: { additions, replacements },
}: {
  plan: MergePlan;
}): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  const restoredCases = [...additions, ...replacements];
  return (
    <Screen
      title={t('restore.header')}
      footer={
        <Button
          grow
          label={t('result.open')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Cases' })}
        />
      }
    >
      <RowGroup>
        <EmptyPlaceholder
          kind="result"
          icon="checkmark"
          title={t('result.title')}
          message={t(restoredCases.length > 0 ? 'result.message' : 'result.unchanged')}
        />
        {additions.length > 0 && (
          <ListRow
            icon="add-circle-outline"
            tone="green"
            title={t('result.added', { count: additions.length })}
          />
        )}
        {replacements.length > 0 && (
          <ListRow
            icon="swap-horizontal"
            tone="amber"
            title={t('result.replaced', { count: replacements.length })}
          />
        )}
      </RowGroup>
      {restoredCases.some(({ reminders }) => reminders.length > 0) && <DeliveryNotice />}
    </Screen>
  );
}
