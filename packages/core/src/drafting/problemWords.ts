import { loadLexicon } from '../search/lexicon';
import { MAX_QUERY_LENGTH } from '../search/query';
import { ENGLISH_STOP_WORDS, HINDI_STOP_WORDS, isStopWord } from '../search/stopWords';
import { isDevanagari, tokenizeText } from '../search/text';
import {
  getExactKey,
  getLoanwordKey,
  getSoundKey,
  getStemKey,
  type RoutingIndex,
} from './routingIndex';

/** Certainty, above 0 and at most 1, by feature. */
type Readings = Map<number, number>;

interface Guess {
  features: number[];
  isReliable: boolean;
}

export interface ProblemWord {
  isStopWord: boolean;
  /** The readings that can match a one-word term. */
  readings: Readings;
  /** Includes looser readings, which the other words of a phrase confirm. */
  phraseReadings: Readings;
  /** `landmark` in "near the school"; `payee` in "not credited to my SBI account". */
  role?: 'landmark' | 'payee';
}

/** A `doubtful` defining term weighs less than a strong term spelt exactly. */
const CERTAINTIES = { exact: 1, stem: 0.95, probable: 0.85, doubtful: 0.35 };

// A guess from a short key or word is often another word: अर्थ sounds like आरटीई.
const MIN_RELIABLE_SOUND_KEY_LENGTH = 6;
const MIN_CROSS_SCRIPT_KEY_LENGTH = 5;
const MIN_RELIABLE_CORRECTION_LENGTH = 8;
const MIN_CORRECTED_WORD_LENGTH = 5;

const ANUSVARA = '\u0902';

const LANDMARK_PREPOSITIONS = new Set(['near', 'behind', 'opposite', 'beside', 'front']);
const LANDMARK_POSTPOSITIONS = new Set(
  tokenizeText('paas pas samne saamne peeche piche bagal पास सामने पीछे बगल'),
);
const GENITIVE_MARKERS = new Set(['ke', 'k', 'के']);
const ACCOUNT_WORDS = new Set(tokenizeText('account khata khate खाता खाते अकाउंट'));

function findRole(words: string[], index: number): ProblemWord['role'] {
  const [next = '', afterNext = ''] = words.slice(index + 1, index + 3);
  const followsPreposition = words
    .slice(Math.max(0, index - 3), index)
    .some(
      (word, offset, previousWords) =>
        LANDMARK_PREPOSITIONS.has(word) && isNounPhraseStart(previousWords.slice(offset + 1)),
    );
  if (followsPreposition || (GENITIVE_MARKERS.has(next) && LANDMARK_POSTPOSITIONS.has(afterNext))) {
    return 'landmark';
  }
  return ACCOUNT_WORDS.has(next) || ACCOUNT_WORDS.has(afterNext) ? 'payee' : undefined;
}

/** True for determiners followed by at most one modifier, as in "the railway". */
function isNounPhraseStart(words: string[]): boolean {
  return words.slice(0, -1).every(isStopWord);
}

function correctSpelling(word: string, index: RoutingIndex): string | undefined {
  if (word.length < MIN_CORRECTED_WORD_LENGTH) return undefined;
  const candidates = (index.spellingsByInitial[word.charAt(0)] ?? '')
    .split(' ')
    .filter((spelling) => Math.abs(spelling.length - word.length) <= 1)
    // One edit cannot change both the second letter and the last of a word this long.
    .filter((spelling) => spelling[1] === word[1] || spelling.at(-1) === word.at(-1));
  const entries = candidates.map((spelling) => [spelling]);
  return loadLexicon({ terms: [], entries }).findCorrection(word, 1)[0];
}

function createReadings(features: number[] | undefined, certainty: number): Readings {
  return new Map(features?.map((feature) => [feature, certainty]));
}

/** Other spellings that `word` may be, most reliable first. */
function listGuesses(word: string, isEnglish: boolean, index: RoutingIndex): Guess[] {
  const soundKey = getSoundKey(word);
  const isSoundReliable = soundKey.length >= MIN_RELIABLE_SOUND_KEY_LENGTH;
  return [
    { key: isSoundReliable || !isEnglish ? soundKey : '', isReliable: isSoundReliable },
    {
      key: getExactKey(correctSpelling(word, index) ?? word),
      isReliable: word.length >= MIN_RELIABLE_CORRECTION_LENGTH,
    },
    { key: getLoanwordKey(word), isReliable: false },
  ]
    .map(({ key, isReliable }) => ({ features: index.featuresByKey[key] ?? [], isReliable }))
    .filter(({ features }) => features.length > 0)
    .sort((first, second) => Number(second.isReliable) - Number(first.isReliable));
}

function readWord(word: string, isEnglishText: boolean, index: RoutingIndex): ProblemWord {
  const exactFeatures = index.featuresByKey[getExactKey(word)];
  const exact = createReadings(exactFeatures, CERTAINTIES.exact);
  if (isStopWord(word) || exactFeatures?.length === 0) {
    return { isStopWord: isStopWord(word), readings: exact, phraseReadings: exact };
  }
  const stemFeatures = index.featuresByKey[getStemKey(word)];
  const stem = createReadings(stemFeatures, CERTAINTIES.stem);
  if (exact.size + stem.size > 0) {
    // A phrase may be indexed in only one script, although this word is known in the other.
    const soundKey = getSoundKey(word);
    const soundFeatures =
      soundKey.length < MIN_CROSS_SCRIPT_KEY_LENGTH ? [] : index.featuresByKey[soundKey];
    const phraseReadings = new Map([
      ...createReadings(soundFeatures, CERTAINTIES.probable),
      ...stem,
      ...exact,
    ]);
    // Only a plural ending is safe to remove from a lone Hindi word: लगाना is not a form of लगान.
    const isStemReliable = !isDevanagari(word) || word.endsWith(ANUSVARA);
    const inexact = isStemReliable ? stem : createReadings(stemFeatures, CERTAINTIES.doubtful);
    return { isStopWord: false, readings: exact.size > 0 ? exact : inexact, phraseReadings };
  }
  const guesses = listGuesses(word, isEnglishText && !isDevanagari(word), index);
  const [best] = guesses;
  return {
    isStopWord: false,
    readings: createReadings(
      best?.features,
      CERTAINTIES[best?.isReliable ? 'probable' : 'doubtful'],
    ),
    phraseReadings: createReadings(
      guesses.flatMap(({ features }) => features),
      CERTAINTIES.probable,
    ),
  };
}

/** Splits a problem into words, and finds the indexed words and concepts that each may stand for. */
export function readProblemWords(text: string, index: RoutingIndex): ProblemWord[] {
  const words = tokenizeText(
    text
      .slice(0, MAX_QUERY_LENGTH)
      .replace(/\b(?:[a-z]\.)+[a-z]\b/gi, (acronym) => acronym.replaceAll('.', '')),
  );
  const countWordsIn = (stopWords: ReadonlySet<string>): number =>
    words.filter((word) => stopWords.has(word)).length;
  const isEnglishText = countWordsIn(ENGLISH_STOP_WORDS) > countWordsIn(HINDI_STOP_WORDS);
  // Lower-case "fir" in romanised Hindi means "then".
  const meansReport = isEnglishText || /\bF\.?I\.?R\b/.test(text);
  return words.map((word, position) => ({
    ...readWord(word === 'fir' && meansReport ? 'एफआईआर' : word, isEnglishText, index),
    role: findRole(words, position),
  }));
}
