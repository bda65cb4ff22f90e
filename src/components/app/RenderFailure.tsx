import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';

export function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyPlaceholder
      icon="construct-outline"
      title={t('renderFailure.title')}
      message={t('renderFailure.message')}
      action={{ label: t('action.retry'), onPress: resetErrorBoundary }}
    />
  );
}
