/**
 * The kinds of index term, which never collide: English stems, Devanagari stems, upper-case
 * phonetic keys (for Hindi words known only in romanised form), and, each with its own prefix,
 * stop words, concepts and provisions.
 */
import { getPhoneticKey } from './phoneticKey';
import { stemEnglishWord, stemHindiWord } from './stem';
import { ENGLISH_STOP_WORDS, HINDI_STOP_WORDS } from './stopWords';
import { isDevanagari } from './text';

const STOP_WORD_PREFIX = '~';

export function getEnglishTerm(word: string): string {
  return ENGLISH_STOP_WORDS.has(word) ? STOP_WORD_PREFIX + word : stemEnglishWord(word);
}

export function getHindiTerm(word: string): string {
  if (HINDI_STOP_WORDS.has(word)) return STOP_WORD_PREFIX + getPhoneticKey(word);
  return isDevanagari(word) ? stemHindiWord(word) : word;
}

/** The term of a word of the lexicon or of an article, where lower-case Latin means English. */
export function getTermByScript(word: string): string {
  return /^[a-z]/.test(word) ? getEnglishTerm(word) : getHindiTerm(word);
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
