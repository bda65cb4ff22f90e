import { findOccurrences, indexPositions, type Occurrence } from './findOccurrences';
import { type ProblemWord, readProblemWords } from './problemWords';
import {
  type IndexedTerm,
  isTopic,
  type RoutingIndex,
  type Target,
  TERM_WEIGHTS,
} from './routingIndex';

export interface TermMatch extends Target {
  weight: number;
  /** Indexes of the matched words. */
  positions: number[];
  role?: ProblemWord['role'];
  isSupporting: boolean;
}

const GAP_FACTOR = 0.85;
const BONUS_PER_EXTRA_WORD = 0.05;
const SUBSUMED_FACTOR = 0.5;
/** A phrase overrides a word in it unless it is much weaker than the word. */
const MIN_SUBSUMING_RATIO = 0.75;
const ROLE_FACTORS = { landmark: 0.3, payee: 0.5 };
/** A guessed word must not select an authority or a state. */
const MIN_NAME_CERTAINTY = 0.8;

function createMatch(
  target: Target,
  termWeight: number,
  { positions, certainty, gap }: Occurrence,
  words: ProblemWord[],
): TermMatch {
  const roles = positions.map((position) => words[position]?.role);
  const role = findMatchRole(target, roles);
  const lengthFactor = 1 + BONUS_PER_EXTRA_WORD * (positions.length - 1);
  const contextFactor = GAP_FACTOR ** gap * (role ? ROLE_FACTORS[role] : 1);
  const weight = termWeight * certainty * lengthFactor * contextFactor;
  return {
    ...target,
    positions,
    role,
    weight,
    isSupporting: termWeight === TERM_WEIGHTS.supporting,
  };
}

/** Repeating a term adds no evidence, so only its best occurrence is kept. */
function findRawMatches(words: ProblemWord[], index: RoutingIndex): TermMatch[] {
  const positionsByFeature = indexPositions(words);
  function matchTerm(feature: number, term: IndexedTerm): TermMatch[] {
    const [targetIndex, termWeight, isOrdered, ...otherFeatures] = term;
    const target = index.targets[targetIndex];
    if (!target || !otherFeatures.every((other) => positionsByFeature.has(other))) return [];
    return findOccurrences({ words, positionsByFeature }, feature, otherFeatures, isOrdered === 1)
      .filter(({ certainty }) => isTopic(target) || certainty >= MIN_NAME_CERTAINTY)
      .map((occurrence) => createMatch(target, termWeight, occurrence, words))
      .sort(compareWeights)
      .slice(0, 1);
  }
  return [...positionsByFeature.keys()].flatMap((feature) =>
    (index.termsByFeature[feature] ?? []).flatMap((term) => matchTerm(feature, term)),
  );
}

/** Heaviest first. */
export function compareWeights(first: TermMatch, second: TermMatch): number {
  return second.weight - first.weight;
}

function findMatchRole(target: Target, roles: ProblemWord['role'][]): ProblemWord['role'] {
  if (target.kind === 'authorityName') return roles.find(Boolean);
  return isTopic(target) && roles.at(-1) === 'landmark' ? 'landmark' : undefined;
}

function isInside(inner: TermMatch, outer: TermMatch): boolean {
  return (
    inner.positions.length < outer.positions.length &&
    inner.positions.every((position) => outer.positions.includes(position))
  );
}

export function hasSharedWord(first: TermMatch, second: TermMatch): boolean {
  return first.positions.some((position) => second.positions.includes(position));
}

/** A longer term overrides the words in it: "SSC board" is not the Staff Selection Commission. */
function applyLongerMatches(match: TermMatch, matches: TermMatch[]): TermMatch[] {
  const isIgnored = matches.some(
    (other) => other.kind === 'ignored' && hasSharedWord(match, other) && !isInside(other, match),
  );
  if (isIgnored || (match.kind === 'authorityName' && match.role === 'landmark')) return [];
  const longerMatches = matches.filter((other) => isInside(match, other));
  const longerNames = longerMatches.filter(({ kind }) => kind === 'authorityName');
  // "Rajasthan board" is in Rajasthan, but "Punjab National Bank" does not locate anything.
  if (match.kind === 'state') {
    return longerNames.some(({ weight, role }) => role ?? weight > TERM_WEIGHTS.strong)
      ? []
      : [match];
  }
  if (!isTopic(match)) return longerNames.length > 0 ? [] : [match];
  const isSubsumed =
    (longerNames.length > 0 && match.weight < TERM_WEIGHTS.name) ||
    longerMatches.some(
      (other) => isTopic(other) && other.weight >= match.weight * MIN_SUBSUMING_RATIO,
    );
  return [isSubsumed ? { ...match, weight: match.weight * SUBSUMED_FACTOR } : match];
}

/** The indexed terms that `text` contains, heaviest first. */
export function matchTerms(text: string, index: RoutingIndex): TermMatch[] {
  const matches = findRawMatches(readProblemWords(text, index), index);
  return matches.flatMap((match) => applyLongerMatches(match, matches)).sort(compareWeights);
}
