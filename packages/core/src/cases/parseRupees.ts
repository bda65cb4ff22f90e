import { normalizeText } from '../search/text';

const AMOUNT_PATTERN =
  /^(?:₹|rs\.?|inr|रु\.?)?\s*((?:\d{1,9}|\d{1,3}(?:,\d{2,3}){0,2},\d{3})(?:\.\d{1,2})?)\s*(?:\/-|rs\.?|rupees|रु\.?|रुपये|रुपए)?$/;

/** Reads `1300`, `Rs. 1,300/-` or `₹१३००`. NaN for anything else, including the ambiguous `12,50`. */
export function parseRupees(text: string): number {
  return Number(AMOUNT_PATTERN.exec(normalizeText(text).trim())?.[1]?.replaceAll(',', ''));
}
