import { randomBytes } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';

import type { Session } from '@arzi/core/api/auth';

import { type Database, getSingleRow } from '../database/connection';
import { sessions, users } from '../database/schema';
import { addMilliseconds, DAY_MS } from '../time';
import { hashToken } from './hashing';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface ActiveSession extends Session {
  email: string;
}

/** Creates the account too, on an address's first sign-in. */
export async function createSession(
  database: Database,
  email: string,
  now: Date,
): Promise<Session> {
  const { userId } = getSingleRow(
    await database
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ userId: users.id }),
  );
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await database.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return { token, userId };
}

export async function findSession(
  database: Database,
  token: string,
  now: Date,
): Promise<ActiveSession | undefined> {
  const [account] = await database
    .select({ userId: users.id, email: users.email })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, now)));
  return account && { ...account, token };
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
