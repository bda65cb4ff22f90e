import rateLimit from '@fastify/rate-limit';

import { ApiError } from '../http/apiError';
import type { RouteScope } from '../http/routeRegistrar';
import { MINUTE_MS } from '../time';
import type { RateLimit } from './rateLimit';

/** Limits the routes of `scope` per IP address. Each instance counts in memory, without a query. */
export async function registerIpMinuteLimit(
  scope: RouteScope,
  { name, maxCount }: Pick<RateLimit, 'name' | 'maxCount'>,
): Promise<void> {
  await scope.register(rateLimit, {
    max: maxCount,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError('rateLimited', `Limit of ${maxCount} ${name} per minute reached`, {
        retryAfterMs: ttl,
      }),
  });
}
