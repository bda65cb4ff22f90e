/**
 * The kinds of index term, which never collide: English stems are lower case, Hindi phonetic keys
 * are upper case, and function words, concepts and provisions each have a prefix.
 */
import type { Language } from '../language';
import { getPhoneticKey } from './phoneticKey';
import { stemEnglishWord } from './stem';
import { ENGLISH_STOP_WORDS, HINDI_STOP_WORDS } from './stopWords';
import { isDevanagari } from './text';

const STOP_WORD_PREFIX = '~';

export function getEnglishTerm(word: string): string {
  return ENGLISH_STOP_WORDS.has(word) ? STOP_WORD_PREFIX + word : stemEnglishWord(word);
}

export function getHindiTerm(word: string): string {
  return (HINDI_STOP_WORDS.has(word) ? STOP_WORD_PREFIX : '') + getPhoneticKey(word);
}

/** The term of a word in edited text, where Latin letters mean English. */
export function getTermByScript(word: string): string {
  return isDevanagari(word) ? getHindiTerm(word) : getEnglishTerm(word);
}

export function isStopTerm(term: string): boolean {
  return term.startsWith(STOP_WORD_PREFIX);
}

export function getConceptTerm(conceptId: string): string {
  return `#${conceptId}`;
}

export function getProvisionTerm(provision: string): string {
  return `§${provision}`;
}

/** The language that script and function words indicate, or undefined when they do not decide. */
export function detectLanguage(words: string[]): Language | undefined {
  const englishCount = words.filter((word) => ENGLISH_STOP_WORDS.has(word)).length;
  const hindiCount = words.filter(
    (word) => HINDI_STOP_WORDS.has(word) || isDevanagari(word),
  ).length;
  if (englishCount === hindiCount) return undefined;
  return englishCount > hindiCount ? 'en' : 'hi';
}
