import { beforeAll, beforeEach, expect, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/backend/databases';
import { startTemporaryServices } from '../../../dev/backend/temporaryServices';
import { buildServer } from '../../src/buildServer';
import { parseConfig } from '../../src/config';
import { runWithConnection } from '../../src/database/connection';
import { createDependencies } from '../../src/dependencies';
import { content } from './content';

export const START_TIME = '2026-03-01T20:00:00.000Z';
export const EMAIL = 'asha@example.org';

function createClient(server, defaultHeaders = {}) {
  const sendRequest = (method, url, payload, headers) =>
    server.inject({ method, url, payload, headers: { ...defaultHeaders, ...headers } });
  return {
    headers: defaultHeaders,
    get: (url, headers) => sendRequest('GET', url, undefined, headers),
    post: (url, payload, headers) => sendRequest('POST', url, payload, headers),
    put: (url, payload) => sendRequest('PUT', url, payload),
    delete: (url) => sendRequest('DELETE', url),
  };
}

/** Gives a test file a database and stand-ins of its own. Each test starts with empty tables. */
export function setUpBackend() {
  let currentTimeMs;

  const backend = {
    services: undefined,

    advanceClock(durationMs) {
      currentTimeMs += durationMs;
    },

    getLatestMail: (to = EMAIL) => backend.services.inbox.listMessages(to)[0],

    runQuery: (text) =>
      runWithConnection(
        backend.services.environment.DATABASE_URL,
        async (client) => (await client.query(text)).rows,
      ),

    /** Every row of every table, as text. */
    async dumpDatabase() {
      const [{ dump }] = await backend.runQuery(
        "SELECT schema_to_xml('public', true, true, '') dump",
      );
      return dump;
    },

    /** Builds an instance that closes with the test. `variables` override the environment. */
    async createApi(variables = {}, overrides = {}) {
      const logLines = [];
      // A small pool keeps parallel test files within PostgreSQL's default of 100 connections.
      const config = parseConfig({
        ...backend.services.environment,
        DATABASE_POOL_SIZE: '3',
        ...variables,
      });
      const dependencies = {
        ...createDependencies(config, content),
        getCurrentTime: () => new Date(currentTimeMs),
        logStream: { write: (line) => logLines.push(line) },
        ...overrides,
      };
      const server = await buildServer(dependencies);
      onTestFinished(() => server.close());
      const client = createClient(server);

      async function requestCode(email = EMAIL) {
        expect((await client.post('/auth/request-code', { email })).statusCode).toBe(204);
        return backend.getLatestMail(email).code;
      }

      async function signIn(email = EMAIL) {
        const response = await client.post('/auth/verify', {
          email,
          code: await requestCode(email),
        });
        expect(response.statusCode).toBe(200);
        const session = response.json();
        return {
          ...session,
          ...createClient(server, { authorization: `Bearer ${session.token}` }),
        };
      }

      const startListening = () => server.listen({ host: '127.0.0.1', port: 0 });
      return { ...client, server, dependencies, logLines, requestCode, signIn, startListening };
    },

    /** A signed-in client of a new instance. */
    createUser: async (variables) => (await backend.createApi(variables)).signIn(),
  };

  beforeAll(async () => {
    backend.services = await startTemporaryServices();
    return backend.services.close;
  });
  beforeEach(async () => {
    currentTimeMs = Date.parse(START_TIME);
    await backend.runQuery(
      'DELETE FROM users; DELETE FROM email_codes; DELETE FROM limit_counters',
    );
  });
  return backend;
}

export async function listOperations(api) {
  const { paths } = (await api.get('/openapi.json')).json();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      method: method.toUpperCase(),
      path,
      security,
    })),
  );
}

export async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.dropDatabase);
  return database;
}
