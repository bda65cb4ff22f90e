import { randomBytes } from 'node:crypto';

import { escapeIdentifier } from 'pg';

import { runWithConnection } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrate';
import { DATABASE_URL } from '../config';

const UNKNOWN_DATABASE = '3D000';
/** duplicate_database, and the unique_violation that concurrent CREATE DATABASE statements give. */
const EXISTING_DATABASE_STATES = ['42P04', '23505'];

export interface TemporaryDatabase {
  url: string;
  dropDatabase: () => Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(statement),
  );
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name}`).catch(
    (error: NodeJS.ErrnoException) => {
      if (!EXISTING_DATABASE_STATES.includes(error.code ?? '')) throw error;
    },
  );
}

export function describeDatabaseError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return `PostgreSQL is not usable at DATABASE_URL (${message || code}).`;
}

/** Migrates the database at `databaseUrl`, creating it first if it does not exist. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl).catch(async (error: NodeJS.ErrnoException) => {
    if (error.code !== UNKNOWN_DATABASE) throw error;
    await createDatabaseIfMissing(databaseUrl);
    await migrateDatabase(databaseUrl);
  });
}

/** An empty, uniquely named database on the server of `DATABASE_URL`, for a test or benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `arzi_temporary_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(DATABASE_URL, name);
  await createDatabaseIfMissing(url).catch((error: unknown) => {
    throw new Error(describeDatabaseError(error));
  });
  return {
    url,
    dropDatabase: () => runMaintenanceStatement(url, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
