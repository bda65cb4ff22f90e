import { isStopWord } from '../search/stopWords';
import { tokenizeText } from '../search/text';
import type { Authority } from './authority';

const DEFAULT_SUGGESTION_COUNT = 6;

/** 0 when `searchNames` do not match. Earlier names (the short name, then the full ones) rank higher. */
function scoreNames(searchNames: string[], query: string, contentWords: string[]): number {
  if (searchNames.includes(query) || searchNames.includes(query.replaceAll(' ', ''))) return 4;
  const prefixIndex = searchNames.findIndex((name) => name.startsWith(query));
  if (prefixIndex >= 0) return 2 + 1 / (prefixIndex + 1);
  const allNames = ` ${searchNames.join(' ')}`;
  return Number(
    contentWords.length > 0 && contentWords.every((word) => allNames.includes(` ${word}`)),
  );
}

/** Completions for a partly typed name, short name or alias in either language, best first. */
export function suggestAuthorities(
  authorities: readonly Authority[],
  text: string,
  maxCount = DEFAULT_SUGGESTION_COUNT,
): Authority[] {
  const words = tokenizeText(text);
  const query = words.join(' ');
  if (query.length < 2) return [];
  const contentWords = words.filter((word) => !isStopWord(word));
  return authorities
    .map((authority) => ({
      authority,
      score: scoreNames(authority.searchNames, query, contentWords),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, maxCount)
    .map(({ authority }) => authority);
}
