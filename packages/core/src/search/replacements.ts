export type Replacement = [pattern: RegExp, replacement: string];

/** Applies `replacements` in order, each to the result of the previous one. */
export function applyReplacements(word: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    word,
  );
}
