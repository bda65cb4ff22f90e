import { MAX_QUESTION_LENGTH } from '../../cases/limits';
import type { TextRange } from '../../search/text';
import { maskAadhaar } from '../aadhaar';
import { findFaults } from '../findFaults';
import { parseQuestion, type QuestionLanguage } from '../matching/question';
import type { WordingFault } from '../wordingFault';
import { ENGLISH_REWRITERS } from './english';
import { HINDI_REWRITERS, ROMAN_HINDI_REWRITERS } from './hindi';
import { removeInsults } from './removeInsults';
import type { Rewriters } from './rewriter';

const REWRITERS: Record<QuestionLanguage, Rewriters> = {
  en: ENGLISH_REWRITERS,
  hi: HINDI_REWRITERS,
  'hi-Latn': ROMAN_HINDI_REWRITERS,
};

const LIST_MARKER = /^\(?(?:\d{1,2}|[a-z])[.)] /i;

/** A final "please explain", which the rewritten sentence makes redundant. */
const BARE_REQUEST =
  /^ (?:please |kindly |कृपया )?(?:explain|clarify|justify|reply|बता\S+|जवाब|स्पष्ट|bata\w+|jawab)(?: का कष्ट| की कृपा)?(?: करें| दें| do| de)?[.!।]?$/i;

/** Rewrites the sentence that contains `span`, and keeps the other sentences as typed. */
function rewriteSentence(text: string, fault: WordingFault, span: TextRange): string | null {
  const { language, tokens } = parseQuestion(text);
  const sentenceIndex = tokens.find((token) => token.start === span.start)?.sentenceIndex;
  const sentenceTokens = tokens.filter((token) => token.sentenceIndex === sentenceIndex);
  const start = Math.min(...sentenceTokens.map((token) => token.start));
  const lastTokenEnd = Math.max(...sentenceTokens.map((token) => token.end));
  const end = lastTokenEnd + text.slice(lastTokenEnd).search(/[.?!।॥|;]|$/);
  const sentence = text
    .slice(start, end)
    .replace(/\s+/g, ' ')
    .replace(LIST_MARKER, '')
    .replace(/[ ,]+$/, '');
  const rewritten = REWRITERS[language][fault]?.(sentence);
  return rewritten
    ? text.slice(0, start) +
        rewritten +
        text
          .slice(end)
          .replace(/^[.?!।॥|;]+/, '')
          .replace(BARE_REQUEST, '')
    : null;
}

function createCandidate(text: string, fault: WordingFault, span: TextRange): string | null {
  if (fault === 'containsAadhaar') return text;
  return fault === 'abusiveLanguage' ? removeInsults(text) : rewriteSentence(text, fault, span);
}

/** Returns a version of `text` that fits a question and has no fault, or null if none is safe. */
export function suggestWording(text: string, fault: WordingFault, span: TextRange): string | null {
  if (text.length > MAX_QUESTION_LENGTH) return null;
  const candidate = createCandidate(text, fault, span);
  if (!candidate) return null;
  const suggestion = maskAadhaar(candidate).trim();
  return suggestion.length <= MAX_QUESTION_LENGTH && findFaults(suggestion).length === 0
    ? suggestion
    : null;
}
