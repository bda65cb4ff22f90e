import SearchableMap from 'minisearch/SearchableMap';

import { transliterateWord } from './phoneticKey';
import { isDevanagari } from './text';

export interface LexiconData {
  terms: string[];
  /**
   * An English word, or a phonetic or consonant key followed by the words that have it.
   * Ordered most probable first.
   */
  entries: string[][];
}

/** Lookups take an English spelling or a key, and give the words of the best entry. */
export interface Lexicon {
  hasTerm(term: string): boolean;
  getWords(spelling: string): string[];
  findCompletion(prefix: string): string[];
  /** The first letter must match. A transposition is always allowed. */
  findCorrection(spelling: string, maxDistance: number): string[];
}

/** Marks a consonant key, which the lexicon holds as another spelling of an English word. */
export const CONSONANT_KEY_PREFIX = '=';

/** Replacing a letter of a shorter word usually gives an unrelated word: hide, hike. */
const MIN_SUBSTITUTION_LENGTH = 5;
const MAX_HOMOPHONE_DISTANCE = 8;

function listTranspositions(spelling: string): string[] {
  return Array.from(
    spelling.slice(2),
    (letter, index) =>
      spelling.slice(0, index + 1) +
      letter +
      spelling.charAt(index + 1) +
      spelling.slice(index + 3),
  );
}

function romanizeWord(word: string): string {
  if (isDevanagari(word)) return transliterateWord(word);
  return word.replace(/aa/g, 'a').replace(/ee/g, 'i').replace(/oo/g, 'u').replace(/w/g, 'v');
}

/** Those of `words`, which share a key, that are spelt most like `typedWord`: paisa is पैसा, not पेशी. */
export function selectNearestWords(typedWord: string, words: string[]): string[] {
  if (words.length < 2) return words;
  const spellings = new SearchableMap<null>();
  for (const word of words) spellings.set(romanizeWord(word), null);
  const matches = spellings.fuzzyGet(romanizeWord(typedWord), MAX_HOMOPHONE_DISTANCE);
  const distances = words.map((word) => matches.get(romanizeWord(word))?.[1] ?? Infinity);
  return words.filter((_, index) => distances[index] === Math.min(...distances));
}

export function loadLexicon({ terms, entries }: LexiconData): Lexicon {
  const termSet = new Set(terms);
  const indexBySpelling = new Map<string, number>();
  entries.forEach((entry, index) => indexBySpelling.set(entry[0] ?? '', index));
  const treesByInitial = new Map<string, SearchableMap<number>>();

  /** The spellings with the first letter of `text`. Built on demand, to keep loading quick. */
  function getSpellingTree(text: string): SearchableMap<number> {
    const initial = text.charAt(0);
    const tree = treesByInitial.get(initial) ?? new SearchableMap<number>();
    if (tree.size === 0) {
      indexBySpelling.forEach((index, spelling) => {
        if (spelling[0] === initial) tree.set(spelling, index);
      });
      if (tree.size > 0) treesByInitial.set(initial, tree);
    }
    return tree;
  }

  function getIndexes(spellings: string[]): number[] {
    return spellings.flatMap((spelling) => indexBySpelling.get(spelling) ?? []);
  }

  function getBestWords(indexes: number[]): string[] {
    const entry = entries[Math.min(...indexes)] ?? [];
    return entry.length > 1 ? entry.slice(1) : entry;
  }

  return {
    hasTerm: (term) => termSet.has(term),
    getWords: (spelling) => getBestWords(getIndexes([spelling])),
    findCompletion: (prefix) =>
      getBestWords([...getSpellingTree(prefix).atPrefix(prefix).values()]),
    findCorrection(spelling, maxDistance) {
      const indexes = getIndexes(listTranspositions(spelling));
      for (let distance = 1; distance <= maxDistance && indexes.length === 0; distance++) {
        for (const [candidate, [index]] of getSpellingTree(spelling).fuzzyGet(spelling, distance)) {
          const isPlausible =
            candidate.length !== spelling.length || spelling.length >= MIN_SUBSTITUTION_LENGTH;
          if (isPlausible) indexes.push(index);
        }
      }
      return getBestWords(indexes);
    },
  };
}
