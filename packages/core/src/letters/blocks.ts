import type { Language } from '../language';
import { BLANK, type Letter, type LetterBlock, type Optional } from './letter';

export function fillBlank(text: string | undefined): string {
  return text?.trim() || BLANK;
}

/** The non-empty, trimmed lines of `texts`. */
export function toLines(...texts: Optional<string>[]): string[] {
  return texts
    .flatMap((text) => (text || '').split(/[\r\n]/))
    .map((line) => line.trim())
    .filter(Boolean);
}

export function joinSentences(...sentences: Optional<string>[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function createParagraph(...lines: Optional<string>[]): Optional<LetterBlock> {
  const text = toLines(...lines).join('\n');
  return text && { type: 'paragraph', text };
}

export function formatItemLabel(number: number): string {
  return `${number}.`;
}

/** For a list under a numbered heading. */
export function formatSubitemLabel(number: number): string {
  return `(${number})`;
}

/** Numbers the non-empty `texts` from 1. */
export function createList(
  texts: Optional<string>[],
  formatLabel = formatItemLabel,
): Optional<LetterBlock> {
  const items = texts
    .map((text) => toLines(text).join('\n'))
    .filter(Boolean)
    .map((text, index) => ({ label: formatLabel(index + 1), text }));
  return items.length > 0 && { type: 'list', items };
}

/** A heading and its list, or nothing when the list is empty. */
export function createSection(heading: string, texts: Optional<string>[]): LetterBlock[] {
  const list = createList(texts);
  return list ? [{ type: 'heading', text: heading }, list] : [];
}

/** Like `createSection`, for items that have their own numbers. */
export function createNumberedSection(
  heading: string,
  entries: readonly { number: number; text: string }[],
): LetterBlock[] {
  const items = entries.map(({ number, text }) => ({
    label: formatItemLabel(number),
    text: toLines(text).join('\n'),
  }));
  return items.length > 0
    ? [
        { type: 'heading', text: heading },
        { type: 'list', items },
      ]
    : [];
}

export function createLetter(language: Language, blocks: Optional<LetterBlock>[]): Letter {
  return { language, blocks: blocks.filter((block) => typeof block === 'object') };
}
