import { getConsonantKey, getPhoneticKey } from '../search/phoneticKey';
import { stemEnglishWord, stemHindiWord } from '../search/stem';
import { isDevanagari } from '../search/text';

/** What a term is evidence for. `id` is a subject id, an authority id, a state code or empty. */
export interface Target {
  kind: 'subject' | 'authorityName' | 'authorityTopic' | 'state' | 'rural' | 'ignored';
  id: string;
}

/** A topic says what the problem is, as opposed to who or where. */
export function isTopic({ kind }: Target): boolean {
  return kind === 'subject' || kind === 'authorityTopic';
}

export const TERM_WEIGHTS = {
  /** Settles the subject by itself. */
  defining: 12,
  /** Names one authority, or a private body that it regulates. */
  name: 9,
  strong: 6,
  /** Names a kind of state office, which people often mention only as where they complained. */
  genericName: 5,
  weak: 3,
  /** Too general to suggest a subject, but separates subjects that have other evidence. */
  supporting: 2,
};

/** A feature is the number of a word or a concept. The first is the term's key, and is omitted. */
export type IndexedTerm = [
  targetIndex: number,
  weight: number,
  isOrdered: 0 | 1,
  ...otherFeatures: number[],
];

export interface RoutingIndex {
  targets: Target[];
  /** Keys come from the functions below. A common word's exact key may have no features. */
  featuresByKey: Partial<Record<string, number[]>>;
  termsByFeature: IndexedTerm[][];
  /** Space-separated words that a typing mistake may be corrected to, by first letter. */
  spellingsByInitial: Partial<Record<string, string>>;
}

/** Shorter keys are shared by too many unrelated words. */
const MIN_HINDI_STEM_LENGTH = 4;
const MIN_PHONETIC_KEY_LENGTH = 3;
const MIN_CONSONANT_KEY_LENGTH = 5;

function prefixKey(prefix: string, key: string, minLength: number): string {
  return key.length < minLength ? '' : prefix + key;
}

// Index keys of a normalized word, strictest first. An empty key is never indexed.

export function getExactKey(word: string): string {
  return `=${word}`;
}

export function getStemKey(word: string): string {
  return isDevanagari(word)
    ? prefixKey('-', stemHindiWord(word), MIN_HINDI_STEM_LENGTH)
    : `-${stemEnglishWord(word)}`;
}

export function getSoundKey(word: string): string {
  return prefixKey('~', getPhoneticKey(word), MIN_PHONETIC_KEY_LENGTH);
}

export function getLoanwordKey(word: string): string {
  return prefixKey('#', getConsonantKey(word), MIN_CONSONANT_KEY_LENGTH);
}
