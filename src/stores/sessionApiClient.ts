import { type ApiClient, createApiClient } from '@/services/api/client';

import { createProfileStore } from './profileStore';
import { createSessionStore } from './sessionStore';
import type { StoreRegistry } from './storeRegistry';

/** The app's one API client, bound to the session and the interface language. */
export function createSessionApiClient({ services, resolve }: StoreRegistry): ApiClient {
  const { getToken, invalidateToken } = resolve(createSessionStore).getState();
  return createApiClient({
    baseUrl: services.apiUrl,
    getLanguage: () => resolve(createProfileStore).getState().value.language,
    getToken,
    onTokenRejected: invalidateToken,
  });
}
