import { REPLY_OUTCOMES, type ReplyOutcome } from '../cases/eventSchema';
import { createWordPattern, parseChoice, toComparisonKey } from './parseChoice';

type Disposal = ReplyOutcome | 'transferred' | 'partlyTransferred' | 'interim';

const NEGATION_PATTERN = createWordPattern('no|not|yet|be|pending|नहीं|लंबित');
const PARTIAL_PATTERN = createWordPattern('part|partly|partial|partially|आंशिक|अधूरी');
const INTERIM_PATTERN = createWordPattern('interim|अंतरिम');
const FINAL_PATTERN = createWordPattern('final|अंतिम');
const DISPOSAL_PATTERNS: [Disposal, RegExp][] = [
  ['supplied', createWordPattern('supplied|provided|given|furnished|answered|सूचना दी|प्रदान|उपलब्ध')],
  ['refused', createWordPattern('refused|rejected|denied|अस्वीकृत|अस्वीकार|खारिज|निरस्त')],
  ['returned', createWordPattern('returned|वापस')],
  ['transferred', createWordPattern('transferred|transfer|अंतरित|हस्तांतरित|स्थानांतरित')],
];

const ANSWERED_PATTERN = createWordPattern(
  'replied|disposed|completed|(?:reply|info|information) received|निस्तारित|(?:जवाब|उत्तर|सूचना) (?:आया|मिला|मिली|प्राप्त)',
);

/** Whether a status or decision says that the request was answered. */
export function isReplyClaimed(text = ''): boolean {
  const key = toComparisonKey(text);
  const disposal = parseDisposal(text);
  if (NEGATION_PATTERN.test(key) || disposal === 'interim') return false;
  return ANSWERED_PATTERN.test(key) || toReplyOutcome(disposal) !== undefined;
}

export function toReplyOutcome(disposal: Disposal | undefined): ReplyOutcome | undefined {
  return REPLY_OUTCOMES.find((outcome) => outcome === disposal);
}

/** Reads a decision such as "Rejected u/s 8(1)(j)". Undefined if it is negated or ambiguous. */
export function parseDisposal(text = ''): Disposal | undefined {
  const outcome = parseChoice('outcome', text);
  const key = toComparisonKey(text);
  const isNegated = NEGATION_PATTERN.test(key);
  if (INTERIM_PATTERN.test(key) && (isNegated || !FINAL_PATTERN.test(key))) return 'interim';
  if (outcome) return outcome;
  const disposals = DISPOSAL_PATTERNS.flatMap(([disposal, pattern]) =>
    pattern.test(key) ? disposal : [],
  );
  const isPartial = PARTIAL_PATTERN.test(key);
  // Beside a partial transfer, a negation refers to the reply that is still due.
  if (isPartial && disposals.includes('transferred') && (isNegated || disposals.length === 1)) {
    return 'partlyTransferred';
  }
  if (isNegated) return undefined;
  if (!isPartial && disposals.length < 2) return disposals[0];
  const isReply = disposals.every((disposal) => disposal === 'supplied' || disposal === 'refused');
  return isReply ? 'partlySupplied' : undefined;
}
