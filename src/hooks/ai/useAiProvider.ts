import { useApiQuery } from '@/hooks/useApi';
import { fetchServerInfo } from '@/services/api/ai';
import { hasErrorCode } from '@/services/api/apiError';

interface AiProvider {
  providerName: string | undefined;
  /** Undefined while unknown; empty if the app has no server or the server has no provider. */
  configuredTools: string[] | undefined;
  isLoading: boolean;
}

export function useAiProvider(enabled = true): AiProvider {
  const { data, error, isLoading } = useApiQuery({
    queryKey: ['serverInfo'],
    queryFn: fetchServerInfo,
    enabled,
  });
  return {
    providerName: data?.aiProviderName ?? undefined,
    configuredTools: hasErrorCode(error, 'notConfigured') ? [] : data?.aiTools,
    isLoading,
  };
}
