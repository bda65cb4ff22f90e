import MiniSearch from 'minisearch';

import type { Language } from '../language';
import { type ConceptMatch, createConceptMatcher } from './concepts';
import { findHighlights } from './highlight';
import { loadLexicon } from './lexicon';
import { parseQuery, type Query, type QueryWord } from './query';
import { scoreRules } from './rules';
import { FIELD_BOOSTS, MINISEARCH_OPTIONS, type SearchIndex } from './searchIndex';
import { getConceptTerm, getProvisionTerm, isStopTerm } from './terms';
import type { TextRange } from './text';

export const MIN_QUERY_LENGTH = 2;

const MAX_RESULT_COUNT = 20;
/** Results scoring below this share of the best one are dropped. */
const MIN_SCORE_SHARE = 0.15;
const GUESS_CONFIDENCE = 0.7;
/** An explainer comes before a decision that matches equally well. */
const DECISION_WEIGHT = 0.7;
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

function isFunctionWord({ terms }: QueryWord): boolean {
  return terms.some(isStopTerm);
}

/** False for nonsense, in which no word is known and at most half resemble a known one. */
function isMeaningful({ words, references }: Query): boolean {
  const contentWords = words.filter((word) => !isFunctionWord(word));
  const knownWords = contentWords.filter(({ terms }) => terms.length > 0);
  return (
    references.length > 0 ||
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
    ...words
      .filter((word) => !isFunctionWord(word))
      .flatMap((word) =>
        word.terms.map((term) => [term, getConfidence([word]) / word.terms.length] as const),
      ),
    ...concepts.flatMap(({ conceptId, start, end }) => {
      const phrase = words.slice(start, end);
      return phrase.every(isFunctionWord)
        ? []
        : [[getConceptTerm(conceptId), getConfidence(phrase)] as const];
    }),
    ...references.flatMap((provisions) =>
      provisions.slice(0, 1).map((provision) => [getProvisionTerm(provision), 1] as const),
    ),
  ]);
}

/** BM25 scores by article id, scaled so that the best is 1. */
function scoreText(miniSearch: MiniSearch, termWeights: Map<string, number>): Map<string, number> {
  const scores = miniSearch
    .search([...termWeights.keys()].join(' '), {
      boost: FIELD_BOOSTS,
      boostTerm: (term) => termWeights.get(term) ?? 1,
    })
    // MiniSearch multiplies by the count of matched terms, which favours long articles too much.
    .map(
      ({ id, score, queryTerms }) => [String(id), score / Math.sqrt(queryTerms.length)] as const,
    );
  const maxScore = Math.max(...scores.map(([, score]) => score));
  return new Map(scores.map(([id, score]) => [id, score / maxScore]));
}

function selectBestIds(scores: Map<string, number>): string[] {
  const minScore = MIN_SCORE_SHARE * Math.max(...scores.values());
  return [...scores]
    .filter(([, score]) => score >= minScore)
    .sort((first, second) => second[1] - first[1])
    .map(([id]) => id);
}

export function loadGuideSearch(index: SearchIndex): GuideSearch {
  const miniSearch = MiniSearch.loadJSON(index.miniSearchJson, MINISEARCH_OPTIONS);
  const lexicon = loadLexicon(index.lexicon);
  const findConcepts = createConceptMatcher(index.concepts);
  const decisionIds = new Set(index.decisionIds);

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
    const scores = scoreRules(asksForDecisions ? [] : index.rules, confidences);
    for (const [id, score] of scoreText(miniSearch, termWeights)) {
      const weight = decisionIds.has(id) === asksForDecisions ? 1 : DECISION_WEIGHT;
      scores.set(id, (scores.get(id) ?? 0) + weight * score);
    }
    const provisionIds = query.references
      .flat()
      .flatMap((provision) => index.provisions[provision] ?? []);
    return [...new Set([...provisionIds, ...selectBestIds(scores)])].slice(0, MAX_RESULT_COUNT);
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
