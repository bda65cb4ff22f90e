import MiniSearch from 'minisearch';

import type { Language } from '../language';
import { type ConceptMatch, createConceptMatcher } from './concepts';
import { findHighlights } from './highlight';
import { loadLexicon } from './lexicon';
import { parseQuery, type Query } from './query';
import { scoreRules, scoreText, scoreTitles, selectResults } from './ranking';
import type { QueryWord } from './resolveWord';
import { FIELD_BOOSTS, MINISEARCH_OPTIONS, type SearchIndex } from './searchIndex';
import { getConceptTerm, getProvisionTerm, isStopTerm } from './terms';
import type { TextRange } from './text';

export const MIN_QUERY_LENGTH = 2;

const MAX_RESULT_COUNT = 20;
const GUESS_CONFIDENCE = 0.7;
/** A synonym counts for less than the word that was typed. */
const CONCEPT_WEIGHT = 0.6;
/** An explainer comes before a decision that matches equally well. */
const DECISION_WEIGHT = 0.6;
/** A query with this concept asks for decisions, which reverses `DECISION_WEIGHT`. */
const CASE_LAW_CONCEPT_ID = 'caseLaw';

export interface SearchResponse {
  /** Best first. */
  results: { articleId: string }[];
  /** The ordered, disjoint ranges to emphasise in a result's title or summary, in any language. */
  findHighlights: (text: string) => TextRange[];
}

export interface GuideSearch {
  searchArticles: (text: string) => SearchResponse;
  /** Searches to offer when there is no query or no result. */
  getSuggestions: (language: Language) => string[];
}

function getContentWords(words: QueryWord[]): QueryWord[] {
  return words.filter(({ terms }) => !terms.some(isStopTerm));
}

/** False for nonsense, in which no word is known and at most half resemble a known one. */
function isMeaningful({ words, references }: Query): boolean {
  const contentWords = getContentWords(words);
  const knownWords = contentWords.filter(({ terms }) => terms.length > 0);
  return (
    references.length > 0 ||
    contentWords.length === 0 ||
    knownWords.some(({ isExact }) => isExact) ||
    knownWords.length > contentWords.length / 2
  );
}

function getConfidence(words: QueryWord[]): number {
  return words.every(({ isExact }) => isExact) ? 1 : GUESS_CONFIDENCE;
}

/** A map of `entries` that keeps the highest weight of each key. */
function toWeightMap(entries: (readonly [string, number])[]): Map<string, number> {
  return new Map([...entries].sort((first, second) => first[1] - second[1]));
}

function getTermWeights(
  { words, references }: Query,
  concepts: ConceptMatch[],
): Map<string, number> {
  return toWeightMap([
    ...getContentWords(words).flatMap((word) =>
      word.terms.map((term) => [term, getConfidence([word]) / word.terms.length] as const),
    ),
    ...concepts.flatMap(({ conceptId, start, end }) => {
      const phrase = words.slice(start, end);
      return getContentWords(phrase).length === 0
        ? []
        : [[getConceptTerm(conceptId), CONCEPT_WEIGHT * getConfidence(phrase)] as const];
    }),
    ...references.flatMap((provisions) =>
      provisions.slice(0, 1).map((provision) => [getProvisionTerm(provision), 1] as const),
    ),
  ]);
}

export function loadGuideSearch(index: SearchIndex): GuideSearch {
  const miniSearch = MiniSearch.loadJSON(index.miniSearchJson, MINISEARCH_OPTIONS);
  const lexicon = loadLexicon(index.lexicon);
  const findConcepts = createConceptMatcher(index.concepts);

  function rankArticles(
    query: Query,
    concepts: ConceptMatch[],
    termWeights: Map<string, number>,
  ): string[] {
    const confidences = toWeightMap(
      concepts.flatMap(({ conceptId, start, end }) =>
        [conceptId, ...(index.concepts.broaderIds[conceptId] ?? [])].map(
          (id) => [id, getConfidence(query.words.slice(start, end))] as const,
        ),
      ),
    );
    const asksForDecisions = confidences.has(CASE_LAW_CONCEPT_ID);
    const ruleScores = scoreRules(asksForDecisions ? [] : index.rules, confidences);
    const matches = miniSearch.search([...termWeights.keys()].join(' '), {
      boost: FIELD_BOOSTS,
      boostTerm: (term) => termWeights.get(term) ?? 1,
    });
    const textScores = scoreText(matches);
    const titleScores = scoreTitles(matches, getContentWords(query.words));
    const rankedIds = selectResults(index.articles, ({ id, isDecision }) => {
      const textWeight = isDecision === asksForDecisions ? 1 : DECISION_WEIGHT;
      return (
        (ruleScores.get(id) ?? 0) +
        (titleScores.get(id) ?? 0) +
        textWeight * (textScores.get(id) ?? 0)
      );
    });
    const provisionIds = query.references
      .flat()
      .flatMap((provision) => index.provisions[provision] ?? []);
    return [...new Set([...provisionIds, ...rankedIds])].slice(0, MAX_RESULT_COUNT);
  }

  return {
    searchArticles(text) {
      const query = parseQuery(text, lexicon);
      const concepts = findConcepts(query.words.map(({ terms }) => terms));
      const termWeights = getTermWeights(query, concepts);
      const queryTerms = new Set(termWeights.keys());
      const articleIds = isMeaningful(query) ? rankArticles(query, concepts, termWeights) : [];
      return {
        results: articleIds.map((articleId) => ({ articleId })),
        findHighlights: (resultText) => findHighlights(resultText, queryTerms, findConcepts),
      };
    },
    getSuggestions: (language) => index.suggestions[language],
  };
}
