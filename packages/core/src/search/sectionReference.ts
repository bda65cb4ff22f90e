import type { TextRange } from './text';

/** Clauses (a) to (n) as the Hindi Act letters them, then as the Latin letters are pronounced. */
const HINDI_CLAUSE_SERIES = [
  'क ख ग घ ङ च छ ज झ ञ ट ठ ड ढ'.split(' '),
  'ए बी सी डी ई एफ जी एच आई जे'.split(' '),
];

const WORD_END = '(?![\\p{L}\\p{M}\\d])';
const SEPARATOR = '[\\s.-]{0,2}';
const CLAUSE = `[a-n]|${HINDI_CLAUSE_SERIES.flat().join('|')}`;
/** In "section 6 I want" and "8(1) a company", the letter is not a clause. */
const ONE_LETTER_WORD = '\\.?\\s[ai]\\s[a-z]';
const SECTION_LABEL = 'se[ck][a-z]{0,2}(?:ion|oin|on|in|an)s?|sect?|u/s|s|dh?aa?ra+|धारा|सेक्शन|कलम';
const OTHER_LABEL = 'rules?|article|art|niyam|नियम|अनुच्छेद';

const REFERENCE_PATTERN = new RegExp(
  `(?<![\\p{L}\\p{M}\\d]|[\\d)]\\s?\\()(?:(?:(${SECTION_LABEL})|(${OTHER_LABEL}))${SEPARATOR}(?:no${SEPARATOR})?)?` +
    '(3[01]|[12]\\d|[1-9])' +
    `(?:\\s?[([]\\s?(\\d{1,2})\\s?(?:[)\\]]|$)|[\\s.-](\\d)(?!\\d)|(\\d)(?=\\s?\\(?[a-j]${WORD_END}))?` +
    `(?:\\s?[([]\\s?(${CLAUSE})\\s?(?:[)\\]]|$)|(?!${ONE_LETTER_WORD})${SEPARATOR}(${CLAUSE})${WORD_END})?` +
    `(?:(?<=[)\\]])|${WORD_END})`,
  'giu',
);

export interface SectionReference extends TextRange {
  /** The provision and those that contain it, most specific first: 8(1)(j), 8(1), 8. */
  provisions: string[];
}

function toLatinClause(clause: string): string {
  const index = Math.max(...HINDI_CLAUSE_SERIES.map((series) => series.indexOf(clause)));
  return index < 0 ? clause.toLowerCase() : String.fromCharCode('a'.charCodeAt(0) + index);
}

function listProvisions(section: string, subsection?: string, clause?: string): string[] {
  // People write "8(j)" for 8(1)(j). Only section 2 has clauses outside a subsection.
  const impliedSubsection = clause && section !== '2' ? '1' : undefined;
  const provisions = [section];
  for (const part of [subsection ?? impliedSubsection, clause && toLatinClause(clause)]) {
    if (part) provisions.unshift(`${provisions[0]}(${part})`);
  }
  return provisions;
}

/**
 * References to the Act in `text`, whose digits must be ASCII. A number counts when it follows a
 * word for "section", has a bracketed or attached part, or is the whole text.
 */
export function findSectionReferences(text: string): SectionReference[] {
  return Array.from(text.matchAll(REFERENCE_PATTERN)).flatMap((match) => {
    const [reference, sectionLabel, otherLabel, section = ''] = match;
    const subsection = match[4] ?? match[5] ?? match[6];
    const clause = match[7] ?? match[8];
    const isReference =
      Boolean(sectionLabel ?? (subsection && clause)) ||
      /[([]|\d[a-j]$/.test(reference) ||
      reference === text.trim();
    if (otherLabel || !isReference) return [];
    return {
      provisions: listProvisions(section, subsection, clause),
      start: match.index,
      end: match.index + reference.length,
    };
  });
}
