import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';

/** A Fastify scope whose request and response types follow from each route's zod schemas. */
export type RouteScope = Parameters<FastifyPluginAsyncZod>[0];

export type RouteRegistrar = (
  scope: RouteScope,
  dependencies: Dependencies,
) => void | Promise<void>;

export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('Done') };
