import { describe, expect, it } from 'vitest';

import { deleteExpiredRows } from '../src/database/lifecycle';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/time';
import { EMAIL, setUpBackend } from './support/backend';
import { countStatuses, expectError, sendConcurrently } from './support/responses';

const backend = setUpBackend();
const verifyCode = (api, code, email = EMAIL) => api.post('/auth/verify', { email, code });
const alterCode = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;

describe('codes', () => {
  it('gives one account to an address however it is typed', async () => {
    const api = await backend.createApi();
    const { userId } = await api.signIn();
    await api.post('/auth/request-code', { email: ' Asha@Example.ORG ' });
    const response = await verifyCode(api, backend.getLatestMail().code, 'ASHA@example.org\n');
    expect(response.json()).toEqual({ userId, token: expect.stringMatching(/^[\w-]{43}$/) });
  });

  it.each([
    ['hi-IN,hi;q=0.9,en;q=0.8', 'आपका अर्ज़ी साइन-इन कोड', '10 मिनट'],
    ['hi;q=0.5,en', 'Your Arzi sign-in code', '10 minutes'],
    ['ta', 'Your Arzi sign-in code', '10 minutes'],
  ])('writes plain-text mail for Accept-Language %s', async (header, subject, lifetime) => {
    const api = await backend.createApi();
    await api.post('/auth/request-code', { email: EMAIL }, { 'accept-language': header });
    expect(backend.getLatestMail()).toMatchObject({
      subject,
      text: expect.stringContaining(lifetime),
    });
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('answers a code aged %i ms with %i', async (ageMs, statusCode) => {
    const api = await backend.createApi();
    const code = await api.requestCode();
    backend.advanceClock(ageMs);
    expect((await verifyCode(api, code)).statusCode).toBe(statusCode);
  });

  it.each(['', '12345', 'abcdef'])('answers the malformed code %j with 401', async (code) => {
    expectError(await verifyCode(await backend.createApi(), code), 401, 'invalidCode');
  });

  it("refuses another address's code", async () => {
    const api = await backend.createApi();
    expectError(
      await verifyCode(api, await api.requestCode('ravi@example.org')),
      401,
      'invalidCode',
    );
  });

  it('accepts a code once among concurrent requests to two instances', async () => {
    const apis = [await backend.createApi(), await backend.createApi()];
    const code = await apis[0].requestCode();
    const responses = await sendConcurrently(20, (index) => verifyCode(apis[index % 2], code));
    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 19 });
  });

  it('stores neither a code, a token nor an unverified address', async () => {
    const api = await backend.createApi();
    const { token, userId } = await api.signIn();
    const code = await api.requestCode('ravi@example.org');
    const dump = (await backend.dumpDatabase()).replaceAll(userId, '');
    expect(dump).toContain(EMAIL);
    for (const secret of [token, code, 'ravi@', '127.0.0.1']) expect(dump).not.toContain(secret);
  });
});

describe('wrong codes', () => {
  it('accepts the right code after four wrong ones, which clears the count', async () => {
    const api = await backend.createApi();
    for (let round = 0; round < 2; round += 1) {
      const code = await api.requestCode();
      const responses = await sendConcurrently(4, () => verifyCode(api, alterCode(code)));
      expect(countStatuses(responses)).toEqual({ 401: 4 });
      expect((await verifyCode(api, code)).statusCode).toBe(200);
    }
  });

  it('locks the address for an hour after five, counted across a resend', async () => {
    const api = await backend.createApi();
    const firstCode = await api.requestCode();
    await sendConcurrently(3, () => verifyCode(api, alterCode(firstCode)));
    const code = await api.requestCode();
    await sendConcurrently(2, () => verifyCode(api, alterCode(code)));

    const response = await verifyCode(api, code);
    expectError(response, 429, 'tooManyWrongCodes');
    expect(response.headers['retry-after']).toBe('3600');
    expectError(await api.post('/auth/request-code', { email: EMAIL }), 429, 'tooManyWrongCodes');

    backend.advanceClock(HOUR_MS);
    await api.signIn();
  });

  it('compares only five of many concurrent wrong codes', async () => {
    const api = await backend.createApi();
    const code = await api.requestCode();
    await sendConcurrently(30, () => verifyCode(api, alterCode(code)));
    const rows = await backend.runQuery('SELECT failure_count FROM email_codes');
    expect(rows).toEqual([{ failure_count: 5 }]);
  });
});

describe('limits', () => {
  it('sends five codes an hour to an address, across instances', async () => {
    const apis = [await backend.createApi(), await backend.createApi()];
    const responses = await sendConcurrently(12, (index) =>
      apis[index % 2].post('/auth/request-code', { email: EMAIL }),
    );
    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 7 });
    backend.advanceClock(HOUR_MS);
    await apis[0].signIn();
  });

  it.each([
    ['ignores X-Forwarded-For by default', '', '192.0.2.', { 204: 2, 429: 2 }],
    ['separates the clients of a trusted proxy', '127.0.0.0/8', '192.0.2.', { 204: 4 }],
    ['counts an IPv6 /64 as one client', '127.0.0.0/8', '2001:db8::', { 204: 2, 429: 2 }],
  ])('%s', async (_, TRUSTED_PROXIES, addressPrefix, expected) => {
    const api = await backend.createApi({ SIGN_IN_IP_HOURLY_LIMIT: '2', TRUSTED_PROXIES });
    const responses = await sendConcurrently(4, (index) => {
      const headers = { 'x-forwarded-for': `${addressPrefix}${index + 1}` };
      return api.post('/auth/request-code', { email: `user${index}@example.org` }, headers);
    });
    expect(countStatuses(responses)).toEqual(expected);
  });
});

describe('sessions', () => {
  it.each([
    {},
    { 'content-type': 'application/json' },
    { 'content-type': 'application/x-www-form-urlencoded' },
  ])('signs out one phone and leaves the other, with headers %o', async (headers) => {
    const api = await backend.createApi();
    const [firstClient, secondClient] = [await api.signIn(), await api.signIn()];
    expect((await firstClient.post('/auth/signout', undefined, headers)).statusCode).toBe(204);
    expectError(await firstClient.get('/progress'), 401, 'unauthenticated');
    expect((await secondClient.get('/progress')).statusCode).toBe(200);
  });

  it('expires a token after 90 days and then deletes its row', async () => {
    const api = await backend.createApi();
    const user = await api.signIn();
    const { database, getCurrentTime } = api.dependencies;

    backend.advanceClock(90 * DAY_MS - 1);
    await deleteExpiredRows(database, getCurrentTime());
    expect((await user.get('/progress')).statusCode).toBe(200);

    backend.advanceClock(1);
    expectError(await user.get('/progress'), 401, 'unauthenticated');
    await deleteExpiredRows(database, getCurrentTime());
    expect(await backend.dumpDatabase()).not.toContain('_hash');
  });
});
