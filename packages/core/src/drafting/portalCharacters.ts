/** Matches one character that the national portal rejects, with any combining marks after it. */
const REJECTED_CHARACTER = /[A-Za-z]\p{M}+|[^A-Za-z0-9,.\-_()/@:&?\\% \n]\p{M}*/gu;

const QUOTATION_MARKS = `'"‘’‚“”„«»\`´ʼ′″`;

/** Equivalents that keep the meaning. A space at either end separates one from adjacent text. */
const EQUIVALENTS: [characters: string, replacement: string][] = [
  [QUOTATION_MARKS, ''],
  ['\u00AD\u200B\u200E\u200F\u2060\uFEFF', ''],
  [';', ', '],
  ['₹₨', ' Rs. '],
  ['‐‑‒–—―−•●▪·', '-'],
  ['[{', '('],
  [']}', ')'],
  ['!।॥', '.'],
  ['…', '...'],
  ['|÷', '/'],
  ['*×', 'x'],
  ['#№', ' No. '],
  ['§', ' section '],
  ['+', ' plus '],
  ['=', ' equals '],
  ['<', ' less than '],
  ['>', ' more than '],
  ['°', ' degrees '],
  ['¼', ' 1/4 '],
  ['½', ' 1/2 '],
  ['¾', ' 3/4 '],
  ...[...'०१२३४५६७८९'].map((digit, value): [string, string] => [digit, String(value)]),
];

const REPLACEMENTS = new Map(
  EQUIVALENTS.flatMap(([characters, replacement]) =>
    [...characters].map((character) => [character, replacement] as const),
  ),
);

/** A run of the source text. Concatenated, the `original` values give the source back. */
export type PortalSegment =
  | { kind: 'accepted' | 'unsupported'; original: string }
  | { kind: 'replaced'; original: string; replacement: string };

function findEquivalent(character: string): string | undefined {
  if (/^\s$/.test(character)) return ' ';
  const unaccentedLetter = /^[A-Za-z](?=[\u0300-\u036F]+$)/.exec(character.normalize('NFD'));
  return unaccentedLetter?.[0] ?? REPLACEMENTS.get(character);
}

/** Drops redundant padding, and keeps a removal from joining two numbers, as in 5'6. */
function adjustSpacing(equivalent: string, previous = '', next = ''): string {
  if (equivalent === '') return /\d/.test(previous) && /\d/.test(next) ? ' ' : '';
  if (equivalent === ' ') return equivalent;
  const padded = /^[\s(]?$/.test(previous) ? equivalent.trimStart() : equivalent;
  return /^[\s.,)]?$/.test(next) ? padded.trimEnd() : padded;
}

/** Splits `text` by whether the portal accepts it, accepts an equivalent, or cannot take it. */
export function segmentForPortal(text: string): PortalSegment[] {
  const segments: PortalSegment[] = [];
  const appendUnchanged = (kind: 'accepted' | 'unsupported', original: string): void => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.kind === kind) lastSegment.original += original;
    else if (original) segments.push({ kind, original });
  };
  let end = 0;
  for (const { 0: original, index } of text.matchAll(REJECTED_CHARACTER)) {
    appendUnchanged('accepted', text.slice(end, index));
    end = index + original.length;
    const equivalent = findEquivalent(original);
    if (equivalent === undefined) {
      appendUnchanged('unsupported', original);
    } else {
      const replacement = adjustSpacing(equivalent, text[index - 1], text[end]);
      segments.push({ kind: 'replaced', original, replacement });
    }
  }
  appendUnchanged('accepted', text.slice(end));
  return segments;
}
