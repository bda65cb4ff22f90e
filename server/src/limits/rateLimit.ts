import { and, eq, lt, lte, or, sql } from 'drizzle-orm';

import { hashWithSecret } from '../auth/hashing';
import { limitCounters } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { addMilliseconds } from '../time';

/** At most `maxCount` uses in a window that starts with the first use. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  errorCode?: 'quotaExceeded';
}

type RefundUse = () => Promise<unknown>;

/** Counts one use by `subject` in one atomic statement, or throws a 429. */
export async function consumeLimit(
  { database, config, getCurrentTime }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<RefundUse> {
  const { count, expiresAt } = limitCounters;
  const now = getCurrentTime();
  const keyHash = hashWithSecret(config.AUTH_SECRET, limit.name, subject);
  const matchesKey = eq(limitCounters.keyHash, keyHash);
  const isExpired = lte(expiresAt, now);

  const [counter] = await database
    .insert(limitCounters)
    .values({ keyHash, count: 1, expiresAt: addMilliseconds(now, limit.windowMs) })
    .onConflictDoUpdate({
      target: limitCounters.keyHash,
      set: {
        count: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${count} + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${expiresAt} END`,
      },
      setWhere: or(isExpired, lt(count, limit.maxCount)),
    })
    .returning({ expiresAt });

  if (!counter) {
    const [fullCounter] = await database
      .select({ expiresAt })
      .from(limitCounters)
      .where(matchesKey);
    throw new ApiError(
      limit.errorCode ?? 'rateLimited',
      `Limit of ${limit.maxCount} ${limit.name} reached`,
      { retryAfterMs: fullCounter && fullCounter.expiresAt.getTime() - now.getTime() },
    );
  }
  return () =>
    database
      .update(limitCounters)
      .set({ count: sql`${count} - 1` })
      .where(and(matchesKey, eq(expiresAt, counter.expiresAt)));
}

/** Like `consumeLimit`, but a failed `runOperation` does not count. */
export async function runWithinLimit<Result>(
  dependencies: Dependencies,
  limit: RateLimit,
  subject: string,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  const refundUse = await consumeLimit(dependencies, limit, subject);
  try {
    return await runOperation();
  } catch (error) {
    await refundUse();
    throw error;
  }
}
