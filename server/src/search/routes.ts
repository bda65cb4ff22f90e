import { liveResultListSchema, liveSearchQuerySchema } from '@arzi/core/api/search';

import type { Dependencies } from '../dependencies';
import { requireSetting } from '../http/requireSetting';
import type { RouteScope } from '../http/routeRegistrar';
import { registerIpMinuteLimit } from '../limits/ipMinuteLimit';
import { searchWiki } from './wikiClient';

export async function registerSearchRoutes(
  scope: RouteScope,
  { config, wikiTimeoutMs }: Dependencies,
): Promise<void> {
  // Counted in memory: it only bounds the load on the wiki, and search must not need the database.
  await registerIpMinuteLimit(scope, { name: 'searches', maxCount: config.SEARCH_IP_MINUTE_LIMIT });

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
