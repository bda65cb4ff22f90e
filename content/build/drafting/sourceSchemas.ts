import { BLANK_TYPES } from '@arzi/core/drafting/template';
import { contentIdSchema, localizedTextSchema } from '@arzi/core/guide/articleSchema';
import { mapLanguages } from '@arzi/core/language';
import { z } from 'zod';

/** Comma-separated terms. */
const termListSchema = z.string().transform((text) => text.split(',').map((term) => term.trim()));
const idListSchema = z.array(contentIdSchema).min(1);

const weightedTermsSchema = z
  .strictObject({
    defining: termListSchema.default([]),
    strong: termListSchema.default([]),
    weak: termListSchema.default([]),
    supporting: termListSchema.default([]),
  })
  .prefault({});

export const authoritiesSchema = z.record(
  contentIdSchema,
  z.strictObject({
    level: z.enum(['central', 'state']),
    name: localizedTextSchema,
    shortName: z.string().optional(),
    isGeneric: z.boolean().optional(),
    pioDesignation: localizedTextSchema.optional(),
    trap: localizedTextSchema.optional(),
    replaces: idListSchema.optional(),
    stateCode: z.string().optional(),
    isStateDefault: z.boolean().optional(),
    aliases: termListSchema.default([]),
    regulatedBodies: termListSchema.default([]),
    terms: weightedTermsSchema,
  }),
);

export const subjectSchema = z.strictObject({
  title: localizedTextSchema,
  authorityIds: idListSchema,
  ruralAuthorityIds: idListSchema.optional(),
  acceptsAnyAuthority: z.boolean().optional(),
  pioDesignation: localizedTextSchema.optional(),
  trap: localizedTextSchema,
  questions: z.array(localizedTextSchema).min(3),
  sharedQuestionIds: z.array(z.string()).default([]),
  inheritsTermsFrom: idListSchema.optional(),
  terms: weightedTermsSchema,
});

export const blanksSchema = z.record(
  z.string(),
  z.strictObject({
    type: z.enum(BLANK_TYPES),
    label: localizedTextSchema,
    example: localizedTextSchema.or(z.string().transform((text) => mapLanguages(() => text))),
  }),
);

export const textsByIdSchema = z.record(z.string(), localizedTextSchema);
export const termsByIdSchema = z.record(z.string(), termListSchema);
export const commonWordsSchema = z.strictObject({ words: termListSchema });
export const locationsSchema = z.strictObject({
  rural: termListSchema,
  ignored: termListSchema,
  states: termsByIdSchema,
});

interface SourceIdentity {
  id: string;
  sourcePath: string;
}

export type WeightedTerms = z.infer<typeof weightedTermsSchema>;
export type AuthoritySource = z.infer<typeof authoritiesSchema>[string] & SourceIdentity;
export type SubjectSource = z.infer<typeof subjectSchema> & SourceIdentity & { categoryId: string };
