import fc from 'fast-check';

import { createCase } from '../../src/cases/createCase';
import { EVENT_TYPES } from '../../src/cases/eventRules';
import { addCalendarDays } from '../../src/dates/calendarDate';
import { getNextStep } from '../../src/deadlines/nextStep';
import { getOpenDeadlines } from '../../src/deadlines/openDeadlines';

/** `monthDay` is `MM-DD` in 2026. */
export function createNow(monthDay, time = '10:00') {
  return { date: `2026-${monthDay}`, time };
}

export function createEvent(type, monthDay, fields = {}) {
  return { id: `${type}-${monthDay}`, type, date: `2026-${monthDay}`, ...fields };
}

/** Each of `events` is the argument list of `createEvent`. */
export function buildCase(events = [], { draft, ...fields } = {}) {
  return createCase({
    id: 'case',
    createdAt: '2026-01-01T00:00:00.000Z',
    language: 'en',
    authorityName: 'Ministry of Railways',
    events: events.map((event) => createEvent(...event)),
    draft: {
      questions: [{ id: 'question', text: 'Provide a copy of the sanction order.' }],
      applicantName: 'Asha Verma',
      address: '12 Gandhi Marg\nLucknow 226001',
      ...draft,
    },
    ...fields,
  });
}

export function getDeadlineDates(record) {
  return Object.fromEntries(getOpenDeadlines(record).map(({ kind, date }) => [kind, date]));
}

export function describeNextStep(record, monthDay) {
  const { kind, deadline } = getNextStep(record, createNow(monthDay));
  return `${kind} ${deadline?.date ?? ''}`.trim();
}

const eventArbitrary = fc.record({
  type: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('received', 'transferred', 'feeDemanded', 'feePaid') },
    { weight: 1, arbitrary: fc.constantFrom(...EVENT_TYPES) },
  ),
  // Multiples of 5 days make same-day events and events on a deadline common.
  date: fc.nat(14).map((offset) => addCalendarDays('2026-03-01', offset * 5)),
});

/** A case filed on 1 March 2026 with any flags and any later events, valid or not. */
export const caseArbitrary = fc
  .record({
    direction: fc.constantFrom('outgoing', 'outgoing', 'incoming'),
    viaApio: fc.boolean(),
    lifeOrLiberty: fc.boolean(),
    thirdParty: fc.boolean(),
    events: fc
      .array(eventArbitrary, { maxLength: 8 })
      .map((events) => [
        createEvent('filed', '03-01'),
        ...events.map((event, index) => ({ ...event, id: String(index) })),
      ]),
  })
  .map((fields) => buildCase([], fields));
