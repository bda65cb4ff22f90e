import { getConsonantKey, getPhoneticKey, transliterateWord } from '../search/phoneticKey';
import { isDevanagari, isNumeral } from '../search/text';

// A term is enclosed in spaces, so ` term` tests for a prefix and ` term ` for equality. Phonetic
// terms are tagged with their script and queried only from the other: "rail" must not find "real".

const MIN_PHONETIC_PREFIX_LENGTH = 4;
const MIN_CONSONANT_KEY_LENGTH = 3;
const DEVANAGARI_TAG = '~';
const LATIN_TAG = '^';
const CONSONANT_TAG = '#';

/** The indexed terms of a normalized `word`, as one string. */
export function getIndexTerms(word: string): string {
  if (isNumeral(word)) return ` ${word} `;
  const tag = isDevanagari(word) ? DEVANAGARI_TAG : LATIN_TAG;
  const terms = [word, tag + getPhoneticKey(word), tag + CONSONANT_TAG + getConsonantKey(word)];
  if (isDevanagari(word)) terms.push(tag + transliterateWord(word));
  return ` ${terms.join(' ')} `;
}

/** A normalized query `word` matches the index terms that contain any of these substrings. */
export function getQueryPatterns(word: string): string[] {
  const patterns = [` ${word}`];
  if (isNumeral(word)) return patterns;
  const tag = isDevanagari(word) ? LATIN_TAG : DEVANAGARI_TAG;
  const latinPrefix = isDevanagari(word) ? transliterateWord(word) : tag + word;
  if (!latinPrefix) return patterns;
  const phoneticKey = getPhoneticKey(word);
  const terminator = phoneticKey.length < MIN_PHONETIC_PREFIX_LENGTH ? ' ' : '';
  patterns.push(` ${latinPrefix}`, ` ${tag}${phoneticKey}${terminator}`);
  const consonantKey = getConsonantKey(word);
  if (consonantKey.length >= MIN_CONSONANT_KEY_LENGTH) {
    patterns.push(` ${tag}${CONSONANT_TAG}${consonantKey} `);
  }
  return patterns;
}
