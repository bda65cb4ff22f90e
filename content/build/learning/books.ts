import path from 'node:path';

import { contentIdSchema } from '@arzi/core/guide/articleSchema';
import { chapterSchema } from '@arzi/core/guide/pack';
import { z } from 'zod';

import { type BuildContext, ContentError, listSources, readYamlSource } from '../files';
import { validateKnownIds, validateUniqueIds } from '../references';
import { type ArticleSource, getArticleIds } from '../guide/articles';
import { validateMarkdown } from '../guide/markdown';
import type { PackSource } from '../guide/packs';
import { localizedTextSchema } from '../schemas';

const chapterSourceSchema = chapterSchema
  .extend({ title: localizedTextSchema, introduction: localizedTextSchema })
  .strict();

const bookSourceSchema = z.strictObject({
  sortOrder: z.int(),
  title: localizedTextSchema,
  description: localizedTextSchema,
  updatedAt: z.iso.date(),
  chapters: z.array(chapterSourceSchema).min(1),
});

function readBook(
  context: BuildContext,
  sourcePath: string,
  articles: ArticleSource[],
): PackSource & { sortOrder: number } {
  const id = path.posix.basename(sourcePath, '.yaml');
  if (!contentIdSchema.safeParse(id).success) {
    throw new ContentError(sourcePath, 'Expected a kebab-case file name');
  }
  const { chapters, ...header } = readYamlSource(context, sourcePath, bookSourceSchema);
  const knownIds = getArticleIds(articles);
  const chapterIds = chapters.map((chapter) => chapter.id);
  const articleIds = chapters.flatMap((chapter) => chapter.articleIds);
  validateUniqueIds(sourcePath, 'chapter', chapterIds);
  validateUniqueIds(sourcePath, 'article', articleIds);
  validateKnownIds(sourcePath, 'article', articleIds, knownIds);
  for (const markdown of chapters.flatMap(({ introduction }) => Object.values(introduction))) {
    validateMarkdown(sourcePath, markdown, knownIds);
  }
  return {
    ...header,
    id,
    book: { chapters },
    articles: articles
      .map(({ translations }) => translations)
      .filter(({ en }) => articleIds.includes(en.id)),
  };
}

/** Every book, by ascending `sortOrder`, as a pack that holds the articles of its chapters. */
export function readBooks(context: BuildContext, articles: ArticleSource[]): PackSource[] {
  return listSources(context, 'books', '.yaml')
    .map((sourcePath) => readBook(context, sourcePath, articles))
    .sort((first, second) => first.sortOrder - second.sortOrder);
}
