import type { Language } from '../language';
import { toLines } from './blocks';
import { COMMON_WORDING } from './commonParts';
import type { Letter, LetterBlock, ListItem } from './letter';

const LIST_ITEM_PATTERN = /^(\(?[0-9०-९]{1,2}[.)])\s+(\S.*)$/;
const HEADING_PATTERN = /^.{1,40}:$/;
const NUMBERED_HEADING_PATTERN = /^\d{1,2}\. .{1,100}:$/;

/** Labels of every language are recognised, because users mix them. */
function startsWithLabel(text: string, key: 'subjectLabel' | 'placeLabel' | 'dateLabel'): boolean {
  return Object.values(COMMON_WORDING).some((wording) => text.startsWith(wording[key]));
}

function isClosing(paragraph: string): boolean {
  const [firstLine] = toLines(paragraph);
  return Object.values(COMMON_WORDING).some(({ closing }) => firstLine === closing);
}

function parseListItems(lines: string[]): ListItem[] {
  const items: ListItem[] = [];
  for (const line of lines) {
    const [, label, text] = LIST_ITEM_PATTERN.exec(line) ?? [];
    const previous = items.at(-1);
    if (label && text) items.push({ label, text });
    else if (previous) previous.text += `\n${line.trim()}`;
  }
  return items;
}

function parseParagraph(text: string): LetterBlock[] {
  const lines = text.split('\n');
  // Inside a paragraph a list must follow a colon: "12. Gandhi Marg" in an address is no list.
  const listIndex = lines.findIndex(
    (line, index) =>
      LIST_ITEM_PATTERN.test(line) && (index === 0 || lines[index - 1]?.endsWith(':')),
  );
  if (listIndex >= 0) {
    const list: LetterBlock = { type: 'list', items: parseListItems(lines.slice(listIndex)) };
    return [...parseParagraph(lines.slice(0, listIndex).join('\n')), list];
  }
  if (!text) return [];
  if (startsWithLabel(text, 'subjectLabel')) return [{ type: 'subject', text }];
  return [{ type: HEADING_PATTERN.test(text) ? 'heading' : 'paragraph', text }];
}

/** A numbered line that ends with a colon is a heading, unless a colon introduces it as a list. */
function parseBody(paragraphs: string[]): LetterBlock[] {
  return paragraphs.flatMap((text, index) =>
    NUMBERED_HEADING_PATTERN.test(text) && !paragraphs[index - 1]?.endsWith(':')
      ? { type: 'heading', text }
      : parseParagraph(text),
  );
}

/** `paragraphs` starts with the closing. Any that follow the place and date stay ordinary text. */
function parseSignature(paragraphs: string[]): LetterBlock[] {
  const remaining = [...paragraphs];
  const [closing = '', ...signerLines] = toLines(remaining.shift());
  if (signerLines.length === 0) signerLines.push(...toLines(remaining.shift()));
  const [next = ''] = remaining;
  const hasPlaceOrDate = startsWithLabel(next, 'placeLabel') || startsWithLabel(next, 'dateLabel');
  const placeAndDateLines = hasPlaceOrDate ? toLines(remaining.shift()) : [];
  return [
    { type: 'signature', closing, signerLines, placeAndDateLines },
    ...remaining.flatMap(parseParagraph),
  ];
}

/**
 * Recovers blocks from plain text, so that an edited or filed letter prints like a generated one.
 * It inverts `renderLetterText`, and for any other text changes only white space.
 */
export function parseLetterText(text: string, language: Language): Letter {
  const paragraphs = text
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => line.trimEnd())
    .join('\n')
    .trim()
    .split(/\n{2,}/);
  const closingIndex = paragraphs.findLastIndex(isClosing);
  if (closingIndex < 0) return { language, blocks: parseBody(paragraphs) };
  const body = parseBody(paragraphs.slice(0, closingIndex));
  return { language, blocks: [...body, ...parseSignature(paragraphs.slice(closingIndex))] };
}
