import { expect, it } from 'vitest';

import { connectProvider } from './support/ai';
import { EMAIL, setUpBackend } from './support/backend';
import { content, createAttempt } from './support/content';
import { createToolPayload } from './support/files';
import { sendCompletion, sendJson, startProxy } from './support/network';
import { expectError } from './support/responses';

const backend = setUpBackend();

it('keeps personal data out of the log, and AI text out of the database', async () => {
  const proxy = await startProxy(backend.services.environment.DATABASE_URL);
  const { api, user } = await connectProvider(backend, {
    variables: { DATABASE_URL: proxy.url },
    respond: (reply, requestCount) =>
      requestCount === 1
        ? sendCompletion(reply, 'private-output')
        : sendJson(reply, 400, { error: { message: 'Cannot read\n    at private-input' } }),
  });
  const { code } = backend.getLatestMail();

  await api.get('/search?q=private-query');
  await api.get('/private-path?q=private-query');
  await api.get('/private-path/%zz');
  await api.post('/auth/verify', '{"email": private-json', { 'content-type': 'application/json' });
  for (const tool of ['draft', 'explain', 'photo']) {
    await user.post(`/ai/${tool}`, createToolPayload(tool, 'private-input'));
  }
  await user.post('/ai/report', { tool: 'draft', output: 'private-output' });
  expect(await backend.dumpDatabase()).not.toContain('private-');

  await user.put('/progress/basics', { attempt: createAttempt('a', 8) });
  await backend.runQuery("ALTER TABLE certificates ADD CHECK (holder_name = '')");
  const failure = await user.post('/certificates', {
    courseId: 'basics',
    holderName: 'private-name',
  });
  expect(failure.json()).toEqual({ code: 'internalError', message: 'Internal server error' });
  proxy.setOffline(true);
  await api.get('/certificates/ABCD-EFGH-JKMN');

  const entries = api.logLines.map((line) => ({
    ...JSON.parse(line),
    time: 0,
    pid: 0,
    hostname: '',
  }));
  expect(entries).toContainEqual(expect.objectContaining({ route: '/search', statusCode: 200 }));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: '/certificates/:verifyCode', statusCode: 503 }),
  );
  const log = JSON.stringify(entries);
  expect(log).toMatch(/"upstreamStatus":400.*"code":"23514"/);
  for (const secret of [
    'private-',
    EMAIL,
    code,
    user.token,
    user.userId,
    'ABCD-EFGH',
    '127.0.0.1',
  ]) {
    expect(log).not.toContain(secret);
  }
});

it('logs where an unexpected error arose, without its message', async () => {
  function searchArticles(text) {
    throw new TypeError(`Cannot search for ${text}`);
  }
  const api = await backend.createApi({}, { content: { ...content, searchArticles } });
  const user = await api.signIn();
  expectError(await user.post('/ai/explain', { text: 'private-input' }), 500, 'internalError');
  expect(api.logLines.join('')).toMatch(/"type":"TypeError".*searchArticles/);
  expect(api.logLines.join('')).not.toContain('private-input');
});
