import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, it } from 'vitest';

import journal from '../migrations/meta/_journal.json';
import { runWithConnection } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import * as schema from '../src/database/schema';
import { createEmptyDatabase, setUpBackend } from './support/backend';
import { readFixture } from './support/files';
import { expectError, sendConcurrently } from './support/responses';

const backend = setUpBackend();

it('opens a format 1 database with its accounts, progress, certificates and limits', async () => {
  const { url } = await createEmptyDatabase();
  const expected = JSON.parse(readFixture('database/format-1.json'));
  await runWithConnection(url, (client) =>
    client.query(readFixture('database/format-1.sql').toString()),
  );
  await migrateDatabase(url);
  const api = await backend.createApi({
    DATABASE_URL: url,
    AUTH_SECRET: expected.authSecret,
    AI_DAILY_QUOTA: '1',
  });
  const headers = { authorization: `Bearer ${expected.token}` };

  expect((await api.get('/progress', headers)).json()).toEqual(expected.progress);
  expect((await api.get(`/certificates/${expected.certificate.verifyCode}`)).json()).toMatchObject(
    expected.certificate,
  );
  expectError(await api.post('/ai/explain', { text: 'Text' }, headers), 429, 'quotaExceeded');
  expect((await api.post('/auth/verify', expected.pendingSignIn)).statusCode).toBe(200);
  expect((await api.signIn()).userId).toBe(expected.userId);
});

it('applies each migration once when instances migrate concurrently', async () => {
  const { url } = await createEmptyDatabase();
  await sendConcurrently(4, () => migrateDatabase(url));
  const { rowCount } = await runWithConnection(url, (client) =>
    client.query('SELECT FROM drizzle.__drizzle_migrations'),
  );
  expect(rowCount).toBe(journal.entries.length);
});

it('has a migration for every change to the schema', async () => {
  const prefix = journal.entries.at(-1).tag.slice(0, 4);
  const { default: snapshot } = await import(`../migrations/meta/${prefix}_snapshot.json`);
  const currentSnapshot = generateDrizzleJson(schema, snapshot.id, undefined, 'snake_case');
  expect(await generateMigration(snapshot, currentSnapshot)).toEqual([]);
});
