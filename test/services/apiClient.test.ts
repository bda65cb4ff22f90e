import { z } from 'zod';

import { validateApiUrl } from '@/config/apiUrl';
import { createProfileStore } from '@/stores/profileStore';
import { createSessionApiClient } from '@/stores/sessionApiClient';
import { createSessionStore } from '@/stores/sessionStore';
import { createStoreRegistry } from '@/stores/storeRegistry';

import getConfig from '../../app.config';
import {
  createDeferredReply,
  createErrorReply,
  createFakeApi,
  TEST_ACCOUNT,
  TEST_TOKEN,
} from '../fakes/fakeApi';

jest.mock('tsx/cjs', () => ({}));

function createClient(options = {}) {
  const { api, services } = createFakeApi({ isSignedIn: true, ...options });
  const { resolve } = createStoreRegistry(services);
  const client = resolve(createSessionApiClient);
  return {
    api,
    resolve,
    getSession: resolve(createSessionStore).getState,
    sendRequest: (request = {}) =>
      client.sendRequest({
        url: '/resource',
        responseSchema: z.object({ id: z.number() }),
        ...request,
      }),
  };
}

test('sends the language with every request, and the token only with authenticated ones', async () => {
  const { api, resolve, sendRequest } = createClient({ profile: { language: 'hi' } });
  await resolve(createProfileStore).getState().reload();
  api.onGet().reply(200, { id: 1 });
  await sendRequest();
  await sendRequest({ authenticated: true, language: 'en' });
  expect(
    api.history.get.map(({ headers }) => [headers['Accept-Language'], headers.Authorization]),
  ).toEqual([
    ['hi', undefined],
    ['en', `Bearer ${TEST_TOKEN}`],
  ]);
});

test('an authenticated request without a session sends nothing', async () => {
  const { api, sendRequest } = createClient({ isSignedIn: false });
  await expect(sendRequest({ authenticated: true })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(api.history.get).toEqual([]);
});

test.each([
  ['invalidResponse', () => [200, { id: 'one' }], 'signedIn'],
  ['unavailable', () => [502, '<html>Bad Gateway</html>'], 'signedIn'],
  ['upstreamFailed', createErrorReply('upstreamFailed'), 'signedIn'],
  ['unauthenticated', createErrorReply('unauthenticated'), 'signedOut'],
])('rejects as %s', async (code, handler, expectedStatus) => {
  const { api, sendRequest, getSession } = createClient();
  api.onGet().reply(handler);
  await expect(sendRequest({ authenticated: true })).rejects.toMatchObject({ code });
  expect(getSession().status).toBe(expectedStatus);
});

test('a late 401 for an earlier token leaves the new session intact', async () => {
  const { api, sendRequest, getSession } = createClient();
  const reply = createDeferredReply();
  api.onGet().reply(reply.handler);
  const request = sendRequest({ authenticated: true });
  await getSession().startSession({ token: 'token-2', account: TEST_ACCOUNT });
  reply.respond(401);
  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await getSession().getToken()).toBe('token-2');
});

describe('the API address', () => {
  test.each([
    undefined,
    ' ',
    'api.arzi.test',
    'http://api.arzi.test',
    'https://localhost:3000',
    'https://127.0.0.1',
  ])('%p fails a release build', (setting) =>
    expect(() => validateApiUrl(setting, true)).toThrow('EXPO_PUBLIC_API_URL'),
  );

  test.each([
    ['https://arzi.test/api', true],
    ['http://127.0.0.1:3000', false],
    [undefined, false],
  ])('%p is accepted when isRelease is %p', (setting, isRelease) => {
    expect(() => validateApiUrl(setting, isRelease)).not.toThrow();
  });

  test('is required for the bundle of a native release, but not for a plain export', () => {
    const environment = jest.replaceProperty(process, 'env', { NODE_ENV: 'production' });
    const commandLine = jest.replaceProperty(process, 'argv', ['node', 'expo', 'export:embed']);
    expect(getConfig).toThrow('EXPO_PUBLIC_API_URL');
    commandLine.replaceValue(['node', 'expo', 'export']);
    expect(getConfig).not.toThrow();
    commandLine.restore();
    environment.restore();
  });
});
