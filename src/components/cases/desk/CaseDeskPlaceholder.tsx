import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingCases } from '@/components/cases/PendingCases';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Column } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import type { CaseList } from '@/hooks/cases/useCaseList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfile } from '@/hooks/useProfile';

interface CaseDeskPlaceholderProps extends Pick<CaseList, 'status'> {
  isFiltered: boolean;
  onClearFilter: () => void;
}

/** Explains why the list has no rows. */
export function CaseDeskPlaceholder({
  status,
  isFiltered,
  onClearFilter,
}: CaseDeskPlaceholderProps): ReactElement {
  const { t } = useTranslation(['cases', 'register']);
  const navigation = useAppNavigation();
  const isOfficer = useProfile().profile.role === 'authority';
  if (status !== 'ready') return <PendingCases status={status} />;
  if (isFiltered) {
    return (
      <EmptyPlaceholder
        kind="result"
        icon="search-outline"
        title={t('desk.noMatch.title')}
        message={t('desk.noMatch.message')}
        action={{ label: t('desk.noMatch.action'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <Column align="center">
      <EmptyPlaceholder
        icon="folder-open-outline"
        title={t('desk.empty.title')}
        message={t(isOfficer ? 'desk.empty.officerMessage' : 'desk.empty.message')}
        action={{
          label: t(isOfficer ? 'new.incoming' : 'desk.empty.action'),
          onPress: () => navigation.navigate(isOfficer ? 'CaseEditor' : 'DraftWizard'),
        }}
      />
      <TextButton
        icon="download-outline"
        label={t('register:import.start')}
        onPress={() => navigation.navigate('RegisterImport')}
      />
    </Column>
  );
}
