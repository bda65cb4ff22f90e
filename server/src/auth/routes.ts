import {
  requestCodeRequestSchema,
  sessionSchema,
  unparsedVerifyRequestSchema,
} from '@arzi/core/api/auth';

import type { Dependencies } from '../dependencies';
import { NO_CONTENT_RESPONSE, type RouteScope } from '../http/routeRegistrar';
import { sendEmailCode, verifyEmailCode } from './emailCodes';
import { createSession } from './sessionRepository';

export function registerSignInRoutes(scope: RouteScope, dependencies: Dependencies): void {
  scope.post(
    '/auth/request-code',
    {
      schema: {
        summary: 'Mail a sign-in code',
        body: requestCodeRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await sendEmailCode(dependencies, request, request.body.email, 'signIn');
      return reply.code(204).send();
    },
  );

  scope.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a code for a token',
        body: unparsedVerifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      await verifyEmailCode(dependencies, request, request.body, 'signIn');
      const { database, getCurrentTime } = dependencies;
      return createSession(database, request.body.email, getCurrentTime());
    },
  );
}
