import { BLANK_TYPES } from '@arzi/core/drafting/template';
import { contentIdSchema } from '@arzi/core/guide/articleSchema';
import { mapLanguages } from '@arzi/core/language';
import { z } from 'zod';

import { commaListSchema, localizedTextSchema } from '../schemas';

const idListSchema = z.array(contentIdSchema).min(1);

const weightedTermsSchema = z
  .strictObject({
    defining: commaListSchema.default([]),
    strong: commaListSchema.default([]),
    weak: commaListSchema.default([]),
    supporting: commaListSchema.default([]),
  })
  .prefault({});

export const authoritiesSchema = z.record(
  contentIdSchema,
  z.strictObject({
    level: z.enum(['central', 'state']),
    name: localizedTextSchema,
    shortName: z.string().optional(),
    isGeneric: z.boolean().optional(),
    nameExample: localizedTextSchema.optional(),
    pioDesignation: localizedTextSchema.optional(),
    trap: localizedTextSchema.optional(),
    replaces: idListSchema.optional(),
    stateCode: z.string().optional(),
    isStateDefault: z.boolean().optional(),
    aliases: commaListSchema.default([]),
    regulatedBodies: commaListSchema.default([]),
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
    maxFutureDayCount: z.int().positive().optional(),
    startBlankId: z.string().optional(),
    adjacentNoun: localizedTextSchema.optional(),
    nounSynonyms: commaListSchema.optional(),
    label: localizedTextSchema,
    example: localizedTextSchema.or(z.string().transform((text) => mapLanguages(() => text))),
  }),
);

export const termsByIdSchema = z.record(z.string(), commaListSchema);
export const commonWordsSchema = z.strictObject({ words: commaListSchema });
export const locationsSchema = z.strictObject({
  rural: commaListSchema,
  ignored: commaListSchema,
  states: termsByIdSchema,
});

interface SourceIdentity {
  id: string;
  sourcePath: string;
}

export type WeightedTerms = z.infer<typeof weightedTermsSchema>;
export type AuthoritySource = z.infer<typeof authoritiesSchema>[string] & SourceIdentity;
export type SubjectSource = z.infer<typeof subjectSchema> & SourceIdentity & { categoryId: string };
