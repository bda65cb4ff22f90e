import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { useAppRuntime } from '@/hooks/useStores';
import { quarantineCases } from '@/stores/quarantineCases';

export function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { registry } = useAppRuntime();

  function retryRender(): void {
    quarantineCases(registry);
    resetErrorBoundary();
  }

  return (
    <EmptyPlaceholder
      kind="failure"
      icon="construct-outline"
      title={t('renderFailure.title')}
      message={t('renderFailure.message')}
      action={{ label: t('action.retry'), onPress: retryRender }}
    />
  );
}
