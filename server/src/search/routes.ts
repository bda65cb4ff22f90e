import rateLimit from '@fastify/rate-limit';

import { liveResultListSchema, liveSearchQuerySchema } from '@arzi/core/api/search';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { requireSetting } from '../http/requireSetting';
import type { RouteScope } from '../http/routeRegistrar';
import { MINUTE_MS } from '../time';
import { searchWiki } from './wikiClient';

export async function registerSearchRoutes(
  scope: RouteScope,
  { config, wikiTimeoutMs }: Dependencies,
): Promise<void> {
  // Counted in memory: it only bounds the load on the wiki, and search must not need the database.
  await scope.register(rateLimit, {
    max: config.SEARCH_IP_MINUTE_LIMIT,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { max, ttl }) =>
      new ApiError('rateLimited', `Limit of ${max} searches per minute reached`, {
        retryAfterMs: ttl,
      }),
  });

  scope.get(
    '/search',
    {
      schema: {
        summary: "Search the publisher's wiki",
        querystring: liveSearchQuerySchema,
        response: { 200: liveResultListSchema },
      },
    },
    (request) =>
      searchWiki(requireSetting(config, 'WIKI_BASE_URL'), request.query.q, wikiTimeoutMs),
  );
}
