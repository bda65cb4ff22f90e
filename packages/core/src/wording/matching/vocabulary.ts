import { transliterateWord } from '../../search/phoneticKey';
import { isDevanagari, normalizeText } from '../../search/text';
import { type Match, matchAny, Pattern } from './pattern';
import type { RuleLanguage, Token } from './question';
import { getDevanagariKey, getEnglishKey, getRomanKey } from './wordKeys';

interface PhraseWord {
  keys: Set<string>;
  isOptional: boolean;
}

type Phrase = PhraseWord[];

function getHindiKeys(word: string): string[] {
  if (!isDevanagari(word)) return [getRomanKey(word)];
  const spelling = transliterateWord(word);
  // Typists keep the inherent vowel after a final conjunct: पत्र is "patra".
  const spellings = /\u094d[यरव]$/.test(word) ? [spelling, `${spelling}a`] : [spelling];
  return [getDevanagariKey(word), ...spellings.map(getRomanKey)];
}

const KEY_GETTERS: Record<RuleLanguage, (word: string) => string[]> = {
  en: (word) => [getEnglishKey(word)],
  hi: getHindiKeys,
};

/** Indexes the phrases of `source` by the keys of their first word. */
function indexPhrases(source: string, language: RuleLanguage): Map<string, Phrase[]> {
  const index = new Map<string, Phrase[]>();
  for (const entry of normalizeText(source).replace(/\|\s+/g, '|').split(',')) {
    const phrase = (entry.match(/\S+/g) ?? []).map((word) => ({
      keys: new Set(word.replace('?', '').split('|').flatMap(KEY_GETTERS[language])),
      isOptional: word.endsWith('?'),
    }));
    for (const key of phrase[0]?.keys ?? []) index.set(key, [...(index.get(key) ?? []), phrase]);
  }
  return index;
}

function matchPhrase(
  phrase: Phrase,
  tokens: Token[],
  first: number,
  language: RuleLanguage,
): Match | null {
  let next = first;
  for (const { keys, isOptional } of phrase) {
    const token = tokens[next];
    if (
      token &&
      token.sentenceIndex === tokens[first]?.sentenceIndex &&
      keys.has(token.keys[language])
    )
      next += 1;
    else if (!isOptional) return null;
  }
  return { first, last: next - 1 };
}

function matchVocabulary(source: string, language: RuleLanguage): Pattern {
  let index: Map<string, Phrase[]> | undefined;
  return new Pattern(({ tokens }) => {
    const matches: Match[] = [];
    tokens.forEach(({ keys }, first) => {
      if (!keys[language]) return;
      index ??= indexPhrases(source, language);
      index.get(keys[language])?.forEach((phrase) => {
        const match = matchPhrase(phrase, tokens, first, language);
        if (match) matches.push(match);
      });
    });
    return matches;
  });
}

/**
 * Matches any of the comma-separated `phrases`. Within a phrase, `a|b` is either word, a trailing
 * `?` makes a word after the first optional, and `#` is any number. A singular matches its plural.
 */
export function matchEnglish(phrases: string): Pattern {
  return matchVocabulary(phrases, 'en');
}

/** As `matchEnglish`. A Devanagari word also matches its romanised spellings. */
export function matchHindi(phrases: string): Pattern {
  return matchVocabulary(phrases, 'hi');
}

export function matchWords(englishPhrases: string, hindiPhrases: string): Pattern {
  return matchAny(matchEnglish(englishPhrases), matchHindi(hindiPhrases));
}
