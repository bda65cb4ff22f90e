import type { SourceRef } from '@arzi/core/guide/article';
import { contentIdSchema, sourceRefSchema } from '@arzi/core/guide/articleSchema';
import { type Localized, mapLanguages } from '@arzi/core/language';
import { z } from 'zod';

import { type BuildContext, readYamlSource } from '../files';
import { localizedTextSchema } from '../schemas';

/** Official sources by id. */
export type SourceTable = Localized<Record<string, SourceRef>>;

const sourcesSchema = z.record(
  contentIdSchema,
  sourceRefSchema.extend({ label: localizedTextSchema }).strict(),
);

export function readOfficialSources(context: BuildContext): SourceTable {
  const sources = Object.entries(readYamlSource(context, 'sources.yaml', sourcesSchema));
  return mapLanguages((language) =>
    Object.fromEntries(
      sources.map(([id, source]) => [id, { ...source, label: source.label[language] }]),
    ),
  );
}
