import type { Localized } from '../language';
import type { Confidence, JurisdictionRules } from './jurisdiction';

export interface WordLimitWarning {
  wordCount: number;
  wordLimit: number;
  confidence: Confidence;
  /** The jurisdiction also allows only one subject in a request. */
  requiresSingleSubject: boolean;
  note?: Localized;
}

/** Counts whitespace-separated tokens that contain a letter or a digit. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

/** Undefined when `questions` fit or no limit is known. The warning never blocks a request. */
export function checkWordLimit(
  questions: readonly string[],
  rules: Pick<JurisdictionRules, 'wordLimit' | 'singleSubject'> | undefined,
): WordLimitWarning | undefined {
  if (!rules) return undefined;
  const { value: wordLimit, confidence, note } = rules.wordLimit;
  const wordCount = countWords(questions.join(' '));
  if (wordLimit === null || wordCount <= wordLimit) return undefined;
  const requiresSingleSubject = rules.singleSubject.value === true;
  return { wordCount, wordLimit, confidence, requiresSingleSubject, note };
}
