import { type Article, type CatalogueEntry, TOPICS } from '@arzi/core/guide/article';
import { packFileSchema } from '@arzi/core/guide/pack';
import { LANGUAGES } from '@arzi/core/language';
import { buildSearchIndex } from '@arzi/core/search/buildSearchIndex';
import { z } from 'zod';

import { type BuildContext, readYamlSource, writeOutput } from '../files';
import { readBooks } from '../learning/books';
import { type ArticleSource, DECISIONS_PACK_ID, getArticleIds, readArticles } from './articles';
import { readDailyCards } from './dailyCards';
import { type PackSource, writePacks } from './packs';
import { sortByReadingOrder } from './readingOrder';
import { readSearchVocabulary, toSearchDocument } from './searchSources';
import { readOfficialSources } from './sources';

const packSourceSchema = packFileSchema
  .pick({ title: true, description: true })
  .extend({ updatedAt: z.iso.date() })
  .strict();

function toCatalogueEntry(article: Article): CatalogueEntry {
  const { id, topic, title, summary, sections, readingMinutes, packId, decision } = article;
  return { id, topic, title, summary, sections, readingMinutes, packId, decision };
}

function readDecisionsPack(context: BuildContext, articles: ArticleSource[]): PackSource {
  return {
    ...readYamlSource(context, `packs/${DECISIONS_PACK_ID}.yaml`, packSourceSchema),
    id: DECISIONS_PACK_ID,
    articles: articles
      .map(({ translations }) => translations)
      .filter(({ en }) => en.packId === DECISIONS_PACK_ID),
  };
}

export function buildGuide(context: BuildContext): void {
  const articles = sortByReadingOrder(context, readArticles(context));
  const articleIds = getArticleIds(articles);
  const dailyCards = readDailyCards(context, articleIds);
  const vocabulary = readSearchVocabulary(context, articleIds);
  const sources = readOfficialSources(context);

  for (const language of LANGUAGES) {
    const translatedArticles = articles.map(({ translations }) => translations[language]);
    writeOutput(
      context,
      `guide/catalogue.${language}.json`,
      translatedArticles.map(toCatalogueEntry),
    );
    writeOutput(context, `guide/daily-cards.${language}.json`, dailyCards[language]);
    writeOutput(context, `guide/sources.${language}.json`, sources[language]);
    for (const topic of TOPICS) {
      const bundledArticles = translatedArticles.filter(
        (article) => article.topic === topic && !article.packId,
      );
      writeOutput(context, `guide/articles/${topic}.${language}.json`, bundledArticles);
    }
  }
  writeOutput(
    context,
    'guide/search-index.json',
    buildSearchIndex(articles.map(toSearchDocument), vocabulary),
  );
  writePacks(context, [readDecisionsPack(context, articles), ...readBooks(context, articles)]);
}
