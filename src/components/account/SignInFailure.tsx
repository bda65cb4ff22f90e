import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ApiError } from '@/services/api/apiError';

const DEFAULT_RETRY_AFTER_SECONDS = 3600;

/** Names the cause of any sign-in failure other than a wrong code. */
export function SignInFailure({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  if (!error) return null;
  if (!(error instanceof ApiError))
    return <InlineNotice scrollsIntoView tone="red" message={t('failure.storage')} />;

  const { code, retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS } = error;
  if (code === 'rateLimited' || code === 'tooManyWrongCodes') {
    const message = t('failure.retryAfter', { count: Math.ceil(retryAfterSeconds / 60) });
    return (
      <InlineNotice
        scrollsIntoView
        tone="amber"
        icon="time-outline"
        title={t(`failure.${code}`)}
        message={message}
      />
    );
  }
  const connectionCause = isOnline ? 'server' : 'offline';
  const cause = code === 'notConfigured' ? code : connectionCause;
  return (
    <InlineNotice
      scrollsIntoView
      tone="red"
      title={t('failure.unavailable')}
      message={t(`failure.${cause}`)}
    />
  );
}
