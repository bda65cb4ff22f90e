import type { Language } from '../language';
import type { Lexicon } from './lexicon';
import { type QueryWord, resolveWord } from './resolveWord';
import { findSectionReferences } from './sectionReference';
import { ENGLISH_STOP_WORDS, HINDI_STOP_WORDS } from './stopWords';
import { isDevanagari, normalizeText, tokenizeText } from './text';

/** Characters past this limit are ignored. */
export const MAX_QUERY_LENGTH = 2000;
/** A longer query is pasted text, where spelling correction costs much and adds little. */
const MAX_CORRECTED_WORD_COUNT = 40;
const MAX_WORD_LENGTH = 30;

const HINDI_LETTER_NAME = '(?:ए|बी|सी|डी|ई|एफ|जी|एच|आई|एल|एम|एन|ओ|पी|आर|एस|टी|यू|वी)';
/** Such as "p.i.o" and "सी बी आई". */
const SPELT_ACRONYM_PATTERN = new RegExp(
  `(?<![\\p{L}\\p{M}])(?:[a-z](?:\\.[a-z])+|${HINDI_LETTER_NAME}(?:[. ]{1,2}${HINDI_LETTER_NAME}){2,})(?![\\p{L}\\p{M}])`,
  'gu',
);

export interface Query {
  words: QueryWord[];
  /** For each section reference, its provisions from the most specific. */
  references: string[][];
}

/** Decides by script and function words, then by whether most words can only be Hindi. */
function detectLanguage(words: string[], lexicon: Lexicon): Language | undefined {
  const englishCount = words.filter((word) => ENGLISH_STOP_WORDS.has(word)).length;
  const hindiCount = words.filter(
    (word) => HINDI_STOP_WORDS.has(word) || isDevanagari(word),
  ).length;
  if (englishCount !== hindiCount) return englishCount > hindiCount ? 'en' : 'hi';

  const isKnownWord = (word: string, language: Language): boolean =>
    resolveWord(word, { lexicon, language, isLast: false, shouldGuess: false }).every(
      ({ isExact }) => isExact,
    );
  const romanizedCount = words.filter(
    (word) => !isKnownWord(word, 'en') && isKnownWord(word, 'hi'),
  ).length;
  return romanizedCount > 1 && romanizedCount >= words.length / 2 ? 'hi' : undefined;
}

/** Reads `text` as section references and the terms that its other words may stand for. */
export function parseQuery(text: string, lexicon: Lexicon): Query {
  const normalizedText = normalizeText(text.trim().slice(0, MAX_QUERY_LENGTH));
  const references = findSectionReferences(normalizedText);
  const prose = references
    .reduceRight(
      (rest, { start, end }) => `${rest.slice(0, start)} ${rest.slice(end)}`,
      normalizedText,
    )
    .replace(SPELT_ACRONYM_PATTERN, (acronym) => acronym.replace(/[. ]/g, ''));
  const words = tokenizeText(prose).filter((word) => word.length <= MAX_WORD_LENGTH);
  const context = {
    lexicon,
    language: detectLanguage(words, lexicon),
    shouldGuess: words.length <= MAX_CORRECTED_WORD_COUNT,
  };
  return {
    words: words.flatMap((word, index) =>
      resolveWord(word, { ...context, isLast: index === words.length - 1 }),
    ),
    references: references.map(({ provisions }) => provisions),
  };
}
