import { toAsciiDigits } from '../digits';

/** A run of letters, with inner apostrophes and joiners, or a run of digits with group commas. */
const WORD_PATTERN = /\p{L}(?:[\p{L}\p{M}]|\u200c|\u200d|['’](?=\p{L}))*|\p{Nd}+(?:,\p{Nd}{3})*/gu;
const NORMALIZED_ASCII_PATTERN = /^[a-z0-9 ]*$/;

/** Offsets in UTF-16 code units; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  /** The normalized form of the text in the range. */
  word: string;
}

/**
 * Folds letter case, compatibility forms, Latin accents, apostrophes, joiners, Devanagari digits,
 * the nukta, and the three spellings of a nasal (केन्द्र and केंद्र, माँग and मांग).
 */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (NORMALIZED_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return toAsciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u093c|[\u200b-\u200d]|['’\u00ad\ufeff]/g, '')
    .replace(/\u0901|[ङञणन]\u094d(?=[क-घच-झट-ढत-ध])|म\u094d(?=[प-भ])/g, '\u0902');
}

/** The words of `text` with their offsets in it. */
export function findTokens(text: string): Token[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    word: normalizeText(match[0].replaceAll(',', '')),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** The normalized words of `text`. */
export function tokenizeText(text: string): string[] {
  return (normalizeText(text).match(WORD_PATTERN) ?? []).map((word) => word.replaceAll(',', ''));
}

export function isDevanagari(word: string): boolean {
  return /[\u0900-\u097f]/.test(word);
}

export function isNumeral(word: string): boolean {
  return /^\d+$/.test(word);
}
