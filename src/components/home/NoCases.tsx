import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreRow } from '@/components/backup/RestoreRow';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function NoCases({ isOfficer }: { isOfficer: boolean }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const draftAction = {
    label: t('empty.startDraft'),
    onPress: (): void => navigation.navigate('DraftWizard'),
  };
  const recordAction = {
    label: t(isOfficer ? 'empty.recordIncoming' : 'empty.recordCase'),
    onPress: (): void => navigation.navigate('CaseEditor'),
  };
  const secondaryAction = isOfficer ? draftAction : recordAction;
  return (
    <RowGroup>
      <EmptyPlaceholder
        icon="folder-open-outline"
        title={t('empty.title')}
        message={t(isOfficer ? 'empty.authorityMessage' : 'empty.message')}
        action={isOfficer ? recordAction : draftAction}
      />
      <ListRow
        icon={isOfficer ? 'create-outline' : 'paper-plane-outline'}
        title={secondaryAction.label}
        onPress={secondaryAction.onPress}
      />
      <RestoreRow />
    </RowGroup>
  );
}
