import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyIncomingValues, toIncomingValues } from '../../src/cases/incomingForm';
import { parseQuestionList } from '../../src/cases/parseQuestionList';
import { buildCase } from './caseFixtures';

test.each([
  '1. Work order\n2. Bills',
  '\r\n 1) Work order\r\n\r\n2)Bills\r\n',
  '(1) Work order\n(2) Bills',
  'Information sought:\n1 - Work order\n2 - Bills',
  'Q1 Work order\nq. 2: Bills',
  'प्रश्न १. Work order\n२। Bills',
  '1.\nWork order\n2.\nBills',
  '1. Work order 2. Bills',
  '• Work order\n• Bills',
  'Work order\nBills',
])('reads %j as two questions', (text) => {
  expect(parseQuestionList(text).questions).toEqual([
    { number: 1, text: 'Work order' },
    { number: 2, text: 'Bills' },
  ]);
});

test('keeps the applicant’s numbers, wrapped lines, dates and nested lists', () => {
  expect(
    parseQuestionList('2. Bills since\n1.4.2025 for:\n(1) roads\n(2) drains\n(3) lights\n5. Audit')
      .questions,
  ).toEqual([
    { number: 2, text: 'Bills since\n1.4.2025 for:\n(1) roads\n(2) drains\n(3) lights' },
    { number: 5, text: 'Audit' },
  ]);
});

test('loses no word', () => {
  const token = fc.constantFrom('word', '1.', '2.', '(1)', '3)', 'Q2', '-', ' ', '\n');
  fc.assert(
    fc.property(fc.array(token, { maxLength: 30 }), (tokens) => {
      const text = tokens.join(' ');
      expect(JSON.stringify(parseQuestionList(text)).match(/word/g)).toEqual(text.match(/word/g));
    }),
    { seed: 1 },
  );
});

test('editing the list keeps the ids of moved questions, and its title as a note', () => {
  const record = buildCase([['received', '07-01']], {
    draft: { questions: [{ id: 'bills', text: 'Bills' }] },
  });
  const values = {
    ...toIncomingValues(record, '2026-07-09'),
    questionList: 'Ward 12\n1. Work order\n2. Bills',
  };
  const { draft, notes, events } = applyIncomingValues(
    record,
    values,
    () => 'new',
    record.createdAt,
  );
  expect(draft.questions.map(({ id }) => id)).toEqual(['new', 'bills']);
  expect(notes).toMatchObject([{ text: 'Ward 12' }]);
  expect(events).toEqual(record.events);
});
