import { and, eq, gt, gte, isNotNull, isNull, lt, sql } from 'drizzle-orm';

import { MAX_WRONG_CODE_COUNT, SIGN_IN_CODE_LIFETIME_MINUTES } from '@arzi/core/api/auth';

import type { Database } from '../database/connection';
import { emailCodes } from '../database/schema';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time';

/** How long an address's failure count lasts after its latest wrong code. */
const FAILURE_LIFETIME_MS = HOUR_MS;

interface HashedCode {
  emailHash: string;
  codeHash: string;
}

/** Replaces the address's code and keeps its failure count. */
export async function saveCode(database: Database, code: HashedCode, now: Date): Promise<void> {
  const expiresAt = addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS);
  await database
    .insert(emailCodes)
    .values({ ...code, expiresAt, failuresExpireAt: now })
    .onConflictDoUpdate({
      target: emailCodes.emailHash,
      set: { codeHash: code.codeHash, expiresAt },
    });
}

/**
 * Consumes the code or counts a failure, in one statement, so that concurrent requests share one
 * use and one failure count. The comparison needs no constant time: without `AUTH_SECRET`, a caller
 * can neither choose nor predict the compared digest.
 */
export async function consumeCode(
  database: Database,
  { emailHash, codeHash }: HashedCode,
  now: Date,
): Promise<boolean> {
  const isMatch = eq(emailCodes.codeHash, codeHash);
  const hasRecentFailure = gt(emailCodes.failuresExpireAt, now);
  const failureCount = sql`CASE WHEN ${hasRecentFailure} THEN ${emailCodes.failureCount} ELSE 0 END`;
  const [row] = await database
    .update(emailCodes)
    .set({
      codeHash: sql`NULLIF(${emailCodes.codeHash}, ${codeHash})`,
      failureCount: sql`CASE WHEN ${isMatch} THEN 0 ELSE ${failureCount} + 1 END`,
      failuresExpireAt: addMilliseconds(now, FAILURE_LIFETIME_MS),
    })
    .where(
      and(
        eq(emailCodes.emailHash, emailHash),
        isNotNull(emailCodes.codeHash),
        gt(emailCodes.expiresAt, now),
        lt(failureCount, MAX_WRONG_CODE_COUNT),
      ),
    )
    .returning({ isConsumed: isNull(emailCodes.codeHash) });
  return row?.isConsumed === true;
}

export async function findLockoutEnd(
  database: Database,
  emailHash: string,
  now: Date,
): Promise<Date | undefined> {
  const [row] = await database
    .select({ endsAt: emailCodes.failuresExpireAt })
    .from(emailCodes)
    .where(
      and(
        eq(emailCodes.emailHash, emailHash),
        gte(emailCodes.failureCount, MAX_WRONG_CODE_COUNT),
        gt(emailCodes.failuresExpireAt, now),
      ),
    );
  return row?.endsAt;
}
