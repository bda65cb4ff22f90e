import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { UPLOAD_FIELD_NAME } from '@arzi/core/api/ai';
import { apiErrorSchema } from '@arzi/core/api/errors';

import packageManifest from '../../package.json';

/** Uploads are streamed past the validator, so their body is described for the document only. */
const uploadBodySchema = z.object({ [UPLOAD_FIELD_NAME]: z.file() });

/** Serves the document of the routes that are registered after this call. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Arzi API',
        version: packageManifest.version,
        description: 'Accept-Language selects the language of mail, articles and AI output.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...schema,
          ...(schema.consumes?.includes('multipart/form-data') && { body: uploadBodySchema }),
          response: { ...(schema.response as object), default: apiErrorSchema },
        },
      }),
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
