import type { SearchRule } from './searchIndex';

/** On the scale where the best text match scores 1. */
const RULE_SCORES = { strong: 1.2, weak: 0.5 };
const EXTRA_CONDITION_BONUS = 0.25;
/** The share that an article's further matching rules add to its best one. */
const FURTHER_RULE_SHARE = 0.25;

/** Scores by article id. `confidences` holds a value up to 1 for each concept of the query. */
export function scoreRules(
  rules: SearchRule[],
  confidences: Map<string, number>,
): Map<string, number> {
  const scores = new Map<string, number>();
  for (const { articleId, isStrong, conditions } of rules) {
    if (!conditions.every((conceptIds) => conceptIds.some((id) => confidences.has(id)))) continue;
    const confidence = Math.min(
      ...conditions.map((conceptIds) =>
        Math.max(...conceptIds.map((id) => confidences.get(id) ?? 0)),
      ),
    );
    const score =
      (isStrong ? RULE_SCORES.strong : RULE_SCORES.weak) *
      confidence *
      (1 + EXTRA_CONDITION_BONUS * (conditions.length - 1));
    const previousScore = scores.get(articleId) ?? 0;
    scores.set(
      articleId,
      Math.max(score, previousScore) + FURTHER_RULE_SHARE * Math.min(score, previousScore),
    );
  }
  return scores;
}
