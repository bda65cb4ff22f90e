import { expect, it } from 'vitest';

import { DAY_MS } from '../src/time';
import { EMAIL, setUpBackend } from './support/backend';
import { createAttempt } from './support/content';
import { expectError, sendConcurrently } from './support/responses';

const backend = setUpBackend();

function submitForm(api, fields, language = 'en') {
  return api.post(`/account/delete?lang=${language}`, new URLSearchParams(fields).toString(), {
    'content-type': 'application/x-www-form-urlencoded',
  });
}

it('deletes everything of one account and nothing of another', async () => {
  const api = await backend.createApi();
  const [user, otherUser] = [await api.signIn(), await api.signIn('ravi@example.org')];
  const update = { completedLessonIds: ['lesson-0'], attempt: createAttempt('a', 8) };
  await user.put('/progress/basics', update);
  await otherUser.put('/progress/basics', update);
  const certificate = await user.post('/certificates', {
    courseId: 'basics',
    holderName: 'Asha Devi',
  });

  expect((await user.delete('/account')).statusCode).toBe(204);

  expectError(await user.get('/progress'), 401, 'unauthenticated');
  expectError(await api.get(`/certificates/${certificate.json().verifyCode}`), 404, 'notFound');
  expect(await backend.dumpDatabase()).not.toMatch(new RegExp(`${user.userId}|${EMAIL}|Asha Devi`));
  expect((await otherUser.get('/progress')).json()).toHaveLength(1);
});

it('distinguishes a deleted account from an expired token', async () => {
  const api = await backend.createApi();
  const [deletedUser, expiredUser] = [await api.signIn(), await api.signIn('ravi@example.org')];
  await deletedUser.delete('/account');
  backend.advanceClock(91 * DAY_MS);
  expectError(await expiredUser.delete('/account'), 401, 'unauthenticated');

  expect((await api.get(`/accounts/${deletedUser.userId}`)).json()).toEqual({ exists: false });
  expect((await api.get(`/accounts/${expiredUser.userId}`)).json()).toEqual({ exists: true });
  expectError(await api.get(`/accounts/${EMAIL}`), 400, 'invalidRequest');
});

it('limits account checks per IP address, and not certificate verification', async () => {
  const api = await backend.createApi();
  const url = `/accounts/${(await api.signIn()).userId}`;
  const responses = await sendConcurrently(600, () => api.get(url));
  expect(responses.filter(({ statusCode }) => statusCode !== 200)).toEqual([]);

  const limitedResponse = await api.get(url);
  expectError(limitedResponse, 429, 'rateLimited');
  expect(limitedResponse.headers['retry-after']).toMatch(/^\d+$/);
  const otherAddressResponse = await api.server.inject({ url, remoteAddress: '192.0.2.2' });
  expect(otherAddressResponse.json()).toEqual({ exists: true });

  const verificationResponse = await api.get('/certificates/0000-0000-0000');
  expectError(verificationResponse, 404, 'notFound');
  expect(verificationResponse.headers).not.toHaveProperty('x-ratelimit-limit');
});

it('answers writes that race the deletion with 200 or 401 and keeps none', async () => {
  const user = await backend.createUser();
  const responses = await sendConcurrently(30, (index) =>
    index === 5
      ? user.delete('/account')
      : user.put('/progress/basics', { attempt: createAttempt(`a${index}`, 8) }),
  );
  for (const { statusCode } of responses) expect([200, 204, 401]).toContain(statusCode);
  expect(await backend.dumpDatabase()).not.toContain(user.userId);
});

it.each([
  ['en', 'Delete your Arzi account', 'Code to delete your Arzi account', 'Account deleted'],
  ['hi', 'अपना अर्ज़ी खाता हटाएँ', 'आपका अर्ज़ी खाता हटाने का कोड', 'खाता हटा दिया गया'],
])(
  'deletes through the %s page, without scripts',
  async (language, title, subject, resultTitle) => {
    const api = await backend.createApi();
    const user = await api.signIn();
    const page = await api.get('/account/delete', { 'accept-language': language });
    expect(page.body).toContain(`<h1>${title}</h1>`);
    expect(page.headers['content-security-policy']).toContain("default-src 'none'");

    expect((await submitForm(api, { email: ' ASHA@example.org' }, language)).body).toContain(
      'name="code"',
    );
    expect((await user.get('/progress')).statusCode).toBe(200);
    const mail = backend.getLatestMail();
    expect(mail.subject).toBe(subject);

    const result = await submitForm(api, { email: EMAIL, code: mail.code }, language);
    expect(result.body).toContain(resultTitle);
    expectError(await user.get('/progress'), 401, 'unauthenticated');
  },
);

it('accepts a code only for the purpose that its mail named', async () => {
  const api = await backend.createApi();
  const user = await api.signIn();
  const response = await submitForm(api, { email: EMAIL, code: await api.requestCode() });
  expect(response.body).toContain('That code is wrong or has expired');
  expect((await user.get('/progress')).statusCode).toBe(200);

  await submitForm(api, { email: EMAIL });
  const { code } = backend.getLatestMail();
  expectError(await api.post('/auth/verify', { email: EMAIL, code }), 401, 'invalidCode');
});

it('shows a malformed address again as text, beside its error', async () => {
  const response = await submitForm(await backend.createApi(), { email: '"><b>asha' });
  expect(response.statusCode).toBe(400);
  expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;asha" aria-invalid="true"');
});
