import type { ProblemWord } from './problemWords';

interface IndexedText {
  words: ProblemWord[];
  positionsByFeature: Map<number, number[]>;
}

export interface Occurrence {
  /** Word indexes, in the order of the term's words. */
  positions: number[];
  /** That of the least certain word. */
  certainty: number;
  /** The number of other content words between the first and the last. */
  gap: number;
}

const MAX_GAP = 4;
/** In words of any kind. It also bounds the work on a long, repetitive text. */
const MAX_DISTANCE = 12;

export function indexPositions(words: ProblemWord[]): IndexedText['positionsByFeature'] {
  const positionsByFeature = new Map<number, number[]>();
  words.forEach(({ phraseReadings }, position) => {
    for (const feature of phraseReadings.keys()) {
      positionsByFeature.set(feature, [...(positionsByFeature.get(feature) ?? []), position]);
    }
  });
  return positionsByFeature;
}

function countGap(words: ProblemWord[], positions: number[]): number {
  const start = Math.min(...positions);
  return words
    .slice(start, Math.max(...positions))
    .filter((word, offset) => !word.isStopWord && !positions.includes(start + offset)).length;
}

/** The next word if it has `feature`. One stop word between two content words is skipped. */
function findFollowing(
  { words }: IndexedText,
  positions: number[],
  feature: number,
): number | undefined {
  const last = Math.max(...positions);
  const [current, next, afterNext] = words.slice(last, last + 3);
  if (next?.phraseReadings.has(feature)) return last + 1;
  const canSkip = next?.isStopWord && !current?.isStopWord && !afterNext?.isStopWord;
  return canSkip && afterNext?.phraseReadings.has(feature) ? last + 2 : undefined;
}

function findNearest(text: IndexedText, positions: number[], feature: number): number | undefined {
  const [start = 0] = positions;
  return (text.positionsByFeature.get(feature) ?? [])
    .filter(
      (position) => Math.abs(position - start) <= MAX_DISTANCE && !positions.includes(position),
    )
    .map((position) => ({ position, gap: countGap(text.words, [...positions, position]) }))
    .filter(({ gap }) => gap <= MAX_GAP)
    .sort((first, second) => first.gap - second.gap)[0]?.position;
}

/** The occurrences of a term: adjacent words when `isOrdered`, else nearby words in any order. */
export function findOccurrences(
  text: IndexedText,
  firstFeature: number,
  otherFeatures: number[],
  isOrdered: boolean,
): Occurrence[] {
  const findNext = isOrdered ? findFollowing : findNearest;
  const readingKind = otherFeatures.length > 0 ? 'phraseReadings' : 'readings';
  const getCertainty = (position: number, feature: number): number =>
    text.words[position]?.[readingKind].get(feature) ?? 0;
  return (text.positionsByFeature.get(firstFeature) ?? []).flatMap((start) => {
    const positions = [start];
    let certainty = getCertainty(start, firstFeature);
    for (const feature of otherFeatures) {
      const position = findNext(text, positions, feature);
      if (position === undefined) return [];
      positions.push(position);
      certainty = Math.min(certainty, getCertainty(position, feature));
    }
    return certainty > 0 ? [{ positions, certainty, gap: countGap(text.words, positions) }] : [];
  });
}
