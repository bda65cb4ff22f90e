import { z } from 'zod';

import { AI_TEXT_TOOLS } from '@arzi/core/api/ai';
import { serverInfoSchema } from '@arzi/core/api/info';

import { users } from '../database/schema';
import type { Dependencies } from '../dependencies';
import type { RouteScope } from '../http/routeRegistrar';

export function registerStatusRoutes(scope: RouteScope, { config, database }: Dependencies): void {
  scope.get(
    '/health',
    {
      schema: {
        summary: 'Readiness: 503 while the database is unavailable',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.select({ id: users.id }).from(users).limit(1);
      return { status: 'ok' as const };
    },
  );

  const aiProviderName = config.AI_BASE_URL
    ? (config.AI_PROVIDER_NAME ?? new URL(config.AI_BASE_URL).hostname)
    : null;
  const aiTools = [
    ...(config.AI_TEXT_MODEL ? AI_TEXT_TOOLS : []),
    ...(config.AI_TRANSCRIPTION_MODEL ? ['voice'] : []),
    ...(config.AI_VISION_MODEL ? ['photo'] : []),
  ];
  scope.get(
    '/info',
    {
      schema: {
        summary: "The AI provider's name and the configured tools",
        response: { 200: serverInfoSchema },
      },
    },
    () => ({ aiProviderName, aiTools }),
  );
}
