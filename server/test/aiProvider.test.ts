import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { expect, it, onTestFinished } from 'vitest';

import { connectProvider } from './support/ai';
import { setUpBackend } from './support/backend';
import { createToolPayload } from './support/files';
import { sendCompletion, sendJson } from './support/network';
import { expectError } from './support/responses';

const backend = setUpBackend();

it.each([
  [{}, { max_completion_tokens: 8_192, store: false }],
  [
    {
      AI_MAX_TOKENS_PARAMETER: 'max_tokens',
      AI_MAX_OUTPUT_TOKENS: '900',
      AI_OMIT_STORE_PARAMETER: 'true',
    },
    { max_tokens: 900 },
  ],
])('sends the chat parameters for %o', async (variables, expected) => {
  const { user, requests } = await connectProvider(backend, { variables });
  await user.post('/ai/explain', { text: 'Text' });
  expect(requests[0].headers.authorization).toBe('Bearer stand-in-key');
  expect(JSON.parse(requests[0].body)).toEqual({
    model: 'stand-in-text',
    messages: expect.any(Array),
    ...expected,
  });
});

it.each([
  ...[400, 401, 403, 429, 500].map((status) => [
    `status ${status}`,
    (reply) => sendJson(reply, status, { error: {} }),
  ]),
  ['a delay past the timeout', (reply) => sendJson(reply, 429, {}, { 'retry-after': '600' })],
  ['a redirect', (reply) => reply.writeHead(307, { location: '/other' }).end()],
  ['HTML', (reply) => reply.end('<html></html>')],
  ['broken JSON', (reply) => reply.writeHead(200, { 'content-type': 'application/json' }).end('{')],
  ['no choices', (reply) => sendJson(reply, 200, { choices: [] })],
  ['null content', (reply) => sendCompletion(reply, null)],
  ['blank content', (reply) => sendCompletion(reply, ' \n')],
  ['truncated output', (reply) => sendCompletion(reply, 'Part', { finish_reason: 'length' })],
  [
    'filtered output',
    (reply) => sendCompletion(reply, 'Part', { finish_reason: 'content_filter' }),
  ],
  [
    'a refusal',
    (reply) => sendCompletion(reply, '', { message: { content: 'No', refusal: 'No' } }),
  ],
  ['a dropped connection', (reply) => reply.destroy()],
])('answers %s with 502 and no retry', async (_, respond) => {
  const { user, requests } = await connectProvider(backend, { respond });
  const response = await user.post('/ai/explain', { text: 'Text' });
  expectError(response, 502, 'upstreamFailed');
  expect(response.json().message).toBe('AI unavailable, try later');
  expect(requests).toHaveLength(1);
});

it.each(['voice', 'photo'])("does not pass on the provider's 401 for %s", async (tool) => {
  const { user } = await connectProvider(backend, { respond: (reply) => sendJson(reply, 401, {}) });
  expectError(await user.post(`/ai/${tool}`, createToolPayload(tool)), 502, 'upstreamFailed');
});

it.each([
  [{ 'retry-after-ms': '5' }, 1, 200],
  [{ 'retry-after': '0' }, 1, 200],
  [{ 'retry-after': '0' }, 2, 502],
])(
  'retries once after a 429 with %o, given %i of them',
  async (headers, failureCount, statusCode) => {
    const { user, requests } = await connectProvider(backend, {
      respond: (reply, requestCount) =>
        requestCount > failureCount ? sendCompletion(reply) : sendJson(reply, 429, {}, headers),
    });
    expect((await user.post('/ai/explain', { text: 'Text' })).statusCode).toBe(statusCode);
    expect(requests).toHaveLength(2);
  },
);

it.each([
  ['headers', () => {}],
  [
    'end of the body',
    (reply) => reply.writeHead(200, { 'content-type': 'application/json' }).write('{'),
  ],
])('answers 504 when the provider hangs before the %s', async (_, respond) => {
  const { user } = await connectProvider(backend, { respond, overrides: { aiTimeoutMs: 1_000 } });
  // fetch holds abort signals weakly, so the timeout must also survive garbage collection.
  setFlagsFromString('--expose-gc');
  const collectionTimer = setInterval(runInNewContext('gc'), 100);
  onTestFinished(() => clearInterval(collectionTimer));
  expectError(await user.post('/ai/explain', { text: 'Text' }), 504, 'upstreamTimeout');
});
