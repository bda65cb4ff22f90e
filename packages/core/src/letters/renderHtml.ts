import { escape } from 'html-escaper';

import { renderHtmlDocument } from '../htmlDocument';
import type { Letter, LetterBlock } from './letter';

/** The least text of the body that shares a page with the signature. */
const MIN_SIGNED_CHARACTER_COUNT = 200;

// System fonts only: Noto on Android and Linux, Kohinoor on iOS, Nirmala on Windows.
export const LETTER_STYLES = `
@page { size: A4; margin: 20mm 20mm 20mm 25mm; }
body { margin: 0; color: #000; background: #fff; }
.letter {
  font: 11pt/1.45 Roboto, 'Helvetica Neue', Arial, 'Noto Sans Devanagari', 'Kohinoor Devanagari',
    'Nirmala UI', sans-serif;
  overflow-wrap: anywhere;
}
.letter:lang(hi) { line-height: 1.6; }
.letter p { margin: 0 0 9pt; white-space: pre-wrap; orphans: 2; widows: 2; }
.letter .subject { font-weight: bold; }
.letter .heading { font-weight: bold; margin-bottom: 4pt; }
.letter .item { padding-left: 24pt; margin-bottom: 4pt; break-inside: avoid; }
.letter .item.last { margin-bottom: 9pt; }
.letter .label { float: left; width: 24pt; margin-left: -24pt; }
.letter .group { break-inside: avoid; }
.letter .signature {
  display: flex; flex-direction: row-reverse; align-items: flex-end; gap: 24pt; padding-top: 6pt;
  break-inside: avoid;
}
.letter .signature > * { flex: 1; min-width: 0; }
.letter .closing { margin-bottom: 34pt; }
`;

/** A paragraph or list item: the unit of page layout. */
interface Row {
  type: LetterBlock['type'];
  html: string;
  characterCount: number;
}

function renderParagraph(className: string, text: string): string {
  return `<p class="${className}">${escape(text)}</p>`;
}

function createRows(block: LetterBlock): Row[] {
  const { type } = block;
  switch (type) {
    case 'list':
      return block.items.map(({ label, text }, index) => {
        const className = index === block.items.length - 1 ? 'item last' : 'item';
        const html = `<p class="${className}"><span class="label">${escape(label)}</span>${escape(text)}</p>`;
        return { type, html, characterCount: text.length };
      });
    case 'signature': {
      const closing = renderParagraph('closing', block.closing);
      const signer = renderParagraph('paragraph', block.signerLines.join('\n'));
      const placeAndDate = renderParagraph('paragraph', block.placeAndDateLines.join('\n'));
      const html = `<div class="signature"><div>${closing}${signer}</div>${placeAndDate}</div>`;
      return [{ type, html, characterCount: 0 }];
    }
    default:
      return [{ type, html: renderParagraph(type, block.text), characterCount: block.text.length }];
  }
}

/**
 * Rows that must share a page: a heading with the row after it, and the signature (or the last row)
 * with the end of the body. Wrappers are used because WebKit ignores `break-after: avoid`.
 */
function groupRows(rows: Row[]): Row[][] {
  const signatureIndex = rows.findLastIndex((row) => row.type === 'signature');
  const signedIndex = signatureIndex < 0 ? rows.length - 1 : signatureIndex;
  const groups: Row[][] = [];
  let signedCharacterCount = 0;
  for (const [index, row] of [...rows.entries()].reverse()) {
    const isSigned = index < signedIndex && signedCharacterCount < MIN_SIGNED_CHARACTER_COUNT;
    if (isSigned) signedCharacterCount += row.characterCount;
    const [nextGroup] = groups;
    if (nextGroup && (isSigned || row.type === 'heading')) nextGroup.unshift(row);
    else groups.unshift([row]);
  }
  return groups;
}

/** The letter as an element, for a document that includes `LETTER_STYLES`. All text is escaped. */
export function renderLetterElement(letter: Letter): string {
  const groups = groupRows(letter.blocks.flatMap(createRows)).map((rows) => {
    const html = rows.map((row) => row.html).join('\n');
    return rows.length > 1 ? `<div class="group">${html}</div>` : html;
  });
  return `<article class="letter" lang="${letter.language}">\n${groups.join('\n')}\n</article>`;
}

/** A self-contained A4 document, which loads nothing. */
export function renderLetterHtml(letter: Letter): string {
  return renderHtmlDocument({
    language: letter.language,
    styles: LETTER_STYLES,
    bodyHtml: renderLetterElement(letter),
  });
}
