import compress from '@fastify/compress';
import etag from '@fastify/etag';
import type { FastifyReply } from 'fastify';

import { packArticleParametersSchema, packParametersSchema } from '@arzi/core/api/packs';
import { articleSchema } from '@arzi/core/guide/articleSchema';
import { packFileSchema, packManifestSchema } from '@arzi/core/guide/pack';

import { type Pack, requirePack } from '../content/content';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { getRequestLanguage } from '../http/language';
import type { RouteScope } from '../http/routeRegistrar';

/** Sends the built bytes: serialising the pack again could change its checksum. */
function sendPackFile(reply: FastifyReply, { manifestEntry, fileBytes }: Pack): void {
  reply
    .type('application/json; charset=utf-8')
    .header('ETag', `W/"${manifestEntry.sha256}"`)
    .send(fileBytes);
}

export async function registerPackRoutes(
  scope: RouteScope,
  { content }: Dependencies,
): Promise<void> {
  await scope.register(etag, { weak: true });
  await scope.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  // Caches store but revalidate, so that a new manifest is never paired with an old file.
  scope.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'public, no-cache');
    done();
  });

  scope.get(
    '/packs',
    { schema: { summary: 'List packs', response: { 200: packManifestSchema } } },
    () => content.packs.map(({ manifestEntry }) => manifestEntry),
  );

  scope.get(
    '/packs/:packId',
    {
      schema: {
        summary: 'Download a pack',
        params: packParametersSchema,
        response: { 200: packFileSchema },
      },
    },
    (request, reply) => sendPackFile(reply, requirePack(content, request.params.packId)),
  );

  scope.get(
    '/packs/:packId/articles/:articleId',
    {
      schema: {
        summary: 'Read one article of a pack',
        params: packArticleParametersSchema,
        response: { 200: articleSchema },
      },
    },
    (request, reply) => {
      const { packId, articleId } = request.params;
      const articles = requirePack(content, packId).articles[getRequestLanguage(request)];
      const article = articles.find(({ id }) => id === articleId);
      if (!article) throw new ApiError('notFound', 'Unknown articleId');
      reply.header('Vary', 'Origin, Accept-Language');
      return article;
    },
  );
}
