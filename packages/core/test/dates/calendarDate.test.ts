import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { addCalendarDays, countDaysBetween, toLocalDateTime } from '../../src/dates/calendarDate';
import { formatDate, formatTime } from '../../src/dates/formatDate';

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Kolkata', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    test('day arithmetic equals zone-free arithmetic', () => {
      vi.stubEnv('TZ', timeZone);
      const getDate = (offset) =>
        new Date(Date.UTC(2005, 9, 12 + offset)).toISOString().slice(0, 10);
      fc.assert(
        fc.property(fc.nat(12_000), fc.integer({ min: -400, max: 400 }), (offset, dayCount) => {
          expect(addCalendarDays(getDate(offset), dayCount)).toBe(getDate(offset + dayCount));
          expect(countDaysBetween(getDate(offset), getDate(offset + dayCount))).toBe(dayCount);
        }),
      );
    });
  },
);

test('the Indian date is used before 05:30, when the UTC date is a day behind', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  expect(toLocalDateTime(new Date('2026-02-28T18:50:00Z'))).toEqual({
    date: '2026-03-01',
    time: '00:20',
  });
});

test('dates and times are formatted in the given language', () => {
  expect(formatDate('2027-01-08', 'en')).toBe('8 January 2027');
  expect(formatDate('2026-12-31', 'en', 'short')).toBe('31 Dec');
  expect(formatDate('2026-04-05', 'hi')).toBe('5 अप्रैल 2026');
  expect(formatTime('00:20', 'en')).toBe('12:20 am');
  expect(formatTime('12:05', 'en')).toBe('12:05 pm');
  expect(formatTime('16:30', 'hi')).toBe('शाम 4:30 बजे');
});
