import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from './EmptyPlaceholder';

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyPlaceholder
      kind="failure"
      icon="refresh-outline"
      title={t('loadFailure.title')}
      message={t('loadFailure.message')}
      action={{ label: t('action.retry'), onPress: onRetry }}
    />
  );
}
