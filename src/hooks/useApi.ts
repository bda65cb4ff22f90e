import {
  type QueryClient,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createQueryClient } from '@/config/queryClient';
import type { ApiClient } from '@/services/api/client';
import { createSessionApiClient } from '@/stores/sessionApiClient';

import { useIsOnline } from './useIsOnline';
import { useAppRuntime } from './useStores';

export interface ApiQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryFn' | 'enabled'> {
  queryFn: (client: ApiClient, signal: AbortSignal) => Promise<Data>;
  enabled?: boolean;
}

function useApiClient(): ApiClient {
  return useAppRuntime().registry.resolve(createSessionApiClient);
}

/** The client comes from the registry, because a provider would load React Query at launch. */
export function useAppQueryClient(): QueryClient {
  return useAppRuntime().registry.resolve(createQueryClient);
}

/** A query that waits while offline. Put `userId` and the language in a key that depends on them. */
export function useApiQuery<Data>({
  queryFn,
  enabled = true,
  ...options
}: ApiQueryOptions<Data>): UseQueryResult<Data> {
  const client = useApiClient();
  const isOnline = useIsOnline();
  return useQuery(
    { ...options, queryFn: ({ signal }) => queryFn(client, signal), enabled: enabled && isOnline },
    useAppQueryClient(),
  );
}

export function useApiMutation<Data, Variables = void>(
  mutationFn: (client: ApiClient, variables: Variables) => Promise<Data>,
  options?: Omit<UseMutationOptions<Data, Error, Variables>, 'mutationFn'>,
): UseMutationResult<Data, Error, Variables> {
  const client = useApiClient();
  return useMutation(
    { ...options, mutationFn: (variables) => mutationFn(client, variables) },
    useAppQueryClient(),
  );
}
