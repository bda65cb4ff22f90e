import { expect, it } from 'vitest';

import { runWithConnection } from '../src/database/connection';
import { EMAIL, setUpBackend } from './support/backend';
import { createAttempt } from './support/content';
import { startProxy, waitUntil } from './support/network';
import { expectError } from './support/responses';

const backend = setUpBackend();

async function connectThroughProxy(variableName) {
  const proxy = await startProxy(backend.services.environment[variableName]);
  const api = await backend.createApi({ [variableName]: proxy.url });
  return { proxy, api, user: await api.signIn() };
}

it('serves packs and search without the database, and recovers with it', async () => {
  const { proxy, api, user } = await connectThroughProxy('DATABASE_URL');
  proxy.setOffline(true);
  for (const url of ['/health', '/progress', '/certificates/0000-0000-0000']) {
    expectError(await user.get(url), 503, 'unavailable');
  }
  expectError(await api.post('/auth/request-code', { email: EMAIL }), 503, 'unavailable');
  const page = await api.get('/certificates/0000-0000-0000', { accept: 'text/html' });
  expect(page.body).toContain('Could not check the certificate');
  for (const url of ['/packs', '/packs/decisions', '/search?q=appeal', '/info']) {
    expect((await user.get(url)).statusCode).toBe(200);
  }

  proxy.setOffline(false);
  expect((await api.get('/health')).json()).toEqual({ status: 'ok' });
  expect((await user.get('/progress')).statusCode).toBe(200);
});

it('completes a write on retry after the connection dropped in the middle of it', async () => {
  const { proxy, user } = await connectThroughProxy('DATABASE_URL');
  const update = { completedLessonIds: ['lesson-0'], attempt: createAttempt('a', 8) };

  await runWithConnection(backend.services.environment.DATABASE_URL, async (client) => {
    await client.query('BEGIN; LOCK TABLE completed_lessons');
    const response = user.put('/progress/basics', update).then((result) => result);
    const waitingLocks =
      "SELECT FROM pg_locks WHERE relation = 'completed_lessons'::regclass AND NOT granted";
    await waitUntil(async () => (await client.query(waitingLocks)).rowCount);
    proxy.setOffline(true);
    expectError(await response, 503, 'unavailable');
  });

  proxy.setOffline(false);
  expect((await user.put('/progress/basics', update)).json()).toMatchObject({
    completedLessonIds: ['lesson-0'],
    latestAttempt: { score: 80 },
  });
  expect(await backend.runQuery('SELECT id FROM attempts')).toEqual([{ id: 'a' }]);
});

it('answers 503 without SMTP, uses up no limit, and recovers', async () => {
  const { proxy, api, user } = await connectThroughProxy('SMTP_URL');
  proxy.setOffline(true);
  for (let count = 0; count < 6; count += 1) {
    expectError(await api.post('/auth/request-code', { email: EMAIL }), 503, 'unavailable');
  }
  expectError(await user.post('/ai/report', { tool: 'check', output: 'Text' }), 503, 'unavailable');
  expect((await user.get('/progress')).statusCode).toBe(200);

  proxy.setOffline(false);
  expect((await api.signIn()).userId).toBe(user.userId);
});
