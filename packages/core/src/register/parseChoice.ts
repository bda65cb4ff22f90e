import { tokenizeText } from '../search/text';
import { type Choices, REGISTER_WORDING } from './wording';

/** Spellings besides those of an export, separated by `|`. */
const SYNONYMS: { [Field in keyof Choices]: Partial<Record<Choices[Field], string>> } = {
  status: { closed: 'case closed|withdrawn|समाप्त' },
  outcome: {
    supplied:
      'supplied|provided|given|answered|information supplied|information provided|सूचना दी गई',
    partlySupplied: 'partial|partly supplied|partly provided|partially provided|आंशिक',
    refused: 'rejected|denied|अस्वीकृत|अस्वीकार|खारिज',
    returned: 'returned|वापस',
  },
  level: {
    central: 'centre|center|union|central government|केंद्रीय|केंद्र सरकार',
    state: 'state government|राज्य सरकार',
  },
  direction: { outgoing: 'outgoing|outward|जावक', incoming: 'received|inward|प्राप्त|आवक' },
};

/** The words of `text`, without letter case, punctuation or spelling variants of Devanagari. */
export function toComparisonKey(text: string): string {
  return tokenizeText(text).join(' ');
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

/** Matches the whole of `text`, so that "not supplied" is never read as "supplied". */
export function parseChoice<Field extends keyof Choices>(
  field: Field,
  text: string,
): Choices[Field] | undefined {
  return CHOICES_BY_SPELLING.get(`${field} ${toComparisonKey(text)}`) as Choices[Field] | undefined;
}
