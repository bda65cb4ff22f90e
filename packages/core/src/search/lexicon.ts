import SearchableMap from 'minisearch/SearchableMap';

/** A spelling, then its term where that differs. Entries are ordered most probable first. */
export type LexiconEntry = string[];

export interface Lexicon {
  hasTerm(term: string): boolean;
  getTerm(spelling: string): string | undefined;
  /** The term of the most probable spelling that starts with `prefix`. */
  findCompletion(prefix: string): string | undefined;
  /** The term of the nearest spelling with the same first letter. A transposition is one edit. */
  findCorrection(spelling: string, maxDistance: number): string | undefined;
}

/** Marks a consonant key, which the lexicon holds as another spelling of an English word. */
export const CONSONANT_KEY_PREFIX = '=';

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

export function loadLexicon(entries: LexiconEntry[]): Lexicon {
  const terms = new Set(entries.map((entry) => entry.at(-1)));
  let spellingTree: SearchableMap<number> | undefined;

  /** Built on the first unknown word, since a correctly spelt query does not need it. */
  function getSpellingTree(): SearchableMap<number> {
    spellingTree ??= SearchableMap.from(
      entries.map(([spelling = ''], index): [string, number] => [spelling, index]),
    ) as SearchableMap<number>;
    return spellingTree;
  }

  const getFirstTerm = (indexes: number[]): string | undefined =>
    entries[Math.min(...indexes)]?.at(-1);
  const getIndexes = (spellings: string[]): number[] =>
    spellings.flatMap((spelling) => getSpellingTree().get(spelling) ?? []);

  return {
    hasTerm: (term) => terms.has(term),
    getTerm: (spelling) => getFirstTerm(getIndexes([spelling])),
    findCompletion: (prefix) => getFirstTerm([...getSpellingTree().atPrefix(prefix).values()]),
    findCorrection(spelling, maxDistance) {
      const indexes = getIndexes(listTranspositions(spelling));
      for (let distance = 1; distance <= maxDistance && indexes.length === 0; distance++) {
        for (const [candidate, [index]] of getSpellingTree().fuzzyGet(spelling, distance)) {
          if (candidate.charAt(0) === spelling.charAt(0)) indexes.push(index);
        }
      }
      return getFirstTerm(indexes);
    },
  };
}
