import fc from 'fast-check';
import { expect, it } from 'vitest';

import { AI_TEXT_TOOLS } from '@arzi/core/api/ai';
import { apiErrorSchema } from '@arzi/core/api/errors';

import { createSession } from '../src/auth/sessionRepository';
import { DAY_MS } from '../src/time';
import {
  createCorruptionArbitrary,
  createMutationArbitrary,
  textArbitrary,
} from './support/arbitraries';
import { EMAIL, listOperations, setUpBackend } from './support/backend';
import { createAttempt } from './support/content';
import { createPhoto, createUpload, readFixture } from './support/files';

const backend = setUpBackend();
const progressUpdate = { completedLessonIds: ['lesson-0'], attempt: createAttempt('a', 8) };

const VALID_PARAMETERS = {
  courseId: 'basics',
  verifyCode: '0000-0000-0000',
  userId: '00000000-0000-4000-8000-000000000000',
  packId: 'decisions',
  articleId: 'decision-1',
  q: 'first appeal',
  lang: 'hi',
};

const VALID_BODIES = {
  'POST /auth/request-code': { email: EMAIL },
  'POST /auth/verify': { email: EMAIL, code: '123456' },
  'POST /account/delete': { email: EMAIL, code: '123456' },
  'PUT /progress/{courseId}': progressUpdate,
  'POST /certificates': { courseId: 'basics', holderName: 'Asha Devi' },
  'POST /ai/report': { tool: 'check', output: 'Output', reason: 'Reason' },
  ...Object.fromEntries(
    AI_TEXT_TOOLS.map((tool) => [`POST /ai/${tool}`, { text: 'first appeal' }]),
  ),
};

const ROUTES = [
  ...Object.keys(VALID_BODIES),
  ...['POST /auth/signout', 'DELETE /account', 'GET /account/delete', 'GET /progress'],
  ...['POST /ai/voice', 'POST /ai/photo', 'GET /certificates', 'GET /certificates/{verifyCode}'],
  ...['GET /packs', 'GET /packs/{packId}', 'GET /packs/{packId}/articles/{articleId}'],
  ...['GET /accounts/{userId}', 'GET /search', 'GET /health', 'GET /info', 'GET /openapi.json'],
];

const encodeBytes = (text) => Buffer.from(text).toString('hex').replace(/../g, '%$&');
const encodeLatin1 = (text) => Buffer.from(text, 'latin1');

/** Mostly `valid`, so that one request seldom has several faults that mask each other. */
function preferValid(valid, ...alternatives) {
  return fc.oneof(
    { weight: 3 * alternatives.length, arbitrary: fc.constant(valid) },
    ...alternatives,
  );
}

const parametersArbitrary = fc.record(
  Object.fromEntries(
    Object.entries(VALID_PARAMETERS).map(([name, value]) => [
      name,
      preferValid(
        encodeBytes(value),
        createMutationArbitrary(value).map(encodeBytes),
        fc.constantFrom('', '%', '%00', '%ED%A0%80', `a&${name}=b`),
      ),
    ]),
  ),
);

const headersArbitrary = fc.record({
  accept: preferValid('application/json', fc.constant('text/html'), textArbitrary),
  'accept-language': preferValid('hi', textArbitrary),
  'accept-encoding': preferValid('identity', fc.string()),
  'x-forwarded-for': preferValid('192.0.2.1', fc.ipV6(), textArbitrary),
  'content-type': preferValid(
    'application/json',
    fc.constantFrom(
      '',
      ';',
      'text/plain',
      'multipart/form-data',
      'application/x-www-form-urlencoded',
    ),
  ),
});

function expectHandled(response) {
  expect(response.statusCode, response.body).toBeLessThan(500);
  if (response.statusCode >= 400 && !response.headers['content-type'].startsWith('text/html')) {
    expect(apiErrorSchema.safeParse(response.json()).success, response.body).toBe(true);
  }
}

it('covers every documented route', async () => {
  const operations = await listOperations(await backend.createApi());
  expect(ROUTES).toEqual(
    expect.arrayContaining(operations.map(({ method, path }) => `${method} ${path}`)),
  );
});

it.each(ROUTES)('%s answers corrupt requests without a server error', async (route) => {
  const [method, path] = route.split(' ');
  const api = await backend.createApi({ TRUSTED_PROXIES: '127.0.0.1' });
  const { database, getCurrentTime } = api.dependencies;
  const validBody = VALID_BODIES[route] ?? {};
  const bodyArbitrary = fc.oneof(createMutationArbitrary(JSON.stringify(validBody)), {
    weight: 4,
    arbitrary: createCorruptionArbitrary(validBody).map((body) => JSON.stringify(body)),
  });
  let runCount = 0;

  await fc.assert(
    fc.asyncProperty(
      parametersArbitrary,
      headersArbitrary,
      bodyArbitrary,
      async (parameters, headers, payload) => {
        // A new day and account for each run keep limits and earlier writes from hiding the handler.
        backend.advanceClock(DAY_MS);
        const { token } = await createSession(
          database,
          `user${runCount++}@example.org`,
          getCurrentTime(),
        );
        const authorization = `Bearer ${token}`;
        if (route === 'POST /certificates') {
          await api.server
            .inject()
            .put('/progress/basics')
            .headers({ authorization })
            .body(progressUpdate);
        }
        const url = `${path}?q={q}&lang={lang}`.replace(
          /\{(\w+)\}/g,
          (_, name) => parameters[name],
        );
        expectHandled(
          await api.server.inject({ method, url, payload, headers: { ...headers, authorization } }),
        );
      },
    ),
    { numRuns: route in VALID_BODIES ? 100 : 30 },
  );
});

it.each([
  ['photo', 'blank.jpg'],
  ['voice', 'silence-120s.m4a'],
  ['voice', 'no-duration.webm'],
  ['voice', 'fragmented-120s.mp4'],
  ['voice', 'silence-1s.mp3'],
  ['voice', 'video.mp4'],
])('/ai/%s answers a corrupt %s without a server error', async (tool, fixtureName) => {
  const user = await backend.createUser({ AI_DAILY_QUOTA: '1000' });
  const file = readFixture(`media/${fixtureName}`).toString('latin1');
  const truncations = fc.nat(file.length).map((length) => file.slice(0, length));
  await fc.assert(
    fc.asyncProperty(fc.oneof(createMutationArbitrary(file), truncations), async (corruptFile) => {
      expectHandled(await user.post(`/ai/${tool}`, createUpload(encodeLatin1(corruptFile))));
    }),
    { numRuns: 60 },
  );
});

it('answers corrupt multipart framing without a server error', async () => {
  const user = await backend.createUser({ AI_DAILY_QUOTA: '1000' });
  const partHeader = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const body = `${partHeader}${createPhoto(20).toString('latin1')}\r\n--b--\r\n`;
  const headers = { 'content-type': 'multipart/form-data; boundary=b' };
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(body), async (corruptBody) => {
      expectHandled(await user.post('/ai/photo', encodeLatin1(corruptBody), headers));
    }),
    { numRuns: 150 },
  );
});
