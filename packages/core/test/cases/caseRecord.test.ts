import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getCaseFacts,
  getCurrentOffice,
  getJurisdictionCode,
  getStatus,
} from '../../src/cases/caseFacts';
import { caseSchema } from '../../src/cases/caseSchema';
import {
  addNote,
  closeCase,
  removeEvent,
  removeNote,
  reopenCase,
  saveEvent,
  saveNote,
} from '../../src/cases/updateCase';
import { validateDraft, validateNote, validateRequestExport } from '../../src/cases/validateText';
import { buildCase, caseArbitrary, createEvent } from './caseFixtures';

const createQuestions = (texts) => texts.map((text, index) => ({ id: String(index), text }));

test('a record survives JSON and the schema unchanged', () => {
  fc.assert(
    fc.property(caseArbitrary, fc.string({ unit: 'binary' }), (base, text) => {
      const record = { ...base, title: text, pendingNoteText: text };
      expect(caseSchema.parse(JSON.parse(JSON.stringify(record)))).toEqual(record);
    }),
  );
});

test('the schema accepts text that breaks the form rules', () => {
  const questions = createQuestions(Array(21).fill('x'.repeat(501)));
  const record = buildCase([], { authorityName: '', draft: { questions } });
  expect(caseSchema.parse(record)).toEqual(record);
});

test.each([
  ['a newer version', { schemaVersion: 2 }],
  ['an impossible date', { events: [createEvent('filed', '02-30')] }],
  ['an unknown event', { events: [createEvent('lost', '02-01')] }],
])('the schema rejects %s', (_name, fields) => {
  expect(caseSchema.safeParse({ ...buildCase(), ...fields }).success).toBe(false);
});

test('the status is the furthest reached, and removing an event moves it back', () => {
  const record = buildCase([
    ['replied', '03-20'],
    ['firstAppealFiled', '03-10'],
    ['filed', '02-01'],
  ]);
  expect(getCaseFacts(record)).toEqual({
    status: 'firstAppeal',
    filedOn: '2026-02-01',
    replyOn: '2026-03-20',
    appealFiledOn: '2026-03-10',
  });
  expect(getStatus(removeEvent(record, 'firstAppealFiled-03-10'))).toBe('replied');
  const closed = closeCase(record, 'closure', '2026-04-01');
  expect(getStatus(closed)).toBe('closed');
  expect(reopenCase(closed)).toEqual(record);
});

test('saving an event with an existing id replaces it', () => {
  const record = buildCase([['filed', '02-01']]);
  const edited = saveEvent(record, { ...record.events[0], date: '2026-02-03' });
  expect(edited.events).toHaveLength(1);
  expect([record, edited].map((version) => getCaseFacts(version).filedOn)).toEqual([
    '2026-02-01',
    '2026-02-03',
  ]);
});

test('a transfer on the day of receipt supplies the current reference number', () => {
  const record = buildCase([
    ['received', '03-02', { referenceNumber: 'OLD/1' }],
    ['transferred', '03-02', { referenceNumber: 'NEW/2' }],
  ]);
  expect(getCurrentOffice(record).referenceNumber).toBe('NEW/2');
});

test('a state case never has the central jurisdiction', () => {
  expect(getJurisdictionCode({ level: 'state' })).toBeUndefined();
  expect(getJurisdictionCode({ level: 'state', stateCode: 'MH' })).toBe('MH');
  expect(getJurisdictionCode({ level: 'central', stateCode: 'MH' })).toBe('IN');
});

test('only adding a note clears the half-typed note', () => {
  const note = { id: 'note', text: 'Called the office', createdAt: '2026-03-01T00:00:00.000Z' };
  const record = buildCase([], { pendingNoteText: 'Half a th' });
  expect(saveNote(record, note).pendingNoteText).toBe('Half a th');
  expect(addNote(record, note)).toMatchObject({ notes: [note], pendingNoteText: '' });
  expect(removeNote(addNote(record, note), 'note').notes).toEqual([]);
});

test.each([
  ['blank questions', [' ', ''], [{ code: 'questionRequired', step: 2 }]],
  ['20 questions and a blank', [...Array(20).fill('q'), ''], []],
  ['21 questions', Array(21).fill('q'), [{ code: 'tooManyQuestions', count: 21, limit: 20 }]],
  ['500 code points', ['🙏'.repeat(500)], []],
  ['501 characters', ['क'.repeat(501)], [{ code: 'questionTooLong', questionId: '0', count: 501 }]],
])('draft validation: %s', (_name, texts, expected) => {
  expect(
    validateDraft(buildCase([], { draft: { questions: createQuestions(texts) } })),
  ).toMatchObject(expected);
});

test('the applicant is required only for export', () => {
  const record = buildCase([], { authorityName: ' ', draft: { applicantName: '', address: '' } });
  expect(validateDraft(record)).toEqual([{ step: 1, code: 'authorityRequired' }]);
  expect(validateRequestExport(record).map(({ code }) => code)).toEqual([
    'authorityRequired',
    'applicantNameRequired',
    'addressRequired',
  ]);
});

test('a note has 1 to 5,000 characters', () => {
  expect(validateNote('\n')).toEqual([{ code: 'noteRequired' }]);
  expect(validateNote('x'.repeat(5000))).toEqual([]);
  expect(validateNote('x'.repeat(5001))).toEqual([
    { code: 'noteTooLong', count: 5001, limit: 5000 },
  ]);
});
