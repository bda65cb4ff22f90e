import { applyReplacements, type Replacement } from './replacements';
import { isDevanagari, isNumeral } from './text';

function parseLetterTable(table: string): Map<string, string> {
  return new Map(table.split(' ').map((pair) => [pair.charAt(0), pair.slice(1)]));
}

const LATIN_BY_LETTER = parseLetterTable(
  'कk खkh गg घgh ङn चch छch जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn पp फf बb भbh मm ' +
    'यy रr लl ळl वv शsh षsh सs हh अa आa इi ईi उu ऊu ऋri एe ऐai ऍe ओo औau ऑo ' +
    'ाa िi ीi ुu ूu ृri ेe ैai ॅe ोo ौau ॉo ंn',
);

/** Applied in order. Upper-case C stands for च, so that the rules for Latin c leave it alone. */
const SPELLING_RULES: Replacement[] = [
  [/^n(?:a?hin|a?i)$/, 'nahi'],
  [/c+h+/g, 'C'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/ph/g, 'f'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/([kgjtdbs])h+/g, '$1'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/(.)\1+/g, '$1'],
  [/m(?=[pb])/g, 'n'],
  [/eh(?![aiou])/g, 'ah'],
  [/([aeiou])y(?=[ei])/g, '$1'],
  [/a[ie]|ei|ay$/g, 'e'],
  [/[ao]u/g, 'o'],
  [/y$|(?<![aeiou])ya$/, 'i'],
];

/** Plural, oblique, gender and future-tense endings, after `SPELLING_RULES`. */
const SUFFIX_PATTERN = /(?:en?g[aei]|i?y[ao]n|[eo]n|(?:i?y)?[aeiou]+)$/;
const MIN_STEM_LENGTH = 3;

/** Romanises a normalized Devanagari word the way people type it, without vowel length. */
export function transliterateWord(word: string): string {
  const letters = word.replace(/ज्ञ/g, 'ग्य').replace(/[क-ह](?=\u0902|[अ-ह])/g, '$&अ');
  return Array.from(letters, (letter) => LATIN_BY_LETTER.get(letter) ?? '').join('');
}

function foldSpelling(word: string): string {
  return applyReplacements(isDevanagari(word) ? transliterateWord(word) : word, SPELLING_RULES);
}

/** Typists keep or omit the vowel a freely (jawab, jwab, javaab), so only an initial one counts. */
function removeSchwas(spelling: string): string {
  return spelling.replace(/(?!^)a/g, '').replace(/(.)\1+/g, '$1');
}

/**
 * A stemmed key that the Devanagari and romanised spellings of a normalized Hindi word share:
 * जवाब, jawab and jwaab all give JVB. Keys are upper case, so none equals an English stem.
 */
export function getPhoneticKey(word: string): string {
  if (isNumeral(word)) return word;
  const spelling = foldSpelling(word);
  const suffix = SUFFIX_PATTERN.exec(spelling.slice(1))?.[0] ?? '';
  const stem = removeSchwas(spelling.slice(0, spelling.length - suffix.length));
  // A short stem keeps its ending: पति (husband) and पता (address) must differ.
  const ending = stem.length < MIN_STEM_LENGTH ? suffix.replace(/^en?(?:g[aei])?$/, 'a') : '';
  return (stem + ending).toUpperCase();
}

/** The consonants of a normalized word, which a loanword keeps: penalty and पेनल्टी give PNLT. */
export function getConsonantKey(word: string): string {
  return foldSpelling(
    word
      .replace(/[st]ion/g, 'shan')
      .replace(/g(?=e)/g, 'j')
      .replace(/ture/g, 'char'),
  )
    .replace(/[aeiouy]/g, '')
    .replace(/(.)\1+/g, '$1')
    .toUpperCase();
}
