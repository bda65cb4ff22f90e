import accepts from '@fastify/accepts';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { registerDeletionPageRoutes } from './account/deletionPageRoutes';
import { registerAccountRoutes } from './account/routes';
import { registerAccountStatusRoutes } from './account/statusRoutes';
import { registerReportRoutes } from './ai/reportRoutes';
import { registerAiRoutes } from './ai/routes';
import { requireSession } from './auth/requireSession';
import { registerSignInRoutes } from './auth/routes';
import { registerCertificateRoutes } from './certificates/routes';
import { registerVerificationRoutes } from './certificates/verificationRoutes';
import { registerDatabaseLifecycle } from './database/lifecycle';
import type { Dependencies } from './dependencies';
import { ApiError } from './http/apiError';
import { drainConnectionsOnClose } from './http/drainConnections';
import { handleError } from './http/errorHandler';
import { createLoggingOptions } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { CONTENT_SECURITY_POLICY } from './http/page';
import type { RouteRegistrar } from './http/routeRegistrar';
import { registerPackRoutes } from './packs/routes';
import { registerProgressRoutes } from './progress/routes';
import { registerSearchRoutes } from './search/routes';
import { registerStatusRoutes } from './status/routes';

/** Fits the longest AI report with every character written as a JSON escape. */
const MAX_JSON_BODY_BYTES = 256 * 1024;
/** For receiving a whole request. A 2 MB recording takes this long at 90 kbit/s. */
const REQUEST_TIMEOUT_MS = 180_000;

const PUBLIC_ROUTES: RouteRegistrar[] = [
  registerStatusRoutes,
  registerSignInRoutes,
  registerAccountStatusRoutes,
  registerDeletionPageRoutes,
  registerVerificationRoutes,
  registerSearchRoutes,
  registerPackRoutes,
];

const SIGNED_IN_ROUTES: RouteRegistrar[] = [
  registerAccountRoutes,
  registerProgressRoutes,
  registerCertificateRoutes,
  registerAiRoutes,
  registerReportRoutes,
];

/** Assembles the application. It opens no port and runs no migration. */
export async function buildServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const { config } = dependencies;
  const server = Fastify({
    ...createLoggingOptions(dependencies),
    trustProxy: config.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'Unknown route');
  });
  registerDatabaseLifecycle(server, dependencies);
  drainConnectionsOnClose(server);

  await server.register(accepts);
  // Helmet rebuilds its headers for each request, so only pages call it. JSON needs just nosniff.
  await server.register(helmet, { global: false, contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('X-Content-Type-Options', 'nosniff');
    done();
  });
  if (config.CORS_ORIGINS) {
    await server.register(cors, {
      origin: config.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['Retry-After', 'ETag'],
    });
  }
  await registerOpenApi(server);

  // Each feature has a scope of its own, so its plugins cost the other routes nothing.
  for (const registerRoutes of [...PUBLIC_ROUTES, ...SIGNED_IN_ROUTES]) {
    await server.register(async (scope) => {
      if (!PUBLIC_ROUTES.includes(registerRoutes)) requireSession(scope, dependencies);
      await registerRoutes(scope.withTypeProvider(), dependencies);
    });
  }
  return server;
}
