import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getAllowedEventTypes } from '../../src/cases/allowedEvents';
import { getStatus } from '../../src/cases/caseFacts';
import { CASE_FLAGS } from '../../src/cases/caseSchema';
import { caseEventSchema, ORDER_OUTCOMES, REPLY_OUTCOMES } from '../../src/cases/eventSchema';
import { getTimeline } from '../../src/cases/timeline';
import {
  overrideDeadline,
  removeEvent,
  resetDeadline,
  saveEvent,
} from '../../src/cases/updateCase';
import { validateEvent, validateEventRemoval } from '../../src/cases/validateEvent';
import { addCalendarDays } from '../../src/dates/calendarDate';
import { isComputedDeadlineKind } from '../../src/deadlines/deadlineKinds';
import { getNextStep } from '../../src/deadlines/nextStep';
import { getOpenDeadlines } from '../../src/deadlines/openDeadlines';
import { exportRegister, isInRegister } from '../../src/register/exportRegister';
import {
  canSplitRequest,
  createPartValues,
  createSplitValues,
  validateSplit,
} from '../../src/splitRequests/splitForm';
import { planSplit } from '../../src/splitRequests/splitRequest';
import { buildCase } from '../cases/caseFixtures';
import { importCases, NOW, OPTIONS } from './registerFixtures';

const FEE_TYPES = ['feeDemanded', 'feePaid'];

function selectItem(items, { index }) {
  return items[index % items.length];
}

function saveValidEvent(record, { id, type }, { date, index, details, letterAge }) {
  const event = caseEventSchema.parse({
    ...details,
    id,
    type,
    date,
    letterDate: letterAge && addCalendarDays(date, -letterAge),
    complianceDate: letterAge && addCalendarDays(date, 15),
    outcome: [undefined, ...(type === 'replied' ? REPLY_OUTCOMES : ORDER_OUTCOMES)][index % 5],
  });
  return validateEvent(record, event, NOW).length === 0 ? saveEvent(record, event) : record;
}

function addEvent(record, step, isSelectable = () => true) {
  const type = selectItem(getAllowedEventTypes(record, NOW).filter(isSelectable), step);
  return type ? saveValidEvent(record, { id: step.id, type }, step) : record;
}

function selectDeadlineKind(record, step) {
  const kinds = getOpenDeadlines(record).map(({ kind }) => kind);
  return selectItem(kinds.filter(isComputedDeadlineKind), step) ?? 'reply';
}

/** Each returns `record` unchanged if the app would refuse the action. */
const ACTIONS = {
  addEvent,
  addFeeEvent: (record, step) => addEvent(record, step, (type) => FEE_TYPES.includes(type)),
  editEvent: (record, step) => saveValidEvent(record, selectItem(getTimeline(record), step), step),
  removeEvent(record, step) {
    const { id } = selectItem(getTimeline(record), step);
    const changed = removeEvent(record, id);
    const isValid = validateEventRemoval(record, id, NOW).length === 0 && isInRegister(changed);
    return isValid ? changed : record;
  },
  editDeadline: (record, step) =>
    overrideDeadline(record, selectDeadlineKind(record, step), addCalendarDays(step.date, 40)),
  resetDeadline: (record, step) => resetDeadline(record, selectDeadlineKind(record, step)),
  toggleFlag(record, step) {
    const flag = selectItem(CASE_FLAGS, step);
    return { ...record, [flag]: !record[flag] };
  },
  splitRequest(record, step) {
    const values = {
      ...createSplitValues(record, step.id),
      scope: step.details.isPartial ? 'sameAuthority' : 'otherAuthority',
      transferredOn: step.date,
      parts: [{ ...createPartValues(step.id), officeName: 'PWD', questionIds: ['first'] }],
    };
    if (!canSplitRequest(record) || validateSplit(record, values, NOW.date).length > 0) {
      return record;
    }
    const { newParts, updateOriginal } = planSplit(record, values, OPTIONS);
    return selectItem([updateOriginal(record), ...newParts], step);
  },
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 1, arbitrary: fc.constant('addEvent') },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  id: fc.uuid(),
  index: fc.noBias(fc.nat(1000)),
  // Multiples of 5 days make same-day events and events on a deadline common.
  date: fc.nat(14).map((offset) => addCalendarDays('2026-03-01', offset * 5)),
  letterAge: fc.constantFrom(undefined, 5, 20),
  details: fc.record(
    {
      time: fc.constantFrom('09:00', '16:30'),
      method: fc.constantFrom('post', 'byHand'),
      isPartial: fc.boolean(),
      amountInr: fc.constant(90),
    },
    { requiredKeys: [] },
  ),
});

const reachableCaseArbitrary = fc
  .tuple(
    fc.constantFrom(['outgoing', 'filed'], ['outgoing', 'received'], ['incoming', 'received']),
    fc.constantFrom({}, { level: 'state', stateCode: 'DL' }),
    fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
  )
  .map(([[direction, type], fields, steps]) => {
    const questions = ['first', 'second'].map((id) => ({ id, text: id }));
    return steps.reduce(
      (record, step) => ACTIONS[step.action](record, step),
      buildCase([[type, '03-01']], { ...fields, direction, draft: { questions } }),
    );
  });

function summarizeDeadlines(record) {
  return {
    status: getStatus(record),
    events: getTimeline(record).map(({ type, date }) => [type, date]),
    deadlines: getOpenDeadlines(record).map(({ working, ...deadline }) => deadline),
    nextSteps: ['2026-05-11', '2026-06-20', '2027-06-01'].map(
      (date) => getNextStep(record, { date, time: '10:00' }).kind,
    ),
  };
}

test('an export has the same status and deadlines on another phone, also after a later event', () => {
  fc.assert(
    fc.property(
      reachableCaseArbitrary,
      stepArbitrary,
      fc.constantFrom('en', 'hi'),
      (record, step, language) => {
        const bytes = exportRegister([record], { language, now: NOW, includesNotes: false });
        const importedCases = importCases(bytes);
        expect(importedCases.map(summarizeDeadlines)).toEqual([summarizeDeadlines(record)]);
        const laterStep = { ...step, date: '2026-05-11' };
        expect(summarizeDeadlines(addEvent(importedCases[0], laterStep))).toEqual(
          summarizeDeadlines(addEvent(record, laterStep)),
        );
      },
    ),
    { numRuns: 300 },
  );
});
