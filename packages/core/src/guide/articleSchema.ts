import { z } from 'zod';

import { type Article, ARTICLE_ACTIONS, FORUMS, SECTIONS, SOURCE_KINDS, TOPICS } from './article';

export const contentIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

export const sourceRefSchema = z.object({
  label: z.string().min(1),
  url: z.url({ protocol: /^https$/ }),
  kind: z.enum(SOURCE_KINDS),
});

export const decisionSchema = z.object({
  forum: z.enum(FORUMS),
  court: z.string().min(1),
  caseName: z.string().min(1),
  decidedOn: z.iso.date().or(z.string().regex(/^\d{4}$/)),
  citation: z.string().min(1).optional(),
});

export const articleSchema = z.object({
  id: contentIdSchema,
  topic: z.enum(TOPICS),
  title: z.string().min(1),
  summary: z.string().min(1),
  sections: z.array(z.enum(SECTIONS, 'Unknown section')).min(1).max(2),
  readingMinutes: z.int().positive(),
  packId: contentIdSchema.optional(),
  decision: decisionSchema.optional(),
  body: z.string().min(1),
  sources: z.array(sourceRefSchema).min(1),
  relatedIds: z.array(contentIdSchema),
  action: z.enum(ARTICLE_ACTIONS),
  updatedAt: z.iso.datetime(),
  origin: z.enum(['curated', 'live']),
}) satisfies z.ZodType<Article>;
