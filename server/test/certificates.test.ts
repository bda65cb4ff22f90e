import { beforeEach, describe, expect, it } from 'vitest';

import { EMAIL, setUpBackend, START_TIME } from './support/backend';
import { createAttempt } from './support/content';
import { countStatuses, expectError, sendConcurrently } from './support/responses';

const BROWSER_HEADERS = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

const backend = setUpBackend();
let api;
let user;

beforeEach(async () => {
  api = await backend.createApi();
  user = await api.signIn();
});

async function requestCertificate(
  correctCounts,
  { courseId = 'basics', holderName = 'आशा देवी' } = {},
) {
  for (const correctCount of correctCounts) {
    await user.put(`/progress/${courseId}`, {
      attempt: createAttempt(`a${correctCount}`, correctCount),
    });
  }
  return user.post('/certificates', { courseId, holderName });
}

describe('issuing', () => {
  it.each([
    ['no attempt', [], 'basics'],
    ['60%', [6], 'basics'],
    ['a pass followed by a fail', [9, 5], 'basics'],
    ["80% against the course's passMark of 90", [8], 'strict'],
  ])('refuses after %s', async (_, correctCounts, courseId) => {
    expectError(await requestCertificate(correctCounts, { courseId }), 403, 'assessmentNotPassed');
    expect((await user.get('/certificates')).json()).toEqual([]);
  });

  it('issues for exactly 70% after a fail, and lists it to its owner only', async () => {
    const certificate = (await requestCertificate([6, 7])).json();
    expect(certificate).toEqual({
      id: expect.any(String),
      courseId: 'basics',
      holderName: 'आशा देवी',
      issuedAt: START_TIME,
      verifyCode: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/),
      verifyUrl: `https://api.arzi.test/certificates/${certificate.verifyCode}`,
    });
    expect((await (await api.signIn()).get('/certificates')).json()).toEqual([certificate]);
    expect((await (await api.signIn('ravi@example.org')).get('/certificates')).json()).toEqual([]);
  });

  it('gives one certificate to concurrent requests on two instances', async () => {
    await user.put('/progress/basics', { attempt: createAttempt('a', 8) });
    const apis = [api, await backend.createApi()];
    const responses = await sendConcurrently(20, (index) =>
      apis[index % 2].post(
        '/certificates',
        { courseId: 'basics', holderName: `Name ${index}` },
        user.headers,
      ),
    );
    expect(countStatuses(responses)).toEqual({ 200: 20 });
    expect(new Set(responses.map(({ body }) => body)).size).toBe(1);
  });

  it('repeats the certificate after a lost reply, despite a failed retake', async () => {
    const expected = (await requestCertificate([8])).json();
    expect((await requestCertificate([2], { holderName: 'Other' })).json()).toEqual(expected);
  });
});

describe('verification', () => {
  it('accepts any letter case and grouping, and adds only the course title', async () => {
    const certificate = (await requestCertificate([8])).json();
    const { verifyCode } = certificate;
    for (const code of [
      verifyCode,
      verifyCode.toLowerCase().replaceAll('-', ''),
      verifyCode.replaceAll('-', '%20'),
    ]) {
      const response = await api.get(`/certificates/${code}`, { accept: '*/*' });
      expect(response.json()).toEqual({ ...certificate, courseTitle: 'RTI basics' });
    }
  });

  it.each([
    ['en', ['RTI basics', '2 March 2026', 'not a government certificate']],
    ['hi', ['आरटीआई की बुनियाद', '2 मार्च 2026', 'सरकारी प्रमाणपत्र नहीं']],
  ])(
    'gives a browser a page in %s, dated in India, with the name as text',
    async (language, phrases) => {
      const { verifyCode } = (
        await requestCertificate([8], { holderName: '<b>Asha</b> & Co' })
      ).json();
      const page = await api.get(`/certificates/${verifyCode}?lang=${language}`, BROWSER_HEADERS);
      expect(page.headers['content-type']).toBe('text/html; charset=utf-8');
      for (const phrase of [...phrases, '&lt;b&gt;Asha&lt;/b&gt; &amp; Co'])
        expect(page.body).toContain(phrase);
      expect(page.body).not.toContain(EMAIL);
    },
  );

  it.each(['0000-0000-0000', 'short', '%00'])(
    'answers the unknown code %s with 404',
    async (code) => {
      expectError(await api.get(`/certificates/${code}`), 404, 'notFound');
      const page = await api.get(`/certificates/${code}`, BROWSER_HEADERS);
      expect(page.statusCode).toBe(404);
      expect(page.body).toContain('No certificate has this code');
    },
  );
});
