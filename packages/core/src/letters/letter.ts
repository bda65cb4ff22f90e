import type { Language } from '../language';

/** Stands for a value that the app does not know, to be filled in by hand. */
export const BLANK = '__________';

/** Lets a builder write `condition && value` for an optional part. */
export type Optional<Value> = Value | false | '' | undefined;

export interface ListItem {
  /** `1.` or `(1)`. */
  label: string;
  text: string;
}

/** Texts are plain. They can hold line breaks but no empty line, which separates blocks. */
export type LetterBlock =
  | { type: 'paragraph' | 'subject' | 'heading'; text: string }
  | { type: 'list'; items: ListItem[] }
  | { type: 'signature'; closing: string; signerLines: string[]; placeAndDateLines: string[] };

export interface Letter {
  language: Language;
  blocks: LetterBlock[];
}

/** The lists of a letter that its form shows before the preview. Empty entries are omitted. */
export type LetterOutline = Record<'facts' | 'relief' | 'enclosures', Optional<string>[]>;
