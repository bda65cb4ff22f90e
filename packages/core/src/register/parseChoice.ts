import { normalizeText, tokenizeText } from '../search/text';
import { memoizeByCell } from './memoizeByCell';
import { type Choices, REGISTER_WORDING } from './wording';

/** Spellings besides those of an export, separated by `|`. */
const SYNONYMS: { [Field in keyof Choices]: Partial<Record<Choices[Field], string>> } = {
  status: { closed: 'case closed|withdrawn|समाप्त' },
  outcome: {},
  level: {
    central: 'centre|center|union|central government|केंद्रीय|केंद्र सरकार',
    state: 'state government|राज्य सरकार',
  },
  direction: { outgoing: 'outgoing|outward|जावक', incoming: 'received|inward|प्राप्त|आवक' },
  flag: { yes: 'y|true|1|हा', no: 'n|false|0' },
};

/** The words of `text`, without letter case, punctuation or spelling variants of Devanagari. */
export const toComparisonKey = memoizeByCell((text): string => tokenizeText(text).join(' '));

/** Matches a comparison key that has one of `words`, which are separated by `|`. */
export function createWordPattern(words: string): RegExp {
  return new RegExp(`(?:^| )(?:${normalizeText(words)})(?: |$)`);
}

const CHOICES_BY_SPELLING = new Map(
  (Object.keys(SYNONYMS) as (keyof Choices)[]).flatMap((field) =>
    [SYNONYMS, ...Object.values(REGISTER_WORDING)]
      .flatMap((source) => Object.entries(source[field]))
      .flatMap(([choice, spellings]) =>
        spellings
          .split('|')
          .map((text): [string, string] => [`${field} ${toComparisonKey(text)}`, choice]),
      ),
  ),
);

/** Matches the whole of `text`, so that "not closed" is never read as "closed". */
export function parseChoice<Field extends keyof Choices>(
  field: Field,
  text: string,
): Choices[Field] | undefined {
  return CHOICES_BY_SPELLING.get(`${field} ${toComparisonKey(text)}`) as Choices[Field] | undefined;
}
