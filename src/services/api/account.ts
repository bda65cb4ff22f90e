import {
  accountStatusSchema,
  type Session,
  sessionSchema,
  type VerifyRequest,
} from '@arzi/core/api/auth';

import { type ApiClient, noContentSchema } from './client';

export function requestSignInCode(client: ApiClient, email: string): Promise<void> {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/request-code',
    data: { email },
    responseSchema: noContentSchema,
  });
}

export function verifySignInCode(client: ApiClient, data: VerifyRequest): Promise<Session> {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/verify',
    data,
    responseSchema: sessionSchema,
  });
}

export function revokeToken(client: ApiClient): Promise<void> {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/signout',
    authenticated: true,
    responseSchema: noContentSchema,
  });
}

export function deleteAccount(client: ApiClient): Promise<void> {
  return client.sendRequest({
    method: 'DELETE',
    url: '/account',
    authenticated: true,
    responseSchema: noContentSchema,
  });
}

export function fetchAccountStatus(
  client: ApiClient,
  userId: string,
): Promise<{ exists: boolean }> {
  return client.sendRequest({ url: `/accounts/${userId}`, responseSchema: accountStatusSchema });
}
