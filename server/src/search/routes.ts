import { liveResultListSchema, liveSearchQuerySchema } from '@arzi/core/api/search';

import type { Dependencies } from '../dependencies';
import { requireSetting } from '../http/requireSetting';
import type { RouteScope } from '../http/routeRegistrar';
import { searchWiki } from './wikiClient';

export function registerSearchRoutes(
  scope: RouteScope,
  { config, wikiTimeoutMs }: Dependencies,
): void {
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
