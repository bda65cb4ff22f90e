import { useApiQuery } from '@/hooks/useApi';
import { fetchServerInfo } from '@/services/api/ai';
import { hasErrorCode } from '@/services/api/apiError';

interface AiProvider {
  /** Undefined while unknown; null if the app has no server or the server has no provider. */
  providerName: string | null | undefined;
  isLoading: boolean;
}

export function useAiProvider(enabled = true): AiProvider {
  const { data, error, isLoading } = useApiQuery({
    queryKey: ['serverInfo'],
    queryFn: fetchServerInfo,
    enabled,
  });
  return {
    providerName: hasErrorCode(error, 'notConfigured') ? null : data?.aiProviderName,
    isLoading,
  };
}
