import { toAsciiDigits } from '../digits';

/** Converts Devanagari digits, and removes the invisible format characters that a paste can carry. */
export function normalizeTypedText(text: string): string {
  return toAsciiDigits(text).replace(/\p{Cf}/gu, '');
}

/** As `normalizeTypedText`, and also removes the whitespace and dashes that group a code. */
export function normalizeTypedCode(text: string): string {
  return normalizeTypedText(text).replace(/[\s\p{Pd}]/gu, '');
}
