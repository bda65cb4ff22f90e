import { UNFILLED_BLANK_PATTERN } from '../../drafting/unfilledLabels';
import { isDevanagari, normalizeText, type TextRange } from '../../search/text';
import { getDevanagariKey, getEnglishKey, getRomanKey } from './wordKeys';

/** The languages that have wording rules, whichever languages the app offers. */
export type RuleLanguage = 'en' | 'hi';
export type QuestionLanguage = RuleLanguage | 'hi-Latn';

export interface Token extends TextRange {
  text: string;
  /** The token's lookup key in each language's vocabularies; `#` for a number. */
  keys: Record<RuleLanguage, string>;
  sentenceIndex: number;
  clauseIndex: number;
}

export interface ParsedQuestion {
  language: QuestionLanguage;
  tokens: Token[];
}

/** An apostrophe ends a word, so that the rules see a possessive "s" as a token. */
const WORD = /\p{L}[\p{L}\p{M}\p{Cf}]*|\p{Nd}+/gu;
const NUMBER = /^\p{Nd}/u;
const ABBREVIATION =
  /^([a-z]|nos?|rs|mrs?|ms|dr|sh|smt|km|dt|dy|jt|pl|gr|supdt|secy|engg|hon|dtd|sr|jr|st|vs|ex|sec|ref|reg|prof|govt|dept|deptt|asst|addl|dist|distt|advt|ltd|pvt|etc|viz|डॉ|डा|रु|सं|नं|क्र|स्व|मो)$/;
const ENGLISH_FUNCTION_WORD =
  /^(of|and|my|for|in|on|by|with|be|was|has|a|an|what|why|which|if|you|your|from|i)$/;
const ROMAN_HINDI_FUNCTION_WORD =
  /^(k[aeio]|se|hai|hain|mein|mer[aei]|mujhe|hamar[aei]|ky[auo]n?|kaise|kab|kaun|kis|kitn[aei]|na?hin?|aur|agar|yadi|sab|sabhi|tum|aap|aa?pk[aeio]|ga?y[aei]|jaa?ye?|ka?r[eo]?|karen|kijiye|dijiye|chahiye|ba?ta(o|i?yen?)|hog[ai]|liye|abhi|ne|jo|bhi|tak|wal[aei]|[ui][sn]k[aeio]|tumhar[aei]|apn[aei]|hu[aei]|kiya|diya|rah[aei]|ho|de|karke|jaldi|turant)$/;

function countMatches(words: string[], pattern: RegExp): number {
  return words.filter((word) => pattern.test(word)).length;
}

function detectLanguage(words: string[]): QuestionLanguage {
  const englishCount = countMatches(words, ENGLISH_FUNCTION_WORD);
  const romanCount = countMatches(words, ROMAN_HINDI_FUNCTION_WORD);
  if (words.filter(isDevanagari).length > 2 * Math.max(englishCount, romanCount)) return 'hi';
  return romanCount > englishCount ? 'hi-Latn' : 'en';
}

function getKeys(word: string, hasHindi: boolean): Token['keys'] {
  if (NUMBER.test(word)) return { en: '#', hi: '#' };
  if (isDevanagari(word)) return { en: '', hi: getDevanagariKey(word) };
  // In plain English, "sale" and "to" must not match साले and तो.
  return { en: getEnglishKey(word), hi: hasHindi ? getRomanKey(word) : '' };
}

function isSentenceBreak(previousWord: string, separator: string, word: string): boolean {
  if (/[?!।॥|;]/.test(separator)) return true;
  return separator.includes('.') && !ABBREVIATION.test(previousWord) && !NUMBER.test(word);
}

/** An unfilled blank stands for a date or reference; its label ("Start of the period") is not the user's wording. */
function replaceBlanksWithDigits(text: string): string {
  return text.replace(UNFILLED_BLANK_PATTERN, (blank) => '0'.repeat(blank.length));
}

/** Splits `text` into tokens that keep their offsets, sentence and clause. */
export function parseQuestion(text: string): ParsedQuestion {
  const matches = [...replaceBlanksWithDigits(text).matchAll(WORD)];
  const words = matches.map(([word]) => normalizeText(word));
  const hasHindi = words.some((word) => isDevanagari(word) || ROMAN_HINDI_FUNCTION_WORD.test(word));
  let sentenceIndex = 0;
  let clauseIndex = 0;
  let end = 0;
  const tokens = matches.map(({ 0: original, index: start }, index): Token => {
    const word = words[index] ?? '';
    const separator = text.slice(end, start);
    const startsSentence = isSentenceBreak(words[index - 1] ?? '', separator, word);
    if (startsSentence) sentenceIndex += 1;
    if (startsSentence || /[,:()\n–—]|\s-/.test(separator)) clauseIndex += 1;
    end = start + original.length;
    return {
      start,
      end,
      text: original,
      keys: getKeys(word, hasHindi),
      sentenceIndex,
      clauseIndex,
    };
  });
  return { language: detectLanguage(words), tokens };
}
