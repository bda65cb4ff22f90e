import { getSession } from '../auth/requireSession';
import { deleteSession } from '../auth/sessionRepository';
import type { Dependencies } from '../dependencies';
import { NO_CONTENT_RESPONSE, type RouteScope } from '../http/routeRegistrar';
import { deleteAccount } from './repository';

export function registerAccountRoutes(scope: RouteScope, { database }: Dependencies): void {
  // These routes take no body, but HTTP clients label an empty one with various content types.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  scope.post(
    '/auth/signout',
    { schema: { summary: 'Revoke the token', response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteSession(database, getSession(request).token);
      return reply.code(204).send();
    },
  );

  scope.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account with its tokens, progress and certificates',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteAccount(database, getSession(request).email);
      return reply.code(204).send();
    },
  );
}
