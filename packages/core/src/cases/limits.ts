export const MAX_QUESTION_COUNT = 20;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_NOTE_LENGTH = 5000;

/** The length that limits and counters use: Unicode code points, not UTF-16 units. */
export function countCharacters(text: string): number {
  return text.length - (text.match(/[\u{10000}-\u{10FFFF}]/gu)?.length ?? 0);
}
