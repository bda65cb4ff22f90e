import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getAllowedEventTypes } from '../../src/cases/allowedEvents';
import { applyEventForm, getEventFormFields, toEventFormValues } from '../../src/cases/eventForm';
import { parseRupees } from '../../src/cases/parseRupees';
import { getNextStep } from '../../src/deadlines/nextStep';
import { NEXT_STEP_ACTIONS } from '../../src/deadlines/nextStepActions';
import { getTimelineEntries } from '../../src/deadlines/timelineEntries';
import { formatRupees } from '../../src/letters/formatRupees';
import { buildCase, caseArbitrary, createEvent, createNow } from './caseFixtures';

test.each(['1300', ' 1,300 ', 'Rs. 1,300/-', 'RS1300', '₹ १,३००', '1300.00', '1300 रुपये'])(
  'parseRupees reads %s',
  (text) => {
    expect(parseRupees(text)).toBe(1300);
  },
);

test.each(['', '12,50', '-5', '1e3', '1.300', 'ten', '10 20'])(
  'parseRupees rejects "%s"',
  (text) => {
    expect(parseRupees(text)).toBeNaN();
  },
);

test('parseRupees inverts formatRupees', () => {
  fc.assert(
    fc.property(fc.nat(), (paise) => {
      expect(parseRupees(formatRupees(paise / 100))).toBe(paise / 100);
    }),
  );
});

test('the time of day is asked only for life or liberty, and is kept while hidden', () => {
  const record = buildCase();
  const event = createEvent('received', '03-06', { time: '16:30', remarks: 'Old' });
  expect(getEventFormFields(record, 'received')).not.toContain('time');
  expect(getEventFormFields({ ...record, lifeOrLiberty: true }, 'received')).toContain('time');
  expect(
    applyEventForm(record, event, { ...toEventFormValues(event), time: '', remarks: ' ' }),
  ).toEqual({ ...event, remarks: undefined });
});

test.each(Object.keys(NEXT_STEP_ACTIONS))('the step %s has a button', (kind) => {
  expect(NEXT_STEP_ACTIONS[kind]).not.toHaveLength(0);
});

test('a next step offers only events that the case allows', () => {
  fc.assert(
    fc.property(caseArbitrary, fc.constantFrom('05-10', '06-20', '12-01'), (record, monthDay) => {
      const now = createNow(monthDay);
      const eventTypes = getNextStep(record, now).actions.flatMap(
        (action) => action.eventType ?? [],
      );
      expect(getAllowedEventTypes(record, now)).toEqual(expect.arrayContaining(eventTypes));
    }),
    { numRuns: 1000 },
  );
});

test('the timeline merges events and deadlines by date, and lists a hearing once', () => {
  const record = buildCase([
    ['filed', '01-05'],
    ['firstAppealFiled', '03-01'],
    ['hearingScheduled', '04-10'],
  ]);
  expect(
    getTimelineEntries(record).map(({ event, deadline }) => [event?.type, deadline?.kind]),
  ).toEqual([
    ['filed', undefined],
    ['firstAppealFiled', undefined],
    [undefined, 'firstAppealDecision'],
    ['hearingScheduled', 'hearing'],
    [undefined, 'secondAppeal'],
  ]);
});
