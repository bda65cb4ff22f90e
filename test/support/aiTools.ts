import { AI_TOOLS } from '@arzi/core/api/ai';
import { screen } from '@testing-library/react-native';

import { createFakeApi, TEST_ACCOUNT } from '../fakes/fakeApi';
import { enterText, press, renderApp } from './renderApp';

export const AI_LABEL = 'AI-generated — review before use';
export const AI_FAILURE_TOAST = 'AI unavailable, try later';
export const AI_RESPONSE = { text: 'The officer must reply.', articleIds: [], questions: [] };

/** Opens `path` signed in, with the consents in `consentKinds`. `reply` answers every AI tool. */
export async function renderAiTools(
  path,
  {
    consentKinds = ['text', 'voice', 'photo'],
    reply = () => [200, AI_RESPONSE],
    aiTools = AI_TOOLS,
    records = {},
    prepareApi = undefined,
    ...options
  } = {},
) {
  const acceptedAt = Object.fromEntries(
    consentKinds.map((kind) => [kind, '2026-01-01T06:00:00.000Z']),
  );
  const { api, services } = createFakeApi({
    isSignedIn: true,
    records: { aiConsent: { schemaVersion: 1, acceptedAt }, ...records },
    ...options,
  });
  api.onGet('/info').reply(200, { aiProviderName: 'Example AI', aiTools });
  api.onPost('/auth/request-code').reply(204);
  api.onPost('/auth/verify').reply(200, { token: 'token-2', userId: TEST_ACCOUNT.userId });
  api.onPost(/^\/ai\/(?!report)/).reply(reply);
  prepareApi?.(api);
  await renderApp({ services, path });
  const getAiRequests = () => api.history.post.filter(({ url }) => url.startsWith('/ai/'));
  return { api, services, getAiRequests };
}

export async function acceptSignInPrompt() {
  await press('Sign in');
  await enterText('Email address', TEST_ACCOUNT.email);
  await press('Send code');
  await enterText('6-digit code', '123456');
  await screen.findByText(`Signed in as ${TEST_ACCOUNT.email}`);
}
