import { canSplitRequest } from '@arzi/core/splitRequests/splitForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { SplitRequestForm } from '@/components/splitRequests/SplitRequestForm';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function SplitRequestScreen(): ReactElement {
  const { t } = useTranslation('splitRequests');
  const { caseId } = useRouteParams<'SplitRequest'>();
  return (
    <CaseLoader caseId={caseId}>
      {(record) =>
        canSplitRequest(record) ? (
          <SplitRequestForm key={caseId} record={record} />
        ) : (
          <Screen title={t('header')}>
            <EmptyPlaceholder
              icon="git-branch-outline"
              title={t('unavailable.title')}
              message={t('unavailable.message')}
            />
          </Screen>
        )
      }
    </CaseLoader>
  );
}
