import { clearInterval, setInterval } from 'node:timers';

import { and, lte } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { HOUR_MS } from '../time';
import type { Database } from './connection';
import { emailCodes, limitCounters, sessions } from './schema';

/** Only reclaims space: every query checks expiry itself. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
  await database.delete(limitCounters).where(lte(limitCounters.expiresAt, now));
  await database
    .delete(emailCodes)
    .where(and(lte(emailCodes.expiresAt, now), lte(emailCodes.failuresExpireAt, now)));
}

export function registerDatabaseLifecycle(
  server: FastifyInstance,
  { database, getCurrentTime }: Dependencies,
): void {
  // Without a listener, the loss of an idle connection would end the process.
  database.$client.on('error', (err) => server.log.warn({ err }, 'Database connection lost'));

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, getCurrentTime()).catch((err: unknown) =>
      server.log.warn({ err }, 'Deleting expired rows failed'),
    );
  }, HOUR_MS).unref();

  server.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await database.$client.end();
  });
}
