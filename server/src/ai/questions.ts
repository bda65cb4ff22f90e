const ITEM_NUMBER_PATTERN = /^(?:\*\*)?\p{Nd}{1,2}[.)।](?:\*\*)?\s+/u;

/** The items of the numbered list in `text`. Indented lines continue the item above them. */
export function extractQuestions(text: string): string[] {
  const entries = text
    .replace(/^[ \t]+(?=\p{Nd}{1,2}[.)।]\s)/gmu, '')
    .split(/\n(?=\S)/)
    .map((entry) => entry.replace(/\s+/g, ' ').trim());
  return entries
    .filter((entry) => ITEM_NUMBER_PATTERN.test(entry))
    .map((entry) => entry.replace(ITEM_NUMBER_PATTERN, '').replaceAll('**', ''));
}
