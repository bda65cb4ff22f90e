import type { Language } from '../language';
import { CONSONANT_KEY_PREFIX, type Lexicon } from './lexicon';
import { getConsonantKey } from './phoneticKey';
import { findSectionReferences } from './sectionReference';
import { ENGLISH_STOP_WORDS, HINDI_STOP_WORDS } from './stopWords';
import { detectLanguage, getEnglishTerm, getHindiTerm } from './terms';
import { isDevanagari, isNumeral, normalizeText, tokenizeText } from './text';

/** Characters past this limit are ignored. */
export const MAX_QUERY_LENGTH = 2000;
/** A longer query is pasted text, where spelling correction costs much and adds little. */
const MAX_CORRECTED_WORD_COUNT = 40;
const MAX_WORD_LENGTH = 30;
const MIN_PART_LENGTH = 3;

export interface QueryWord {
  /** Alternative readings. Empty when the word is unknown. */
  terms: string[];
  /** False when the terms come from correction or completion. */
  isExact: boolean;
}

export interface Query {
  words: QueryWord[];
  /** For each section reference, its provisions from the most specific. */
  references: string[][];
}

interface WordContext {
  lexicon: Lexicon;
  language: Language | undefined;
  /** The user may still be typing the last word. */
  isLast: boolean;
}

/** Excludes key mashing, which the lossy keys would otherwise map to real words. */
function isPronounceable(word: string): boolean {
  return !/(.)\1\1|[b-df-hj-np-tv-z]{6}|^[b-df-hj-np-tv-z]+$/.test(word);
}

function getStopTerms(word: string, { language, lexicon }: WordContext): string[] {
  const isEnglishWord = language === 'en' && lexicon.hasTerm(getEnglishTerm(word));
  return [
    ...(ENGLISH_STOP_WORDS.has(word) ? [getEnglishTerm(word)] : []),
    ...(HINDI_STOP_WORDS.has(word) && !isEnglishWord ? [getHindiTerm(word)] : []),
  ];
}

function findEnglishGuess(word: string, { lexicon, isLast }: WordContext): string | undefined {
  if (word.length < MIN_PART_LENGTH) return undefined;
  const consonantKey = getConsonantKey(word);
  return (
    (isLast ? lexicon.findCompletion(word) : undefined) ??
    lexicon.findCorrection(word, word.length < 4 ? 0 : 1) ??
    (consonantKey.length < 3 ? undefined : lexicon.getTerm(CONSONANT_KEY_PREFIX + consonantKey)) ??
    (word.length < 8 ? undefined : lexicon.findCorrection(word, 2))
  );
}

function findHindiGuess(key: string, { lexicon, isLast }: WordContext): string | undefined {
  if (key.length < MIN_PART_LENGTH) return undefined;
  return (
    (isLast ? lexicon.findCompletion(key) : undefined) ??
    (key.length < 4 ? undefined : lexicon.findCorrection(key, 1))
  );
}

/** The terms of two English words typed without a space, such as "answersheet". */
function splitCompound(word: string, lexicon: Lexicon): string[] {
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH - 1; index++) {
    const terms = [word.slice(0, index), word.slice(index)].flatMap(
      (part) => lexicon.getTerm(part) ?? [],
    );
    if (terms.length === 2) return terms;
  }
  return [];
}

function resolveWord(word: string, context: WordContext): QueryWord[] {
  const { lexicon, language } = context;
  const stopTerms = getStopTerms(word, context);
  if (stopTerms.length > 0) return [{ terms: stopTerms, isExact: true }];

  const stem = getEnglishTerm(word);
  const key = getHindiTerm(word);
  const mayBeHindi = language !== 'en' || isDevanagari(word);
  const minKeyLength = language === 'hi' ? 1 : mayBeHindi ? 3 : 4;
  const isEnglish = lexicon.hasTerm(stem);
  if (isEnglish && (language !== 'hi' || isNumeral(word)))
    return [{ terms: [stem], isExact: true }];

  const isPlausible = isPronounceable(word) && !isNumeral(word);
  const hindiTerms = isPlausible && key.length >= minKeyLength && lexicon.hasTerm(key) ? [key] : [];
  if (isEnglish) return [{ terms: [stem, ...hindiTerms], isExact: true }];
  if (!isPlausible) return [{ terms: [], isExact: false }];
  const isExact = hindiTerms.length > 0 && mayBeHindi;
  if (isExact && language === 'hi') return [{ terms: hindiTerms, isExact }];

  const guesses = [
    findEnglishGuess(word, context),
    mayBeHindi && !isExact ? findHindiGuess(key, context) : undefined,
  ];
  const parts = guesses[0] || isExact ? [] : splitCompound(word, lexicon);
  if (parts.length > 0) return parts.map((term) => ({ terms: [term], isExact: false }));
  return [{ terms: [...hindiTerms, ...guesses.flatMap((term) => term ?? [])], isExact }];
}

/** Reads `text` as section references and the terms that its other words may stand for. */
export function parseQuery(text: string, lexicon: Lexicon): Query {
  const normalizedText = normalizeText(text.trim().slice(0, MAX_QUERY_LENGTH));
  const references = findSectionReferences(normalizedText);
  const prose = references
    .reduceRight(
      (rest, { start, end }) => `${rest.slice(0, start)} ${rest.slice(end)}`,
      normalizedText,
    )
    .replace(/\b[a-z](?:\.[a-z])+\b/g, (acronym) => acronym.replaceAll('.', ''));
  const words = tokenizeText(prose).filter((word) => word.length <= MAX_WORD_LENGTH);
  const language = detectLanguage(words);
  const wordLexicon =
    words.length > MAX_CORRECTED_WORD_COUNT
      ? { ...lexicon, findCorrection: () => undefined }
      : lexicon;
  return {
    words: words.flatMap((word, index) =>
      resolveWord(word, { lexicon: wordLexicon, language, isLast: index === words.length - 1 }),
    ),
    references: references.map(({ provisions }) => provisions),
  };
}
