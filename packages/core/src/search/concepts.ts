export interface ConceptTable {
  /** Concept ids by phrase (terms joined by spaces). Each proper prefix of a phrase is a key too. */
  phrases: Record<string, string[]>;
  /** The concepts that each concept implies. */
  broaderIds: Record<string, string[]>;
}

/** A phrase at word indexes `start` up to, not including, `end`. */
export interface ConceptMatch {
  conceptId: string;
  start: number;
  end: number;
}

/** Finds concepts in a text given as the candidate terms of each word. */
export type ConceptMatcher = (termsByWord: string[][]) => ConceptMatch[];

/** The matcher omits a phrase inside a longer one: "court fee stamp" is not about a court. */
export function createConceptMatcher(table: ConceptTable): ConceptMatcher {
  const phrases = new Map(Object.entries(table.phrases));

  function findPhrases(
    termsByWord: string[][],
    start: number,
    index: number,
    prefix: string,
  ): ConceptMatch[] {
    return (termsByWord[index] ?? []).flatMap((term) => {
      const conceptIds = phrases.get(prefix + term);
      if (!conceptIds) return [];
      return [
        ...conceptIds.map((conceptId) => ({ conceptId, start, end: index + 1 })),
        ...findPhrases(termsByWord, start, index + 1, `${prefix}${term} `),
      ];
    });
  }

  return (termsByWord) => {
    const matches: ConceptMatch[] = [];
    let coveredEnd = 0;
    for (let start = 0; start < termsByWord.length; start++) {
      const candidates = findPhrases(termsByWord, start, start, '');
      const end = Math.max(...candidates.map((match) => match.end));
      if (end <= coveredEnd) continue;
      matches.push(...candidates.filter((match) => match.end === end));
      coveredEnd = end;
    }
    return matches;
  };
}
