import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function NoCases({ isOfficer }: { isOfficer: boolean }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <EmptyPlaceholder
        icon="folder-open-outline"
        title={t('empty.title')}
        message={t(isOfficer ? 'empty.authorityMessage' : 'empty.message')}
        action={{ label: t('empty.startDraft'), onPress: () => navigation.navigate('DraftWizard') }}
      />
      <ListRow
        icon={isOfficer ? 'download-outline' : 'paper-plane-outline'}
        title={t(isOfficer ? 'empty.recordIncoming' : 'empty.recordCase')}
        onPress={() => navigation.navigate('CaseEditor')}
      />
    </RowGroup>
  );
}
