import { formatDate } from '../dates/formatDate';
import { type Language, type Localized, mapLanguages } from '../language';
import { parseDate } from '../register/parseDate';
import { type TextRange, tokenizeText } from '../search/text';
import { UNFILLED_BLANK_PATTERN } from './unfilledLabels';

/** `date` is read by `parseDate`. `identifier` is a reference number: no autocorrection. */
export const BLANK_TYPES = ['text', 'identifier', 'date'] as const;

export interface Blank {
  id: string;
  type: (typeof BLANK_TYPES)[number];
  label: Localized;
  /** A valid value. Show it through `formatBlankValue`. */
  example: Localized;
  /** The questions are complete without it. */
  isOptional: boolean;
  /** How far after today a date may be. The default is 0. */
  maxFutureDayCount?: number;
  /** For the last date of a period: the blank that holds its first date. */
  startBlankId?: string;
  /** The noun that every question has beside this blank, such as "police station". */
  adjacentNoun?: Localized;
  /** Other ways to type `adjacentNoun`, in any language. */
  nounSynonyms?: string[];
}

export interface Template {
  subjectId: string;
  /** `{id}` is a blank. A parenthesis that holds a blank is omitted when the blank is empty. */
  questions: Localized[];
  /** Required blanks first. */
  blanks: Blank[];
}

export type BlankValues = Readonly<Partial<Record<string, string>>>;

export interface UnfilledBlank extends TextRange {
  label: string;
}

/** A blank inside its parenthesis (groups 1 to 3), or a bare blank (group 4). */
export const BLANK_PATTERN = /( \([^(){}]*)\{(\w+)\}([^(){}]*\))|\{(\w+)\}/g;

function containsPhrase(text: string, phrase: string): boolean {
  return ` ${tokenizeText(text).join(' ')} `.includes(` ${tokenizeText(phrase).join(' ')} `);
}

/** Removes the noun beside `marker` in `text` if `value` has it or a synonym, so that it prints once. */
function removeAdjacentNoun(text: string, marker: string, blank: Blank, value = ''): string {
  const nouns = Object.values(blank.adjacentNoun ?? {});
  const spellings = [...nouns, ...(blank.nounSynonyms ?? [])];
  if (!spellings.some((noun) => containsPhrase(value, noun))) return text;
  return nouns
    .flatMap((noun) => [`${noun} ${marker}`, `${marker} ${noun}`])
    .reduce((result, phrase) => result.replaceAll(phrase, marker), text);
}

/** The text for a question. It is empty for a date that cannot be read, so the blank stays unfilled. */
export function formatBlankValue(blank: Blank, value: string, language: Language): string {
  if (blank.type !== 'date') return value.trim().replace(/\s+/g, ' ');
  const parsed = parseDate(value);
  return parsed.kind === 'date' ? formatDate(parsed.date, language) : '';
}

/** The template's questions in `language`. An empty required blank becomes `[[its label]]`. */
export function fillTemplate(
  template: Template,
  language: Language,
  values: BlankValues = {},
): string[] {
  function substituteBlank(
    source: string,
    opening = '',
    optionalId = '',
    closing = '',
    requiredId = '',
  ): string {
    const blank = template.blanks.find(({ id }) => id === (optionalId || requiredId));
    if (!blank) throw new Error(`Template ${template.subjectId} does not define blank ${source}`);
    const text = formatBlankValue(blank, values[blank.id] ?? '', language);
    if (text) return opening + text + closing;
    return optionalId ? '' : `[[${blank.label[language]}]]`;
  }
  return template.questions.map((question) =>
    template.blanks
      .reduce(
        (text, blank) => removeAdjacentNoun(text, `{${blank.id}}`, blank, values[blank.id]),
        question[language],
      )
      .replace(BLANK_PATTERN, substituteBlank),
  );
}

/** Works on any text, so it also covers a question or letter that the user has edited. */
export function findUnfilledBlanks(text: string): UnfilledBlank[] {
  return Array.from(text.matchAll(UNFILLED_BLANK_PATTERN), (match) => ({
    label: match[1] ?? '',
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Fills every occurrence of the unfilled blank `label`. An empty `value` changes nothing. */
export function replaceUnfilledBlank(
  text: string,
  label: string,
  blank: Blank,
  value: string,
): string {
  const marker = `[[${label}]]`;
  return removeAdjacentNoun(text, marker, blank, value).replaceAll(
    marker,
    () => value.trim() || marker,
  );
}

/** The blank that has `label` in any language, or a text blank for a label that the user wrote. */
export function findBlankByLabel(templates: readonly Template[], label: string): Blank {
  const blank = templates
    .flatMap(({ blanks }) => blanks)
    .find((candidate) => Object.values(candidate.label).includes(label));
  return {
    id: `[[${label}]]`,
    type: 'text',
    label: mapLanguages(() => label),
    example: mapLanguages(() => ''),
    ...blank,
    isOptional: false,
  };
}
