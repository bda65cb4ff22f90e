import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getCurrentOffice, getQuestions } from '../../src/cases/caseFacts';
import { caseSchema } from '../../src/cases/caseSchema';
import { copyToNewDraft } from '../../src/cases/copyToNewDraft';
import { formatQuestionNumbers } from '../../src/cases/formatQuestionNumbers';
import { saveEvent } from '../../src/cases/updateCase';
import { groupParts } from '../../src/splitRequests/groupParts';
import {
  createPartValues,
  createSplitValues,
  validateSplit,
} from '../../src/splitRequests/splitForm';
import { planSplit } from '../../src/splitRequests/splitRequest';
import { buildCase, createEvent, getDeadlineDates } from '../cases/caseFixtures';

const QUESTION_IDS = ['a', 'b', 'c', 'd', 'e'];
const REQUEST = buildCase([['filed', '09-03', { method: 'online', referenceNumber: 'MORLY/77' }]], {
  draft: { questions: QUESTION_IDS.map((id) => ({ id, text: `Record ${id}` })), feeMode: 'online' },
  reminders: [
    { id: 'reminder', target: { type: 'deadline', kind: 'reply' }, time: '09:00', leadDays: 1 },
  ],
});

function createPart(caseId, questionIds, fields = {}) {
  return { ...createPartValues(caseId), officeName: `Office ${caseId}`, questionIds, ...fields };
}

function splitCase(values, record = REQUEST, existingParts = [record]) {
  let idCount = existingParts.length;
  const context = {
    existingParts,
    createdAt: record.createdAt,
    createId: () => `part-${idCount++}`,
  };
  const plan = planSplit(record, { ...createSplitValues(record, 'first'), ...values }, context);
  return [plan.updateOriginal(record), ...plan.newParts].map((part) => caseSchema.parse(part));
}

test('a transfer to another authority restarts the clock of that part only', () => {
  const parts = splitCase({
    scope: 'otherAuthority',
    transferredOn: '2026-09-05',
    parts: [
      createPart('x', ['b', 'd', 'e'], { receivedOn: '2026-09-08', referenceNumber: 'NHAI/9' }),
    ],
  });
  expect(parts.map((part) => getDeadlineDates(part).reply)).toEqual(['2026-10-03', '2026-10-08']);
  expect(parts.map((part) => formatQuestionNumbers(getQuestions(part)))).toEqual([
    '1, 3',
    '2, 4–5',
  ]);
  expect(parts.map((part) => getCurrentOffice(part).referenceNumber)).toEqual([
    'MORLY/77',
    'NHAI/9',
  ]);
  expect(parts[1].reminders).toMatchObject([{ target: { kind: 'reply' } }]);
});

test('a count adds numbered parts with the same deadline, and a higher count adds only the rest', () => {
  const parts = splitCase({ method: 'byCount', partCount: '२' });
  expect(parts.map((part) => getCurrentOffice(part).referenceNumber)).toEqual([
    'MORLY/77',
    'MORLY/77/1',
    'MORLY/77/2',
  ]);
  expect(parts.map((part) => getDeadlineDates(part).reply)).toEqual(Array(3).fill('2026-10-03'));
  const [, ...additions] = splitCase({ method: 'byCount', partCount: '3' }, REQUEST, parts);
  expect(additions.map((part) => getCurrentOffice(part).referenceNumber)).toEqual(['MORLY/77/3']);
});

test('a later transfer replaces the unit and number of a part', () => {
  const [, part] = splitCase({
    parts: [createPart('x', ['b'], { referenceNumber: 'MORLY/77/1' })],
  });
  expect(getCurrentOffice(part).name).toBe('Office x, Ministry of Railways');
  const transferred = saveEvent(part, createEvent('transferred', '09-07', { officeName: 'IRCTC' }));
  expect(getCurrentOffice(transferred)).toEqual({ name: 'IRCTC', address: '' });
});

test('every question is in some part, and no part is empty', () => {
  fc.assert(
    fc.property(
      fc.array(fc.subarray(QUESTION_IDS, { minLength: 1 }), { minLength: 1, maxLength: 6 }),
      (selections) => {
        const parts = splitCase({
          parts: selections.map((ids, index) => createPart(`p${index}`, ids)),
        });
        const idsByPart = parts.map((part) => getQuestions(part).map(({ id }) => id));
        expect(new Set(idsByPart.flat())).toEqual(new Set(QUESTION_IDS));
        expect(idsByPart).not.toContainEqual([]);
      },
    ),
    { seed: 1 },
  );
});

test('parts of parts form one group, also without the original', () => {
  const [original, part] = splitCase({ parts: [createPart('x', ['b', 'c'])] });
  const parts = splitCase({ parts: [createPart('y', ['c'])] }, part);
  expect(groupParts([original, ...parts])).toHaveLength(1);
  expect(groupParts(parts)).toEqual([{ id: original.id, record: parts[0], parts }]);
});

test.each([
  [{}, ['parts.0.officeName', 'parts.0.questionIds']],
  [
    { method: 'byCount', partCount: '201', baseReferenceNumber: ' ' },
    ['baseReferenceNumber', 'partCount'],
  ],
  [
    { scope: 'otherAuthority', transferredOn: '2026-09-02', parts: [createPart('x', ['a'])] },
    ['transferredOn'],
  ],
  [
    {
      scope: 'otherAuthority',
      transferredOn: '2026-09-05',
      parts: [createPart('x', ['a'], { receivedOn: '2026-09-04' })],
    },
    ['parts.0.receivedOn'],
  ],
])('validateSplit names the faulty fields (%#)', (values: object, expectedPaths) => {
  const faults = validateSplit(
    REQUEST,
    { ...createSplitValues(REQUEST, 'first'), ...values },
    '2026-09-10',
  );
  expect(faults.map(({ path }) => path)).toEqual(expectedPaths);
});

test('resending a part to another level copies only its questions, without the office or fee mode', () => {
  const [, part] = splitCase({ parts: [createPart('x', ['d'])] });
  const copy = copyToNewDraft(part, 'copy', part.createdAt, 'state');
  expect(copy).toMatchObject({ level: 'state', authorityName: '', events: [] });
  expect(copy.draft.feeMode).toBeUndefined();
  expect(getQuestions(copy)).toEqual([{ id: 'd', text: 'Record d', number: 1 }]);
});
