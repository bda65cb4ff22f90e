import type { AiResponse, AiTool } from '@arzi/core/api/ai';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApi';
import { useIsOnline } from '@/hooks/useIsOnline';
import { announceMessage } from '@/services/announcements';
import { type AiInput, runAiTool } from '@/services/api/ai';
import { hasErrorCode } from '@/services/api/apiError';
import { showToast } from '@/services/toast';

import { useAiProvider } from './useAiProvider';

export interface AiRequest {
  tool: AiTool;
  providerName: string | undefined;
  /** Why nothing can be sent at present. */
  blocker: 'offline' | 'notConfigured' | undefined;
  isPending: boolean;
  result: AiResponse | undefined;
  error: Error | null;
  sendInput: (input: AiInput | Promise<AiInput>) => void;
  cancelRequest: () => void;
  /** Clears the result or error. */
  resetRequest: () => void;
}

/** Mount it only after consent: it asks the server for the provider's name. Unmounting cancels. */
export function useAiRequest(tool: AiTool, onSettled?: (error: Error | null) => void): AiRequest {
  const { t } = useTranslation('ai');
  const { providerName, configuredTools } = useAiProvider();
  const connectionBlocker = useIsOnline() ? undefined : 'offline';
  const abortController = useRef<AbortController>(undefined);

  const { mutate, isPending, data, error, reset } = useApiMutation(
    async (client, input: AiInput | Promise<AiInput>) => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      return runAiTool(client, tool, await input, signal);
    },
    {
      gcTime: 0,
      onSuccess: () => announceMessage(t('result.ready')),
      onError(failure) {
        if (!hasErrorCode(failure, 'unauthenticated', 'cancelled')) {
          showToast('error', t('failure.toast'));
        }
      },
      onSettled: (_response, failure) => onSettled?.(failure),
    },
  );
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    tool,
    providerName,
    blocker: configuredTools?.includes(tool) === false ? 'notConfigured' : connectionBlocker,
    isPending,
    result: data,
    error,
    sendInput: mutate,
    cancelRequest: () => abortController.current?.abort(),
    resetRequest: reset,
  };
}
