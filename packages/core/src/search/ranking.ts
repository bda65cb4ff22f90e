import type { SearchResult } from 'minisearch';

import type { QueryWord } from './resolveWord';
import type { IndexedArticle, SearchRule } from './searchIndex';

/** Scores by article id, on a scale where the best text match is 1. */
export type Scores = Map<string, number>;

const TITLE_SCORE = 0.8;
const MIN_TITLE_WORD_COUNT = 3;
const RULE_SCORES = { strong: 0.7, weak: 0.3 };
const EXTRA_CONDITION_BONUS = 0.25;
/** The share that an article's further matching rules add to its best one. */
const FURTHER_RULE_SHARE = 0.25;
/** Results scoring below this share of the best one are dropped. */
const MIN_SCORE_SHARE = 0.15;
/** For the first, second and later results on one section, so that other readings appear too. */
const SECTION_REPEAT_WEIGHTS = [1, 0.85, 0.6];

export function scoreText(matches: SearchResult[]): Scores {
  // MiniSearch multiplies by the count of matched terms, which favours long articles too much.
  const scores = matches.map(
    ({ id, score, queryTerms }) => [String(id), score / Math.sqrt(queryTerms.length)] as const,
  );
  const maxScore = Math.max(...scores.map(([, score]) => score));
  return new Map(scores.map(([id, score]) => [id, score / maxScore]));
}

/** Scores the articles whose title has all of `words`, as when a user recalls one. */
export function scoreTitles(matches: SearchResult[], words: QueryWord[]): Scores {
  if (words.length < MIN_TITLE_WORD_COUNT) return new Map();
  const titleMatches = matches.filter(({ match }) =>
    words.every(({ terms }) => terms.some((term) => match[term]?.includes('title'))),
  );
  return new Map(titleMatches.map(({ id }) => [String(id), TITLE_SCORE]));
}

/** `confidences` holds a value up to 1 for each concept of the query. */
export function scoreRules(rules: SearchRule[], confidences: Map<string, number>): Scores {
  const scores: Scores = new Map();
  for (const { articleId, isStrong, conditions } of rules) {
    if (!conditions.every((conceptIds) => conceptIds.some((id) => confidences.has(id)))) continue;
    const confidence = Math.min(
      ...conditions.map((conceptIds) =>
        Math.max(...conceptIds.map((id) => confidences.get(id) ?? 0)),
      ),
    );
    const specificity = 1 + EXTRA_CONDITION_BONUS * (conditions.length - 1);
    const score = (isStrong ? RULE_SCORES.strong : RULE_SCORES.weak) * confidence * specificity;
    const previousScore = scores.get(articleId) ?? 0;
    scores.set(
      articleId,
      Math.max(score, previousScore) + FURTHER_RULE_SHARE * Math.min(score, previousScore),
    );
  }
  return scores;
}

/** The ids of the articles worth showing, best first. */
export function selectResults(
  articles: IndexedArticle[],
  getScore: (article: IndexedArticle) => number,
): string[] {
  const candidates = articles
    .map((article) => ({ article, score: getScore(article) }))
    .sort((first, second) => second.score - first.score);
  const minScore = MIN_SCORE_SHARE * (candidates[0]?.score ?? 0);
  const countsBySection = new Map<string, number>();
  return candidates
    .filter(({ score }) => score > minScore)
    .map(({ article: { id, section }, score }) => {
      const repeatCount = countsBySection.get(section) ?? 0;
      countsBySection.set(section, repeatCount + 1);
      return { id, score: score * Math.min(...SECTION_REPEAT_WEIGHTS.slice(0, repeatCount + 1)) };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ id }) => id);
}
