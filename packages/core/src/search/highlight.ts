import type { ConceptMatcher } from './concepts';
import { findSectionReferences } from './sectionReference';
import { getConceptTerm, getProvisionTerm, getTermByScript, isStopTerm } from './terms';
import { findTokens, type TextRange } from './text';

/** Sorts `ranges` and joins those that overlap or have only white space between them. */
function mergeRanges(text: string, ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && text.slice(previous.end, start).trim() === '') {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

/** The words, concept phrases and section references of `text` that are among `queryTerms`. */
export function findHighlights(
  text: string,
  queryTerms: ReadonlySet<string>,
  findConcepts: ConceptMatcher,
): TextRange[] {
  const tokens = findTokens(text).map((token) => ({ ...token, term: getTermByScript(token.word) }));
  const conceptTokens = findConcepts(tokens.map(({ term }) => [term]))
    .filter(({ conceptId }) => queryTerms.has(getConceptTerm(conceptId)))
    .map(({ start, end }) => tokens.slice(start, end))
    .filter((phrase) => !phrase.every(({ term }) => isStopTerm(term)));
  return mergeRanges(text, [
    ...tokens.filter(({ term }) => queryTerms.has(term)),
    ...conceptTokens.flat(),
    ...findSectionReferences(text).filter(({ provisions }) =>
      provisions.some((provision) => queryTerms.has(getProvisionTerm(provision))),
    ),
  ]);
}
