import { z } from 'zod';

import { accountStatusSchema } from '@arzi/core/api/auth';

import type { Dependencies } from '../dependencies';
import type { RouteScope } from '../http/routeRegistrar';
import { registerIpMinuteLimit } from '../limits/ipMinuteLimit';
import { hasAccount } from './repository';

const STATUS_CHECK_LIMIT = { name: 'account checks', maxCount: 600 };

/** Public, because a deleted account has no token. Only its owner knows the random `userId`. */
export async function registerAccountStatusRoutes(
  scope: RouteScope,
  { database }: Dependencies,
): Promise<void> {
  await registerIpMinuteLimit(scope, STATUS_CHECK_LIMIT);

  scope.get(
    '/accounts/:userId',
    {
      schema: {
        summary: 'Check whether an account exists, after an interrupted deletion',
        params: z.object({ userId: z.guid() }),
        response: { 200: accountStatusSchema },
      },
    },
    async (request, reply) => {
      const exists = await hasAccount(database, request.params.userId);
      return reply.header('Cache-Control', 'no-store').send({ exists });
    },
  );
}
