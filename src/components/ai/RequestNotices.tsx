import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import type { AiRequest } from '@/hooks/ai/useAiRequest';
import { ApiError } from '@/services/api/apiError';

const EXPLAINED_CODES = [
  'notConfigured',
  'quotaExceeded',
  'rateLimited',
  'payloadTooLarge',
  'audioTooLong',
  'unsupportedMedia',
] as const;

export function BlockerNotice({ blocker }: Pick<AiRequest, 'blocker'>): ReactElement | null {
  const { t } = useTranslation('ai');
  if (!blocker) return null;
  return (
    <InlineNotice
      tone="amber"
      icon="cloud-offline-outline"
      title={t(`failure.${blocker}.title`)}
      message={t(`failure.${blocker}.message`)}
    />
  );
}

/** Names the cause of a failure that trying again at once would not fix. */
export function FailureNotice({ error }: Pick<AiRequest, 'error'>): ReactElement | null {
  const { t } = useTranslation('ai');
  if (!(error instanceof ApiError)) return null;
  const code = EXPLAINED_CODES.find((candidate) => candidate === error.code);
  if (!code) return null;
  const minutes = Math.ceil((error.retryAfterSeconds ?? 0) / 60);
  const retryMessage =
    minutes > 60
      ? t('failure.retryInHours', { count: Math.ceil(minutes / 60) })
      : t('failure.retryInMinutes', { count: minutes });
  return (
    <InlineNotice
      scrollsIntoView
      tone="amber"
      title={t(`failure.${code}.title`)}
      message={minutes > 0 ? retryMessage : t(`failure.${code}.message`)}
    />
  );
}
