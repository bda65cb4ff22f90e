import { z } from 'zod';

import { contentIdSchema } from '../guide/articleSchema';

// `GET /packs` answers with `packManifestSchema`.

/** `GET /packs/{packId}`, which answers with `packFileSchema`. */
export const packParametersSchema = z.object({ packId: contentIdSchema });

/** `GET /packs/{packId}/articles/{articleId}`, which answers with `articleSchema`. */
export const packArticleParametersSchema = packParametersSchema.extend({
  articleId: contentIdSchema,
});
