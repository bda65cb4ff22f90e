import {
  getExactKey,
  getLoanwordKey,
  getSoundKey,
  getStemKey,
  type IndexedTerm,
  isTopic,
  type RoutingIndex,
  type Target,
} from '@arzi/core/drafting/routingIndex';
import { isStopWord } from '@arzi/core/search/stopWords';
import { isDevanagari, tokenizeText } from '@arzi/core/search/text';

import { ContentError } from '../files';
import type { Vocabulary } from './vocabulary';

const CONCEPT_PREFIX = '$';
/** Shorter Latin words are mostly acronyms, which have no other spelling. */
const MIN_INEXACT_LATIN_LENGTH = 5;
const MIN_SPELLING_LENGTH = 6;

function listKeys(word: string, isCommon: boolean): string[] {
  if (isStopWord(word)) return [getExactKey(word)];
  const hasVariants = !isCommon && (isDevanagari(word) || word.length >= MIN_INEXACT_LATIN_LENGTH);
  const inexactKeys = hasVariants ? [getSoundKey(word), getLoanwordKey(word)] : [];
  return [getExactKey(word), getStemKey(word), ...inexactKeys].filter(Boolean);
}

/** Normalized words and `$concept` references. */
function splitTerm(term: string): string[] {
  return term
    .split(' ')
    .flatMap((part) => (part.startsWith(CONCEPT_PREFIX) ? [part] : tokenizeText(part)));
}

/** A stop word, a letter or a small number means something only beside its neighbours. */
function isOrderedTerm(target: Target, parts: string[]): boolean {
  return !isTopic(target) || parts.some((part) => isStopWord(part) || /^(.|\d{1,3})$/.test(part));
}

export function compileRoutingIndex({ groups, concepts, commonWords }: Vocabulary): RoutingIndex {
  const targets = [
    ...new Set(groups.filter(({ terms }) => terms.length > 0).map(({ target }) => target)),
  ];
  const featuresByPart = new Map<string, number>();
  const termsByFeature: IndexedTerm[][] = [];

  function getFeature(part: string, sourcePath: string): number {
    if (part.startsWith(CONCEPT_PREFIX) && !Object.hasOwn(concepts, part.slice(1))) {
      throw new ContentError(sourcePath, `unknown concept "${part}"`);
    }
    const feature = featuresByPart.get(part) ?? termsByFeature.push([]) - 1;
    featuresByPart.set(part, feature);
    return feature;
  }

  for (const { target, weight, terms, sourcePath } of groups) {
    for (const term of terms) {
      const parts = splitTerm(term);
      const [first, ...others] = parts.map((part) => getFeature(part, sourcePath));
      if (first === undefined) throw new ContentError(sourcePath, `term "${term}" has no words`);
      const isOrdered = isOrderedTerm(target, parts) ? 1 : 0;
      termsByFeature[first]?.push([targets.indexOf(target), weight, isOrdered, ...others]);
    }
  }

  const featuresByKey: RoutingIndex['featuresByKey'] = {};
  const spellings = new Set<string>();
  for (const word of commonWords) featuresByKey[getExactKey(word)] = [];
  for (const [part, feature] of featuresByPart) {
    const words = part.startsWith(CONCEPT_PREFIX)
      ? concepts[part.slice(1)]?.flatMap(tokenizeText)
      : [part];
    for (const word of words ?? []) {
      for (const key of listKeys(word, commonWords.has(word))) {
        featuresByKey[key] = [...new Set([...(featuresByKey[key] ?? []), feature])];
      }
      if (word.length >= MIN_SPELLING_LENGTH) spellings.add(word);
    }
  }

  const spellingsByInitial: RoutingIndex['spellingsByInitial'] = {};
  for (const word of spellings) {
    const initial = word.charAt(0);
    spellingsByInitial[initial] = `${spellingsByInitial[initial] ?? ''} ${word}`.trimStart();
  }
  return { targets, featuresByKey, termsByFeature, spellingsByInitial };
}
