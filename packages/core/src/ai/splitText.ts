/** In order of preference: paragraph, line, sentence, word. */
const BOUNDARIES = ['\n\n', '\n', '। ', '. ', ' '];

/** The end of the best boundary in the second half of `text`, or its length if it has none. */
function findSplitIndex(text: string): number {
  for (const boundary of BOUNDARIES) {
    const index = text.lastIndexOf(boundary);
    if (index >= text.length / 2) return index + boundary.length;
  }
  return text.length;
}

/** Splits `text` into parts of at most `maxLength` code points whose concatenation is `text`. */
export function splitText(text: string, maxLength: number): string[] {
  const prefix = [...text].slice(0, maxLength).join('');
  if (prefix === text) return [text];
  const splitIndex = findSplitIndex(prefix);
  return [text.slice(0, splitIndex), ...splitText(text.slice(splitIndex), maxLength)];
}
