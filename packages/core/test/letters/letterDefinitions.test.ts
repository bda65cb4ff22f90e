import { expect, test } from 'vitest';

import { findUnfinishedDraft } from '../../src/cases/unfinishedDraft';
import { updateDraft } from '../../src/cases/updateCase';
import { updateLetterForm } from '../../src/letters/letterForms';
import { saveEventWithLetter } from '../../src/letters/letterDefinitions';
import { buildRequestLetter } from '../../src/letters/requestLetter';
import { saveLetterEdit } from '../../src/letters/savedLetters';
import { buildCase, createEvent } from '../cases/caseFixtures';
import { createContext } from './letterFixtures';

const context = createContext('04-20');

test('a new filing keeps the letter, and correcting that event leaves the copy alone', () => {
  const filing = createEvent('filed', '03-16');
  const filed = saveEventWithLetter(buildCase(), filing, context);
  expect(filed.filedLetters).toMatchObject([
    { kind: 'request', text: expect.stringContaining('Date: 16 March 2026') },
  ]);

  const renamed = updateDraft(filed, { applicantName: 'Ravi Verma' });
  const corrected = saveEventWithLetter(renamed, { ...filing, date: '2026-03-17' }, context);
  expect(corrected.events).toMatchObject([{ date: '2026-03-17' }]);
  expect(corrected.filedLetters).toEqual(filed.filedLetters);
});

test('an appeal is kept only if it was written in the app', () => {
  const record = buildCase([['filed', '03-16']]);
  const filing = createEvent('firstAppealFiled', '04-20');
  expect(saveEventWithLetter(record, filing, context).filedLetters).toEqual([]);
  expect(
    saveEventWithLetter(updateLetterForm(record, 'firstAppeal', {}), filing, context).filedLetters,
  ).toMatchObject([{ kind: 'firstAppeal', eventId: filing.id }]);
});

test('emptying an edit restores the generated letter', () => {
  const generated = buildRequestLetter(buildCase(), context);
  const edited = saveLetterEdit(buildCase(), 'request', generated, 'My own text');
  expect(saveLetterEdit(edited, 'request', generated, ' \n').letterEdits).toEqual({});
});

test('the draft to resume is the latest that is outgoing, unfinished and not filed', () => {
  const updatedAt = '2026-03-01T00:00:00.000Z';
  const records = [
    buildCase([], { id: 'latest', updatedAt: '2026-02-01T00:00:00.000Z' }),
    buildCase([], { id: 'older' }),
    buildCase([], { updatedAt, draft: { isFinished: true } }),
    buildCase([], { updatedAt, direction: 'incoming' }),
    buildCase([['filed', '03-01']], { updatedAt }),
  ];
  expect(findUnfinishedDraft(records).id).toBe('latest');
});
