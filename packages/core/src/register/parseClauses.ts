import { REFUSAL_CLAUSES, type RefusalClause } from '../cases/refusalGrounds';
import { toComparisonKey } from './parseChoice';

const CLAUSE_PATTERN = /\b(?:8 (?:1 )?[a-j]|7 9|9|11|24)\b/g;

/** The refusal clauses that `text` cites, as in `u/s 8(1)(j), 8(d) and 11`. */
export function parseClauses(text: string): RefusalClause[] {
  const textWithoutDates = text.replace(/\d\d?[./-]\d\d?[./-]\d{2,4}/g, '');
  const keys = (toComparisonKey(textWithoutDates).match(CLAUSE_PATTERN) ?? []).map((key) =>
    key.replace(/^8 (?!1)/, '8 1 '),
  );
  return REFUSAL_CLAUSES.filter((clause) => keys.includes(toComparisonKey(clause)));
}
