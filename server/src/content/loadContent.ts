import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { z } from 'zod';

import { type Article, TOPICS } from '@arzi/core/guide/article';
import { articleSchema } from '@arzi/core/guide/articleSchema';
import { packFileSchema, type PackManifestEntry, packManifestSchema } from '@arzi/core/guide/pack';
import { type Language, mapLanguages } from '@arzi/core/language';
import { courseSchema } from '@arzi/core/learning/course';
import { loadGuideSearch } from '@arzi/core/search/guideSearch';
import type { SearchIndex } from '@arzi/core/search/searchIndex';

import type { Content, Pack } from './content';

function readContentFile(name: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(`@arzi/content/${name}.json`));
}

function readContentJson(name: string): unknown {
  return JSON.parse(readContentFile(name).toString());
}

function loadPack(manifestEntry: PackManifestEntry): Pack {
  const fileBytes = readContentFile(`packs/${manifestEntry.id}`);
  const { articles } = packFileSchema.parse(JSON.parse(fileBytes.toString()));
  return { manifestEntry, fileBytes, articles };
}

function loadArticlesById(packs: Pack[], language: Language): Map<string, Article> {
  const bundledArticles = TOPICS.flatMap((topic) =>
    z.array(articleSchema).parse(readContentJson(`guide/articles/${topic}.${language}`)),
  );
  const packArticles = packs.flatMap(({ articles }) => articles[language]);
  return new Map([...packArticles, ...bundledArticles].map((article) => [article.id, article]));
}

/** Reads the output of the content build. */
export function loadContent(): Content {
  const packs = packManifestSchema.parse(readContentJson('packs/manifest')).map(loadPack);
  const articlesById = mapLanguages((language) => loadArticlesById(packs, language));
  const search = loadGuideSearch(readContentJson('guide/search-index') as SearchIndex);
  return {
    courses: mapLanguages((language) =>
      z.array(courseSchema).parse(readContentJson(`courses.${language}`)),
    ),
    packs,
    findArticle: (articleId, language) => articlesById[language].get(articleId),
    searchArticles: (text, language) =>
      search
        .searchArticles(text)
        .results.flatMap(({ articleId }) => articlesById[language].get(articleId) ?? []),
  };
}
