import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addCalendarDays } from '../../src/dates/calendarDate';
import { getDailyCard } from '../../src/guide/dailyCard';

const rotation = ['a', 'b', 'c'].map((articleId) => ({ articleId, text: articleId }));

describe('getDailyCard', () => {
  it('shows every card once in any run of as many days, past or future', () => {
    fc.assert(
      fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayOffset) => {
        const articleIds = rotation.map(
          (_, index) =>
            getDailyCard(rotation, addCalendarDays('2027-01-01', dayOffset + index)).articleId,
        );
        expect(articleIds.sort()).toEqual(['a', 'b', 'c']);
      }),
    );
  });

  it('rejects an empty rotation', () => {
    expect(() => getDailyCard([], '2027-01-01')).toThrow(RangeError);
  });
});
