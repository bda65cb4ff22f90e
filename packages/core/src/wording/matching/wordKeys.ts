import { applyReplacements, type Replacement } from '../../search/replacements';

/**
 * Folds plurals and, in long words, doubled consonants and interior vowels ("explaination").
 * Other endings stay distinct, since the rules tell "prepare" from "prepared".
 */
export function getEnglishKey(word: string): string {
  if (word.length <= 3) return word;
  const singular = word
    .replace(/ies$/, 'y')
    .replace(/(ss|ch|sh|x)es$/, '$1')
    .replace(/([^s])s$/, '$1');
  if (singular.length < 7) return singular;
  const key = singular.replace(/([^aeiou])\1/g, '$1');
  if (key.length < 7) return key;
  // The first vowel stays, or "valuation" would equal "violation".
  const headLength = key.search(/[aeiou]/) + 1;
  const interior = key
    .slice(headLength, -1)
    .replace(/[aeiou]+/g, '_')
    .replace(/z/g, 's');
  return key.slice(0, headLength) + interior + key.slice(-1);
}

const DEVANAGARI_VARIANTS: Replacement[] = [
  [/\u0902|[नम]\u094d/g, ''],
  [/\u0940/g, '\u093f'],
  [/\u0942/g, '\u0941'],
  [/\u0949/g, '\u093e'],
  [/ई|(?!^)यि/g, 'इ'],
  [/(?!^)ये/g, 'ए'],
  [/ऊ/g, 'उ'],
  [/ऑ/g, 'आ'],
  [/[शष]/g, 'स'],
  [/ण/g, 'न'],
];

/** Folds nasal marks, vowel length, sibilants and glides (गयी, गई). */
export function getDevanagariKey(word: string): string {
  return applyReplacements(word, DEVANAGARI_VARIANTS);
}

const ROMAN_VARIANTS: Replacement[] = [
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/q/g, 'k'],
  [/ph/g, 'f'],
  [/sh(?!r)/g, 's'],
  [/(.)\1+/g, '$1'],
  [/m(?=[bp])/g, 'n'],
  [/(e|ei|ai|..o|yu|hi|hu)n$/, '$1'],
  [/(?!^)y(?=[ei])|(?<=i)y/g, ''],
  [/[ae]ie?/g, 'e'],
  [/[ao]u/g, 'o'],
  [/(?!^)a(?!$)/g, ''],
];

/** Folds the spellings of a romanised Hindi word (bataye, btaiye, batayein). The final vowel marks mood and tense, so it stays. */
export function getRomanKey(word: string): string {
  return applyReplacements(word, ROMAN_VARIANTS);
}
