import type { Pattern } from '../matching/pattern';
import { parseQuestion } from '../matching/question';
import type { WordingFault } from '../wordingFault';

/** Rewrites one sentence, given with single spaces and no final punctuation. Null if its form is unknown. */
type Rewriter = (sentence: string) => string | null;

export type Rewriters = Partial<Record<WordingFault, Rewriter>>;

export function containsPattern(text: string, pattern: Pattern): boolean {
  return pattern.findMatches(parseQuestion(text)).length > 0;
}
