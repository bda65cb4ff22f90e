import { type LiveResult, liveSearchQuerySchema } from '@arzi/core/api/search';

import { useApiQuery } from '@/hooks/useApi';
import { hasErrorCode } from '@/services/api/apiError';
import { searchWiki } from '@/services/api/search';

type LiveSearch =
  | { status: 'disabled' | 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; results: LiveResult[] };

/** `query` is already debounced. A change aborts the previous request and drops its response. */
export function useLiveSearch(query: string): LiveSearch {
  const validQuery = liveSearchQuerySchema.safeParse({ q: query }).data?.q ?? '';
  const { data, error, refetch } = useApiQuery({
    queryKey: ['liveSearch', validQuery],
    queryFn: (client, signal) => searchWiki(client, validQuery, signal),
    enabled: validQuery !== '',
  });
  if (!validQuery || hasErrorCode(error, 'notConfigured')) return { status: 'disabled' };
  if (data) return { status: 'ready', results: data };
  return error ? { status: 'failed', retry: () => void refetch() } : { status: 'loading' };
}
