import { once } from 'node:events';
import { connect } from 'node:net';

import { describe, expect, it } from 'vitest';

import { createEmptyDatabase, EMAIL, setUpBackend } from './support/backend';
import { sendCompletion, startProxy, startUpstream, waitUntil } from './support/network';
import { postJson, startEntryPoint } from './support/processes';

const backend = setUpBackend();

async function createUnreachableDatabaseUrl() {
  const proxy = await startProxy(backend.services.environment.DATABASE_URL);
  proxy.setOffline(true);
  return proxy.url;
}

async function signIn(requestUrl, verifyUrl = requestUrl) {
  await postJson(`${requestUrl}/auth/request-code`, { email: EMAIL });
  const { code } = backend.getLatestMail();
  const response = await postJson(`${verifyUrl}/auth/verify`, { email: EMAIL, code });
  return { authorization: `Bearer ${(await response.json()).token}` };
}

describe('production entry point', { timeout: 120_000 }, () => {
  const startMain = (variables) =>
    startEntryPoint('server/src/main.ts', {
      ...backend.services.environment,
      PORT: '0',
      ...variables,
    });
  const waitForUrl = async (instance) => (await instance.waitForOutput(/listening at ([^"]+)/))[1];

  it('acts as one server when two instances start together on an empty database', async () => {
    const variables = { DATABASE_URL: (await createEmptyDatabase()).url };
    const [firstUrl, secondUrl] = await Promise.all(
      [startMain(variables), startMain(variables)].map(waitForUrl),
    );

    const headers = await signIn(firstUrl, secondUrl);
    const answer = await postJson(`${firstUrl}/ai/explain`, { text: 'first appeal' }, headers);
    expect((await answer.json()).articleIds).toContain('first-appeal');

    await postJson(`${secondUrl}/auth/signout`, {}, headers);
    expect((await fetch(`${firstUrl}/progress`, { headers })).status).toBe(401);
  });

  it('finishes a running request after SIGTERM, then exits with 0', async () => {
    const provider = await startUpstream();
    const instance = startMain({ AI_BASE_URL: provider.url });
    const url = await waitForUrl(instance);
    const unusedSocketClosure = once(connect(new URL(url).port, '127.0.0.1'), 'close');
    const response = postJson(`${url}/ai/explain`, { text: 'Text' }, await signIn(url));
    await waitUntil(() => provider.requests[0]);

    instance.sendSignal('SIGTERM');
    await instance.waitForOutput(/Shutting down/);
    sendCompletion(provider.requests[0].response, 'Late answer');

    expect((await (await response).json()).text).toBe('Late answer');
    await unusedSocketClosure;
    expect(await instance.exitCode).toBe(0);
  });

  it.each([
    ['AUTH_SECRET', () => ''],
    ['DATABASE_URL', createUnreachableDatabaseUrl],
    ['PORT', async () => new URL((await startUpstream()).url).port],
  ])('exits with 1 and one line that names an unusable %s', async (name, createValue) => {
    const instance = startMain({ [name]: await createValue() });
    expect(await instance.exitCode).toBe(1);
    expect(instance.output.trim().split('\n')).toEqual([expect.stringContaining(name)]);
  });
});

describe('development entry point', { timeout: 120_000 }, () => {
  async function startDevelopmentServer(DATABASE_URL) {
    const instance = startEntryPoint('dev/server.mts', { DATABASE_URL, PORT: '0' });
    const [, apiUrl, inboxUrl] = await instance.waitForOutput(/API: (\S+)\nInbox.*: (\S+)\n/);
    return { instance, apiUrl, inboxUrl };
  }

  it('creates its database, shows the mailed code and stops on SIGINT', async () => {
    const database = await createEmptyDatabase();
    await database.dropDatabase();
    const { instance, apiUrl, inboxUrl } = await startDevelopmentServer(database.url);

    await postJson(`${apiUrl}/auth/request-code`, { email: EMAIL });
    const [{ code }] = await (await fetch(`${inboxUrl}/messages?to=${EMAIL}`)).json();
    expect(await (await fetch(inboxUrl)).text()).toContain(`<code>${code}</code>`);
    await instance.waitForOutput(new RegExp(code));
    expect((await postJson(`${apiUrl}/auth/verify`, { email: EMAIL, code })).status).toBe(200);

    instance.sendSignal('SIGINT');
    expect(await instance.exitCode).toBe(0);
  });

  it('names DATABASE_URL in one line and serves packs and search without PostgreSQL', async () => {
    const { instance, apiUrl } = await startDevelopmentServer(await createUnreachableDatabaseUrl());
    for (const path of ['/packs', '/search?q=appeal']) {
      expect((await (await fetch(`${apiUrl}${path}`)).json()).length).toBeGreaterThan(0);
    }
    expect(instance.output.match(/^.*DATABASE_URL.*$/gm)).toHaveLength(1);
    expect((await postJson(`${apiUrl}/auth/request-code`, { email: EMAIL })).status).toBe(503);
  });
});
