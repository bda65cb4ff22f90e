import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createEmptyProgress, mergeProgress } from '../../src/learning/progress';

function createAttempt(minute, id = `attempt-${minute}`) {
  const at = new Date(minute * 60_000).toISOString();
  return { id, courseId: 'basics', score: 70, passed: true, at };
}

const progressRecords = fc.record({
  courseId: fc.constant('basics'),
  completedLessonIds: fc.subarray(['a', 'b', 'c', 'd']),
  latestAttempt: fc.option(fc.nat(20).map((minute) => createAttempt(minute))),
});

describe('mergeProgress', () => {
  it('is an idempotent, commutative and associative union', () => {
    fc.assert(
      fc.property(progressRecords, progressRecords, progressRecords, (first, second, third) => {
        const merged = mergeProgress(first, second);
        expect(new Set(merged.completedLessonIds)).toEqual(
          new Set([...first.completedLessonIds, ...second.completedLessonIds]),
        );
        expect(mergeProgress(merged, second)).toEqual(merged);
        expect(mergeProgress(second, first)).toEqual(merged);
        expect(mergeProgress(merged, third)).toEqual(
          mergeProgress(first, mergeProgress(second, third)),
        );
      }),
    );
  });

  it.each([
    ['the later attempt', createAttempt(2), createAttempt(1), 0],
    ['the incoming attempt at an equal time', createAttempt(1, 'b'), createAttempt(1, 'a'), 1],
    ['the incoming copy of one attempt', createAttempt(2, 'a'), createAttempt(1, 'a'), 1],
  ])('keeps %s', (_, current, incoming, expectedIndex) => {
    const empty = createEmptyProgress('basics');
    const merged = mergeProgress(
      { ...empty, latestAttempt: current },
      { ...empty, latestAttempt: incoming },
    );
    expect(merged.latestAttempt).toBe([current, incoming][expectedIndex]);
  });
});
