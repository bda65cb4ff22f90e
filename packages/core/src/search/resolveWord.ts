import type { Language } from '../language';
import { CONSONANT_KEY_PREFIX, type Lexicon, selectNearestWords } from './lexicon';
import { getConsonantKey, getPhoneticKey } from './phoneticKey';
import { ENGLISH_STOP_WORDS, HINDI_STOP_WORDS } from './stopWords';
import { getEnglishTerm, getHindiTerm, getTermByScript } from './terms';
import { isDevanagari, isNumeral } from './text';

const MIN_GUESS_LENGTH = 3;
const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 8;

export interface QueryWord {
  /** Alternative readings. Empty when the word is unknown. */
  terms: string[];
  /** False when the terms come from correction or completion. */
  isExact: boolean;
}

export interface WordContext {
  lexicon: Lexicon;
  language: Language | undefined;
  /** The user may still be typing the last word. */
  isLast: boolean;
  shouldGuess: boolean;
}

/** Excludes key mashing, which the lossy keys would otherwise map to real words. */
function isPronounceable(word: string): boolean {
  return !isNumeral(word) && !/(.)\1\1|[b-df-hj-np-tv-xz]{6}|^[b-df-hj-np-tv-xz]+$/.test(word);
}

/** The first non-empty result of the lookups whose condition holds. */
function runLookups(...lookups: [boolean, () => string[]][]): string[] {
  for (const [isApplicable, findWords] of lookups) {
    const words = isApplicable ? findWords() : [];
    if (words.length > 0) return words;
  }
  return [];
}

function guessEnglishWords(word: string, { lexicon, isLast }: WordContext): string[] {
  const consonantKey = getConsonantKey(word);
  return runLookups(
    [isLast, () => lexicon.findCompletion(word)],
    [true, () => lexicon.findCorrection(word, word.length >= MIN_ONE_EDIT_LENGTH ? 1 : 0)],
    [
      consonantKey.length >= MIN_GUESS_LENGTH,
      () => lexicon.getWords(CONSONANT_KEY_PREFIX + consonantKey),
    ],
    [word.length >= MIN_TWO_EDIT_LENGTH, () => lexicon.findCorrection(word, 2)],
  );
}

function guessHindiWords(word: string, { lexicon, isLast }: WordContext): string[] {
  const key = getPhoneticKey(word);
  const words = runLookups(
    [isLast && key.length >= MIN_GUESS_LENGTH, () => lexicon.findCompletion(key)],
    [key.length >= MIN_ONE_EDIT_LENGTH, () => lexicon.findCorrection(key, 1)],
  );
  return selectNearestWords(word, words);
}

/** Two known words typed without a space, such as "answersheet" or "सूचनाआयोग". */
function splitCompound(word: string, lexicon: Lexicon): string[] {
  for (let index = MIN_GUESS_LENGTH; index < word.length - MIN_GUESS_LENGTH; index++) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every((part) => lexicon.hasTerm(getTermByScript(part)))) return parts;
  }
  return [];
}

function findHomophones(word: string, { lexicon, language }: WordContext): string[] {
  const key = getPhoneticKey(word);
  const isPlausible =
    isPronounceable(word) && (language === 'hi' || key.length >= MIN_GUESS_LENGTH);
  return isPlausible ? selectNearestWords(word, lexicon.getWords(key)) : [];
}

function getStopTerms(word: string, { language, lexicon }: WordContext): string[] {
  const isEnglishWord = language === 'en' && lexicon.hasTerm(getEnglishTerm(word));
  return [
    ...(ENGLISH_STOP_WORDS.has(word) ? [getEnglishTerm(word)] : []),
    ...(HINDI_STOP_WORDS.has(word) && !isEnglishWord ? [getHindiTerm(word)] : []),
  ];
}

function toQueryWord(readings: string[], isExact: boolean): QueryWord {
  return { terms: [...new Set(readings.map(getTermByScript))], isExact };
}

/** Reads a normalized word as typed, else by sound, else as a typo. A compound gives two words. */
export function resolveWord(word: string, context: WordContext): QueryWord[] {
  const { lexicon, language } = context;
  const stopTerms = getStopTerms(word, context);
  if (stopTerms.length > 0) return [{ terms: stopTerms, isExact: true }];

  if (lexicon.hasTerm(getTermByScript(word))) {
    // In a Hindi sentence, "sale" or "mile" is probably not the English word.
    const isAmbiguous = language === 'hi' && !isDevanagari(word);
    return [toQueryWord([word, ...(isAmbiguous ? findHomophones(word, context) : [])], true)];
  }

  const mayBeHindi = language !== 'en' || isDevanagari(word);
  const homophones = findHomophones(word, context);
  if (homophones.length > 0 && language === 'hi') return [toQueryWord(homophones, true)];
  if (!context.shouldGuess || !isPronounceable(word)) return [toQueryWord([], false)];

  const englishWords = guessEnglishWords(word, context);
  if (homophones.length > 0 && (mayBeHindi || englishWords.length === 0)) {
    return [toQueryWord([...homophones, ...englishWords], false)];
  }
  const guesses = [...englishWords, ...(mayBeHindi ? guessHindiWords(word, context) : [])];
  const parts = guesses.length === 0 ? splitCompound(word, lexicon) : [];
  return parts.length > 0
    ? parts.map((part) => toQueryWord([part], false))
    : [toQueryWord(guesses, false)];
}
