import { z } from 'zod';

import { type Localized, mapLanguages } from '../language';
import { articleSchema, contentIdSchema } from './articleSchema';

/** Strips other languages, which a server that is newer than the app may send. */
function createLocalizedSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Localized<Value>> {
  return z.object(mapLanguages(() => valueSchema));
}

const localizedTextSchema = createLocalizedSchema(z.string().min(1));

export const chapterSchema = z.object({
  id: contentIdSchema,
  title: localizedTextSchema,
  /** Markdown. */
  introduction: localizedTextSchema,
  articleIds: z.array(contentIdSchema).min(1),
});
export type Chapter = z.infer<typeof chapterSchema>;

/** A book takes its title and description from its pack. */
const bookSchema = z.object({ chapters: z.array(chapterSchema).min(1) });

const packHeaderSchema = z.object({
  id: contentIdSchema,
  /** The newest `updatedAt` in the pack, as YYYYMMDD. Compare `sha256` to detect an update. */
  version: z.int().positive(),
  title: localizedTextSchema,
  description: localizedTextSchema,
});

/** The contents of `packs/<id>.json`. */
export const packFileSchema = packHeaderSchema.extend({
  articles: createLocalizedSchema(z.array(articleSchema)),
  book: bookSchema.optional(),
});
export type PackFile = z.infer<typeof packFileSchema>;

export const packManifestEntrySchema = packHeaderSchema.extend({
  kind: z.enum(['articles', 'book']),
  articleCount: z.int().nonnegative(),
  /** Length of the uncompressed pack file. */
  sizeBytes: z.int().positive(),
  /** Hexadecimal digest of the uncompressed pack file. */
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});
export type PackManifestEntry = z.infer<typeof packManifestEntrySchema>;

/** The contents of `packs/manifest.json`. */
export const packManifestSchema = z.array(packManifestEntrySchema);
