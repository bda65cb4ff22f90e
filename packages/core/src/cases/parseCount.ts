import { normalizeText } from '../search/text';

/** Reads a whole number such as `120`, `1,200` or `१२०`. NaN for anything else. */
export function parseCount(text: string): number {
  return Number(
    /^(?:\d{1,6}|\d{1,3},\d{3})$/.exec(normalizeText(text).trim())?.[0].replace(',', ''),
  );
}
