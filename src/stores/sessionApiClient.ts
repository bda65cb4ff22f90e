import { type ApiClient, createApiClient } from '@/services/api/client';

import { createProfileStore } from './profileStore';
import { createSessionStore } from './sessionStore';
import type { StoreRegistry } from './storeRegistry';

/**
 * The API client, bound to the session and the interface language. With `userId`, it treats the
 * session of any other account as absent.
 */
export function createSessionApiClient(
  { services, resolve }: StoreRegistry,
  userId?: string,
): ApiClient {
  const sessionStore = resolve(createSessionStore);
  const { getToken, invalidateToken } = sessionStore.getState();
  return createApiClient({
    baseUrl: services.apiUrl,
    getLanguage: () => resolve(createProfileStore).getState().value.language,
    async getToken() {
      const token = await getToken();
      return !userId || sessionStore.getState().account?.userId === userId ? token : undefined;
    },
    onTokenRejected: invalidateToken,
  });
}
