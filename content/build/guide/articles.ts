import { type Article, type Topic, TOPICS } from '@arzi/core/guide/article';
import { articleSchema, contentIdSchema, decisionSchema } from '@arzi/core/guide/articleSchema';
import {
  DEFAULT_LANGUAGE,
  isLanguage,
  type Language,
  LANGUAGES,
  type Localized,
  mapLanguages,
} from '@arzi/core/language';
import { z } from 'zod';

import { type BuildContext, ContentError, listSources } from '../files';
import { validateKnownIds } from '../references';
import { estimateReadingMinutes, readMarkdownSource, validateMarkdown } from './markdown';
import { readOfficialSources, type SourceTable } from './sources';

export const DECISIONS_PACK_ID = 'decisions';

const translationSchema = z.strictObject({
  title: articleSchema.shape.title,
  summary: articleSchema.shape.summary,
  keywords: z.array(z.string().min(1)).min(1),
  court: decisionSchema.shape.court.optional(),
});

const metadataSchema = translationSchema.extend({
  sections: articleSchema.shape.sections,
  sources: z.array(contentIdSchema).min(1),
  related: z.array(contentIdSchema).min(1),
  action: articleSchema.shape.action,
  updatedAt: z.iso.date(),
  decision: decisionSchema.omit({ court: true }).strict().optional(),
});

export interface ArticleSource {
  translations: Localized<Article>;
  /** Search keywords of all languages. */
  keywords: string[];
}

interface ArticleLocation {
  id: string;
  topic: Topic;
}

function getArticlePath({ id, topic }: ArticleLocation, language: Language): string {
  return `articles/${topic}/${id}.${language}.md`;
}

function listArticles(context: BuildContext): ArticleLocation[] {
  const sourcePaths = new Set(listSources(context, 'articles', '.md'));
  const locations = new Map<string, ArticleLocation>();
  for (const sourcePath of sourcePaths) {
    const [, directory, id, language] =
      /^articles\/(\w+)\/([a-z0-9-]+)\.(\w+)\.md$/.exec(sourcePath) ?? [];
    const topic = TOPICS.find((candidate) => candidate === directory);
    if (!topic || !id || !isLanguage(language)) {
      throw new ContentError(sourcePath, 'Expected the path articles/<topic>/<id>.<language>.md');
    }
    if ((locations.get(id)?.topic ?? topic) !== topic) {
      throw new ContentError(sourcePath, `Another topic already uses the id "${id}"`);
    }
    const missingPath = LANGUAGES.map((code) => getArticlePath({ id, topic }, code)).find(
      (path) => !sourcePaths.has(path),
    );
    if (missingPath) throw new ContentError(missingPath, `Missing translation of ${sourcePath}`);
    locations.set(id, { id, topic });
  }
  return [...locations.values()];
}

function readArticle(
  context: BuildContext,
  location: ArticleLocation,
  articleIds: ReadonlySet<string>,
  sourceTable: SourceTable,
): ArticleSource {
  const metadataPath = getArticlePath(location, DEFAULT_LANGUAGE);
  const original = readMarkdownSource(context, metadataPath, metadataSchema);
  const { sections, sources, related, action, updatedAt, decision } = original.frontMatter;
  const isDecision = location.topic === 'decisions';
  validateKnownIds(metadataPath, 'article', related, articleIds);

  const keywords: string[] = [];
  const translations = mapLanguages((language): Article => {
    const sourcePath = getArticlePath(location, language);
    const { frontMatter, body } =
      language === DEFAULT_LANGUAGE
        ? original
        : readMarkdownSource(context, sourcePath, translationSchema);
    const { title, summary, court } = frontMatter;
    if (isDecision !== Boolean(decision) || isDecision !== Boolean(court)) {
      throw new ContentError(
        sourcePath,
        '`decision` and `court` belong to every decision and to no other article',
      );
    }
    validateMarkdown(sourcePath, body, articleIds);
    keywords.push(...frontMatter.keywords);
    return {
      ...location,
      title,
      summary,
      sections,
      readingMinutes: estimateReadingMinutes(body),
      ...(decision && court && { packId: DECISIONS_PACK_ID, decision: { ...decision, court } }),
      body,
      sources: sources.map((sourceId) => {
        const source = sourceTable[language][sourceId];
        if (!source) throw new ContentError(metadataPath, `Unknown source "${sourceId}"`);
        return source;
      }),
      relatedIds: related,
      action,
      updatedAt: `${updatedAt}T00:00:00Z`,
      origin: 'curated',
    };
  });
  return { translations, keywords };
}

/** Every article, validated, in path order. */
export function readArticles(context: BuildContext): ArticleSource[] {
  const locations = listArticles(context);
  const articleIds = new Set(locations.map(({ id }) => id));
  const sourceTable = readOfficialSources(context);
  return locations.map((location) => readArticle(context, location, articleIds, sourceTable));
}

export function getArticleIds(articles: ArticleSource[]): Set<string> {
  return new Set(articles.map(({ translations }) => translations.en.id));
}
