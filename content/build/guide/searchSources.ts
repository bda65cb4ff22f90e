import { SECTIONS } from '@arzi/core/guide/article';
import { LANGUAGES } from '@arzi/core/language';
import type {
  ConceptDefinition,
  SearchDocument,
  SearchVocabulary,
} from '@arzi/core/search/buildSearchIndex';
import type { SearchRule } from '@arzi/core/search/searchIndex';
import { z } from 'zod';

import { type BuildContext, ContentError, listSources, readYamlSource } from '../files';
import { validateKnownIds } from '../references';
import { commaListSchema, textsByIdSchema } from '../schemas';
import type { ArticleSource } from './articles';
import { removeLinkTargets } from './markdown';

const conceptsSchema = z.record(
  z.string().regex(/^[a-z][A-Za-z]*$/),
  z.strictObject({
    en: commaListSchema,
    hi: commaListSchema,
    broader: commaListSchema.default([]),
  }),
);
const rulesSchema = z.record(
  z.string(),
  z.strictObject({ strong: commaListSchema.default([]), weak: commaListSchema.default([]) }),
);
const provisionsSchema = z.record(z.string().regex(/^\d+(\(\w+\))+$/), z.array(z.string()));
const suggestionsSchema = z.record(z.enum(LANGUAGES), z.array(z.string()).min(1));

function readConcepts(context: BuildContext): ConceptDefinition[] {
  const concepts = listSources(context, 'search/concepts', '.yaml').flatMap((sourcePath) =>
    Object.entries(readYamlSource(context, sourcePath, conceptsSchema)).map(
      ([id, { broader, ...phrases }]) => ({ id, broaderIds: broader, phrases, sourcePath }),
    ),
  );
  const conceptIds = new Set(concepts.map(({ id }) => id));
  for (const concept of concepts) {
    validateKnownIds(concept.sourcePath, 'concept', concept.broaderIds, conceptIds);
    if (concepts.find(({ id }) => id === concept.id) !== concept) {
      throw new ContentError(concept.sourcePath, `Duplicate concept "${concept.id}"`);
    }
  }
  return concepts;
}

function readRules(
  context: BuildContext,
  articleIds: ReadonlySet<string>,
  conceptIds: ReadonlySet<string>,
): SearchRule[] {
  return listSources(context, 'search/rules', '.yaml').flatMap((sourcePath) => {
    const rulesByArticle = readYamlSource(context, sourcePath, rulesSchema);
    validateKnownIds(sourcePath, 'article', Object.keys(rulesByArticle), articleIds);
    return Object.entries(rulesByArticle).flatMap(([articleId, rules]) =>
      (['strong', 'weak'] as const).flatMap((strength) =>
        rules[strength].map((rule) => {
          const conditions = rule.split(/\s*\+\s*/).map((condition) => condition.split('|'));
          validateKnownIds(sourcePath, 'concept', conditions.flat(), conceptIds);
          return { articleId, isStrong: strength === 'strong', conditions };
        }),
      ),
    );
  });
}

function readProvisions(
  context: BuildContext,
  articleIds: ReadonlySet<string>,
): Record<string, string[]> {
  const sourcePath = 'search/provisions.yaml';
  const provisions = {
    ...Object.fromEntries(SECTIONS.map((section) => [section, [`section-${section}`]])),
    ...readYamlSource(context, sourcePath, provisionsSchema),
  };
  validateKnownIds(sourcePath, 'article', Object.values(provisions).flat(), articleIds);
  return provisions;
}

function readSituations(
  context: BuildContext,
  articleIds: ReadonlySet<string>,
): Map<string, string> {
  return new Map(
    listSources(context, 'search/situations', '.yaml').flatMap((sourcePath) => {
      const situations = readYamlSource(context, sourcePath, textsByIdSchema);
      validateKnownIds(sourcePath, 'article', Object.keys(situations), articleIds);
      return Object.entries(situations).map(
        ([id, text]) => [id, Object.values(text).join('\n')] as const,
      );
    }),
  );
}

export function toSearchDocument({ translations, keywords }: ArticleSource): SearchDocument {
  const { id, sections, decision } = translations.en;
  const versions = Object.values(translations);
  return {
    id,
    section: sections[0] ?? '',
    isDecision: Boolean(decision),
    title: versions.map(({ title }) => title).join('\n'),
    summary: versions.map(({ summary }) => summary).join('\n'),
    keywords: keywords.join('\n'),
    citation: [decision?.caseName, decision?.citation].join('\n'),
    body: versions.map(({ body }) => removeLinkTargets(body)).join('\n'),
  };
}

export function readSearchVocabulary(
  context: BuildContext,
  articleIds: ReadonlySet<string>,
): SearchVocabulary {
  const concepts = readConcepts(context);
  return {
    concepts,
    situations: readSituations(context, articleIds),
    rules: readRules(context, articleIds, new Set(concepts.map(({ id }) => id))),
    provisions: readProvisions(context, articleIds),
    suggestions: readYamlSource(context, 'search/suggestions.yaml', suggestionsSchema),
  };
}
