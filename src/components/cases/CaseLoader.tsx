import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useCase, useCaseLoadStatus } from '@/hooks/useCase';

import { PendingCases } from './PendingCases';

interface CaseLoaderProps {
  caseId: string;
  children: (record: CaseRecord) => ReactElement;
}

/** Renders a screen about one case, or the loading, failed or deleted state in its place. */
export function CaseLoader({ caseId, children }: CaseLoaderProps): ReactElement {
  const { t } = useTranslation();
  const record = useCase(caseId);
  const status = useCaseLoadStatus();
  if (record) return children(record);
  return (
    <Screen>
      <PendingCases status={status} />
      {status === 'ready' && (
        <EmptyPlaceholder
          icon="folder-open-outline"
          title={t('missingCase.title')}
          message={t('missingCase.message')}
        />
      )}
    </Screen>
  );
}
