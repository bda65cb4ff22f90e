import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { type ActiveSession, findSession } from './sessionRepository';

const SESSION_DECORATOR = 'session';

/** Protects every route of `scope`. The token is checked before the body is read. */
export function requireSession(
  scope: FastifyInstance,
  { database, getCurrentTime }: Dependencies,
): void {
  scope.decorateRequest(SESSION_DECORATOR, null);
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  scope.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSession(database, token, getCurrentTime()));
    if (!session) throw new ApiError('unauthenticated', 'Missing, unknown or expired Bearer token');
    request.setDecorator(SESSION_DECORATOR, session);
    reply.header('Cache-Control', 'no-store');
  });
}

/** Throws outside a scope that `requireSession` protects. */
export function getSession(request: FastifyRequest): ActiveSession {
  return request.getDecorator<ActiveSession>(SESSION_DECORATOR);
}
