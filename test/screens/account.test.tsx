import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  createDeferredReply,
  createErrorReply,
  createFakeApi,
  TEST_ACCOUNT,
  TEST_TOKEN,
} from '../fakes/fakeApi';
import { setOnline } from '../fakes/fakeNetInfo';
import { buildCase } from '../fixtures/storedData';
import { advanceTime, enterText, press, readStoredRecord, renderApp } from '../support/renderApp';

const SESSION = { token: TEST_TOKEN, userId: TEST_ACCOUNT.userId };

async function openSettings(options = {}) {
  const { api, services } = createFakeApi(options);
  api.onPost('/auth/request-code').reply(204);
  api.onPost('/auth/verify').reply(200, SESSION);
  await renderApp({ services, path: 'settings' });
  return { api, services, secrets: services.secretStore.secrets };
}

async function requestCode(email = TEST_ACCOUNT.email) {
  await press(/^Sign in/);
  await enterText('Email address', email);
  await press('Send code');
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('sign-in', () => {
  test('normalises the input, returns to the caller and keeps the token in the secret store only', async () => {
    const { api, services, secrets } = await openSettings();
    await requestCode('  Asha@Example.TEST ');
    await enterText('6-digit code', ' १२३ 456\n');
    await expectText('Signed in');
    expect(api.history.post.map(({ data }) => JSON.parse(data))).toEqual([
      { email: TEST_ACCOUNT.email },
      { email: TEST_ACCOUNT.email, code: '123456' },
    ]);
    expect(secrets.get('sessionToken')).toBe(TEST_TOKEN);
    expect([...services.keyValueStore.entries.values()].join()).not.toContain(TEST_TOKEN);

    screen.unmount();
    await renderApp({ services, path: 'settings' });
    await expectText(TEST_ACCOUNT.email);
  });

  test('a pasted code replaces the digits already typed', async () => {
    const { api } = await openSettings();
    await requestCode();
    await enterText('6-digit code', '98');
    await enterText('6-digit code', '98123456');
    await expectText('Signed in');
    expect(JSON.parse(api.history.post[1].data).code).toBe('123456');
  });

  test('an invalid address or incomplete code is refused without a request', async () => {
    const { api } = await openSettings();
    await requestCode('asha@example');
    await expectText(/Enter a full email address/);
    await enterText('Email address', TEST_ACCOUNT.email);
    await press('I already have a code');
    await enterText('6-digit code', '123');
    await press('Verify and sign in');
    await expectText('Enter all 6 digits.');
    expect(api.history.post).toEqual([]);

    await press('Change email');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_ACCOUNT.email);
  });

  test('the back button returns from the code step to the email step, then closes sign-in', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSettings();
    await requestCode();
    await expectText('Check your email');
    await act(async () => addListener.mock.lastCall[1]());
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_ACCOUNT.email);
    await act(async () => addListener.mock.lastCall[1]());
    expect(screen.queryByLabelText('Email address')).toBeNull();
  });

  test('a wrong code is reported, and a new one can be requested after 30 seconds', async () => {
    const { api } = await openSettings();
    api
      .onPost('/auth/verify')
      .reply(({ data }) =>
        JSON.parse(data).code === '222222' ? [200, SESSION] : createErrorReply('invalidCode')(),
      );
    await requestCode();
    await enterText('6-digit code', '111111');
    await expectText(/wrong or has expired/);
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(30_000);
    await press('Send a new code');
    await expectText(/^New code sent/);
    await enterText('6-digit code', '222222');
    await expectText('Signed in');
  });

  test('a lockout names the waiting time', async () => {
    const { api } = await openSettings();
    api
      .onPost('/auth/verify')
      .reply(createErrorReply('tooManyWrongCodes', { 'retry-after': '850' }));
    await requestCode();
    await enterText('6-digit code', '111111');
    await expectText('Too many wrong codes');
    await expectText('Try again in 15 minutes.');
  });

  test.each([
    ['a network error', (handler) => handler.networkError()],
    ['a timeout', (handler) => handler.timeout()],
    ['a 503', (handler) => handler.reply(createErrorReply('unavailable'))],
    ['a captive portal page', (handler) => handler.reply(200, '<html>Log in to Wi-Fi</html>')],
  ])(
    '%s shows "Sign-in unavailable", keeps the address and is not retried',
    async (_, setReply) => {
      const { api } = await openSettings();
      setReply(api.onPost('/auth/request-code'));
      await requestCode();
      await expectText('Sign-in unavailable');
      expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_ACCOUNT.email);
      await setOnline(false);
      await expectText(/^You are offline/);
      await setOnline(true);
      await advanceTime(60_000);
      expect(api.history.post).toHaveLength(1);
    },
  );

  test('a code survives a network error and can be submitted again', async () => {
    const { api } = await openSettings();
    api.onPost('/auth/verify').networkError();
    await requestCode();
    await enterText('6-digit code', '123456');
    await expectText('Sign-in unavailable');
    api.onPost('/auth/verify').reply(200, SESSION);
    await press('Verify and sign in');
    await expectText('Signed in');
  });

  test('without an API address, sign-in is unavailable', async () => {
    await renderApp({ path: 'settings' });
    await requestCode();
    await expectText('Sign-in unavailable');
    await expectText(/has no accounts/);
  });

  test('a token that cannot be stored leaves the user signed out', async () => {
    const { services } = await openSettings();
    services.secretStore.setSecret.mockRejectedValueOnce(new Error('keystore failure'));
    await requestCode();
    await enterText('6-digit code', '123456');
    await expectText(/Could not save your sign-in/);
    expect(readStoredRecord(services, 'session')).toBeNull();
  });

  test('a token left by an earlier installation is deleted at launch', async () => {
    const { services } = createFakeApi({ profile: null });
    services.secretStore.secrets.set('sessionToken', TEST_TOKEN);
    await renderApp({ services });
    await waitFor(() => expect(services.secretStore.secrets.has('sessionToken')).toBe(false));
  });
});

describe('a signed-in user', () => {
  test('signs out without waiting for the revocation', async () => {
    const { api, services, secrets } = await openSettings({ isSignedIn: true });
    api.onPost('/auth/signout').reply(createDeferredReply().handler);
    await press(/^Sign out/);
    await expectText('Signed out');
    expect(api.history.post[0].headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
    expect(secrets.has('sessionToken')).toBe(false);
    expect(readStoredRecord(services, 'session')).toBeNull();
  });

  test('deleting local data revokes the token without waiting for the server', async () => {
    const { api, services, secrets } = await openSettings({ isSignedIn: true });
    api.onPost('/auth/signout').reply(createDeferredReply().handler);
    await press(/^Delete local data/);
    await press('Delete all');
    await expectText('Choose your path');
    expect(api.history.post).toMatchObject([
      { url: '/auth/signout', headers: { Authorization: `Bearer ${TEST_TOKEN}` } },
    ]);
    expect([secrets.size, services.keyValueStore.entries.size]).toEqual([0, 0]);
  });

  test('deletes the account after confirming, and keeps the cases', async () => {
    const { api, services, secrets } = await openSettings({
      isSignedIn: true,
      cases: [buildCase()],
    });
    api.onDelete('/account').reply(204);
    await press(/^Delete account/);
    await press('Cancel');
    expect(api.history.delete).toEqual([]);

    await press(/^Delete account/);
    await press('Delete');
    await expectText('Account deleted');
    expect(secrets.has('sessionToken')).toBe(false);
    expect(readStoredRecord(services, 'case:road-repair')).not.toBeNull();
  });

  test.each([
    ['unavailable', /^Could not delete your account/, true],
    ['unauthenticated', /^Your sign-in has expired/, false],
  ])('is told when deletion fails as %s', async (code, expectedMessage, isTokenKept) => {
    const { api, secrets } = await openSettings({ isSignedIn: true });
    api.onDelete('/account').reply(createErrorReply(code));
    await press(/^Delete account/);
    await press('Delete');
    await expectText(expectedMessage);
    expect(secrets.has('sessionToken')).toBe(isTokenKept);
  });
});
