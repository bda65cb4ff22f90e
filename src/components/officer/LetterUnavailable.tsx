import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function LetterUnavailable({ caseId }: { caseId: string }): ReactElement {
  const { t } = useTranslation('officer');
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyPlaceholder
        icon="document-outline"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{
          label: t('unavailable.action'),
          onPress: () => navigation.popTo('CaseDetail', { caseId, tab: 'letters' }),
        }}
      />
    </Screen>
  );
}
