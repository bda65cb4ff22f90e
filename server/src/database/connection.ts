import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const DATABASE_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

export function createDatabase(databaseUrl: string, poolSize: number): Database {
  const client = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  return drizzle({ client, casing: 'snake_case' });
}

/** Runs `runQueries` on a connection of its own, without a query timeout. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

/** The row of a statement that always returns one, such as an upsert. */
export function getSingleRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('Statement returned no row');
  return row;
}
