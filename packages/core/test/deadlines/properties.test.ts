import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { deadlineSet } from '../../../../bench/evaluate/deadlines';
import { getAllowedEventTypes } from '../../src/cases/allowedEvents';
import { saveEvent } from '../../src/cases/updateCase';
import { validateEvent } from '../../src/cases/validateEvent';
import { addCalendarDays, countDaysBetween } from '../../src/dates/calendarDate';
import { getNextStep } from '../../src/deadlines/nextStep';
import { getOpenDeadlines } from '../../src/deadlines/openDeadlines';
import { calculateReplyDeadline } from '../../src/deadlines/replyDeadline';
import { buildCase, caseArbitrary, createEvent, getDeadlineDates } from '../cases/caseFixtures';
import { items } from '../fixtures/deadline-cases.json';

const TIME_ZONES = [
  'Asia/Kolkata',
  'America/Los_Angeles',
  'America/Santiago',
  'Pacific/Kiritimati',
];

afterEach(() => vi.unstubAllEnvs());

test.each(TIME_ZONES)('the worked cases are right in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  const results = deadlineSet.getResults(items.map((item) => ({ ...item, expected: undefined })));
  expect(results).toEqual(items.map(({ id, expected }) => ({ id, ...expected })));
});

test('the time zone changes no deadline', () => {
  fc.assert(
    fc.property(caseArbitrary, (record) => {
      const results = TIME_ZONES.map((timeZone) => {
        vi.stubEnv('TZ', timeZone);
        return JSON.stringify(getOpenDeadlines({ ...record }));
      });
      expect(new Set(results).size).toBe(1);
    }),
  );
});

test('the order of entry and the event ids change no date', () => {
  const shuffledCase = caseArbitrary.chain((record) =>
    fc.tuple(
      fc.constant(record),
      fc.shuffledSubarray(record.events, { minLength: record.events.length }),
    ),
  );
  fc.assert(
    fc.property(shuffledCase, ([record, shuffledEvents]) => {
      const events = shuffledEvents.map((event, index) => ({ ...event, id: String(index) }));
      expect(getDeadlineDates({ ...record, events })).toEqual(getDeadlineDates(record));
    }),
    { numRuns: 500 },
  );
});

test('shifting every event shifts every deadline equally', () => {
  fc.assert(
    fc.property(caseArbitrary, fc.nat(1500), (record, dayCount) => {
      const shiftDate = ({ date }) => date && addCalendarDays(date, dayCount);
      const events = record.events.map((event) => ({ ...event, date: shiftDate(event) }));
      expect(getOpenDeadlines({ ...record, events }).map(({ date }) => date)).toEqual(
        getOpenDeadlines(record).map(shiftDate),
      );
    }),
  );
});

test('the working adds up to the date, and has no negative step', () => {
  fc.assert(
    fc.property(caseArbitrary, (record) => {
      for (const { date, working } of getOpenDeadlines(record)) {
        const dayCounts = working.steps.map(({ dayCount }) => dayCount);
        expect(
          Math.min(...dayCounts, working.pause?.remainingDayCount ?? 0),
        ).toBeGreaterThanOrEqual(0);
        expect(countDaysBetween(working.start.date, date ?? working.computedDate)).toBe(
          dayCounts.reduce((sum, count) => sum + count, 0),
        );
      }
    }),
    { numRuns: 500 },
  );
});

test('an interim reply or a request for assistance changes no date', () => {
  fc.assert(
    fc.property(
      caseArbitrary,
      fc.constantFrom('interimReplied', 'assistanceRequested'),
      (record, type) => {
        expect(getDeadlineDates(saveEvent(record, createEvent(type, '03-20')))).toEqual(
          getDeadlineDates(record),
        );
      },
    ),
  );
});

test('an APIO or a third party never brings the reply date forward', () => {
  fc.assert(
    fc.property(caseArbitrary, fc.constantFrom('viaApio', 'thirdParty'), (record, flag) => {
      const [before, after] = [false, true].map((value) =>
        calculateReplyDeadline({ ...record, [flag]: value }),
      );
      // A longer period can make a transfer timely, which restarts the clock without APIO days.
      fc.pre(before.date && after.date && before.working.start.date === after.working.start.date);
      expect(countDaysBetween(before.date, after.date)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('fee pauses agree with counting 30 running days one by one', () => {
  const getDate = (offset) => addCalendarDays('2026-03-01', offset);
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(70), { maxLength: 6 }), (offsets) => {
      offsets.sort((left, right) => left - right);
      const fees = offsets.map((offset, index) => [
        index % 2 ? 'feePaid' : 'feeDemanded',
        offset,
        { date: getDate(offset) },
      ]);
      let expected = null;
      for (let day = 0, runningDayCount = 0; day <= 100 && !expected; day += 1) {
        const isPaused = offsets.filter((offset) => offset <= day).length % 2 === 1;
        if (!isPaused && runningDayCount++ === 30) expected = getDate(day);
      }
      expect(getDeadlineDates(buildCase([['filed', '03-01'], ...fees])).reply).toBe(expected);
    }),
    { numRuns: 500 },
  );
});

test('in any reachable state, an allowed event is valid and the next step offers only those', () => {
  const moves = fc.array(fc.tuple(fc.nat(1000), fc.nat(40)), { minLength: 25, maxLength: 40 });
  fc.assert(
    fc.property(fc.constantFrom('outgoing', 'incoming'), moves, (direction, choices) => {
      let record = buildCase([], { direction });
      let date = '2026-01-01';
      for (const [index, [choice, dayCount]] of choices.entries()) {
        date = addCalendarDays(date, dayCount);
        const now = { date, time: '10:00' };
        const allowedTypes = getAllowedEventTypes(record, now);
        const offeredTypes = getNextStep(record, now).actions.flatMap(
          (action) => action.eventType ?? [],
        );
        expect(allowedTypes).toEqual(expect.arrayContaining(offeredTypes));
        // A filing added after the receipt needs an earlier date than this sequence generates.
        const types = allowedTypes.filter(
          (type) => type !== 'closed' && (type !== 'filed' || index === 0),
        );
        const type = types[choice % types.length];
        const event = {
          id: String(index),
          type,
          date: type === 'hearingScheduled' ? addCalendarDays(date, 60) : date,
        };
        expect(validateEvent(record, event, now)).toEqual([]);
        record = saveEvent(record, event);
      }
    }),
  );
});
