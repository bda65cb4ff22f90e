import type { TextRange } from '../search/text';
import { findAadhaarNumbers } from './aadhaar';
import { ABUSIVE_LANGUAGE } from './faults/abusiveLanguage';
import { DEMANDS_ACTION } from './faults/demandsAction';
import { HYPOTHETICAL } from './faults/hypothetical';
import { REQUIRES_COMPILATION } from './faults/requiresCompilation';
import { SEEKS_OPINION } from './faults/seeksOpinion';
import { THIRD_PARTY_PERSONAL } from './faults/thirdPartyPersonal';
import { TOO_BROAD } from './faults/tooBroad';
import type { Pattern } from './matching/pattern';
import { parseQuestion, type ParsedQuestion } from './matching/question';
import { WORDING_FAULTS, type WordingFault, type WordingHint } from './wordingFault';

/** Bounds the cost of a pasted page. The Aadhaar search is linear and reads the whole text. */
const MAX_PARSED_LENGTH = 1500;

const FAULT_PATTERNS: Record<Exclude<WordingFault, 'containsAadhaar'>, Pattern> = {
  abusiveLanguage: ABUSIVE_LANGUAGE,
  thirdPartyPersonal: THIRD_PARTY_PERSONAL,
  hypothetical: HYPOTHETICAL,
  seeksOpinion: SEEKS_OPINION,
  requiresCompilation: REQUIRES_COMPILATION,
  demandsAction: DEMANDS_ACTION,
  tooBroad: TOO_BROAD,
};

/** Returns the leftmost, then longest, match of `pattern`. */
function findFirstSpan(pattern: Pattern, question: ParsedQuestion): TextRange | undefined {
  const [match] = [...pattern.findMatches(question)].sort(
    (left, right) => left.first - right.first || right.last - left.last,
  );
  const firstToken = match && question.tokens[match.first];
  const lastToken = match && question.tokens[match.last];
  return firstToken && lastToken && { start: firstToken.start, end: lastToken.end };
}

/** Lists each fault of `text` once, in the order of `WORDING_FAULTS`. */
export function findFaults(text: string): Pick<WordingHint, 'fault' | 'span'>[] {
  const question = parseQuestion(text.slice(0, MAX_PARSED_LENGTH));
  return WORDING_FAULTS.flatMap((fault) => {
    const span =
      fault === 'containsAadhaar'
        ? findAadhaarNumbers(text)[0]
        : findFirstSpan(FAULT_PATTERNS[fault], question);
    return span ? [{ fault, span }] : [];
  });
}
