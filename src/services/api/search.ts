import {
  LIVE_SEARCH_TIMEOUT_MS,
  type LiveResult,
  liveResultListSchema,
} from '@arzi/core/api/search';

import type { ApiClient } from './client';

export function searchWiki(
  client: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<LiveResult[]> {
  return client.sendRequest({
    url: '/search',
    params: { q: query },
    timeout: LIVE_SEARCH_TIMEOUT_MS,
    signal,
    responseSchema: liveResultListSchema,
  });
}
