import { REFUSAL_CLAUSES, type RefusalClause } from '../cases/refusalGrounds';
import { findSectionReferences } from '../search/sectionReference';
import { normalizeText } from '../search/text';
import { toComparisonKey } from './parseChoice';

const CLAUSE_PATTERN = /\b(?:8 (?:1 )?[a-j]|7 9|9|11|24)\b/g;

/** The rest of `text` from its first mention of a section. Earlier numbers may be of questions. */
export function findCitation(text = ''): string | undefined {
  return /(?:u\/s|\bsec|\bs\.|धारा|\b[78] ?\().*/i.exec(text)?.[0];
}

/** The refusal clauses that `text` cites, as in `u/s 8(1)(j), 8(d) and 11`. */
export function parseClauses(text: string): RefusalClause[] {
  const textWithoutDates = text.replace(/\d\d?[./-]\d\d?[./-]\d{2,4}/g, '');
  const keys = (toComparisonKey(textWithoutDates).match(CLAUSE_PATTERN) ?? []).map((key) =>
    key.replace(/^8 (?!1)/, '8 1 '),
  );
  // These include clauses with Hindi letters, but not the bare numbers of a list.
  const provisions = findSectionReferences(normalizeText(textWithoutDates)).flatMap(
    (reference) => reference.provisions,
  );
  return REFUSAL_CLAUSES.filter(
    (clause) => provisions.includes(clause) || keys.includes(toComparisonKey(clause)),
  );
}
