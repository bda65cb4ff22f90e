// Separate from template.ts, so that validating a case does not load the date parser at launch.

/** Double brackets, which ordinary text such as "[sic]" or "8(1)[j]" does not use. */
export const UNFILLED_BLANK_PATTERN = /\[\[([^[\]\n]*)\]\]/g;

export function listUnfilledLabels(text: string): string[] {
  return [...new Set(Array.from(text.matchAll(UNFILLED_BLANK_PATTERN), (match) => match[1] ?? ''))];
}
