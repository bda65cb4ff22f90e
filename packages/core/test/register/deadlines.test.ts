import { describe, expect, test } from 'vitest';

import { overrideDeadline, saveEvent } from '../../src/cases/updateCase';
import { exportRegister } from '../../src/register/exportRegister';
import { parseDisposal } from '../../src/register/parseDisposal';
import { calculateSection25Figures } from '../../src/register/section25';
import { buildCase, getDeadlineDates } from '../cases/caseFixtures';
import { importCases, NOW, planFile } from './registerFixtures';

function exportText(record) {
  return Buffer.from(
    exportRegister([record], { language: 'en', now: NOW, includesNotes: false }),
  ).toString();
}

test('an edited date replaces its exported details, and edited details are reported', () => {
  const text = exportText(
    buildCase([
      ['filed', '04-01', { remarks: 'Private' }],
      ['feeDemanded', '04-13', { letterDate: '2026-04-11' }],
      ['feePaid', '04-23'],
    ]),
  );
  expect(text).not.toContain('Private');
  expect(getDeadlineDates(importCases(text)[0]).reply).toBe('2026-05-13');
  const [editedCase] = importCases(text.replace(',"2026-04-13",', ',"10/04/2026",'));
  expect(getDeadlineDates(editedCase).reply).toBe('2026-05-14');
  expect(planFile(text.replace('{', '')).faults).toMatchObject([{ code: 'invalidDetails' }]);
});

describe('an edited deadline on another phone', () => {
  const editedCase = overrideDeadline(buildCase([['filed', '04-01']]), 'firstAppeal', '2026-06-20');
  const reply = { id: 'reply', type: 'replied', date: '2026-04-10' };

  test('stays superseded by a reply that came before the export', () => {
    const [record] = importCases(exportText(saveEvent(editedCase, reply)));
    expect(getDeadlineDates(record).firstAppeal).toBe('2026-05-10');
  });

  test.each([
    ['with', editedCase],
    ['without', { ...editedCase, overrideBaseDates: undefined }],
  ])('holds until a reply is recorded, in an export %s its base date', (_label, exportedCase) => {
    const [record] = importCases(exportText(exportedCase));
    expect(getDeadlineDates(record).firstAppeal).toBe('2026-06-20');
    expect(getDeadlineDates(saveEvent(record, reply)).firstAppeal).toBe('2026-05-10');
  });
});

test('imports an exported fee that was paid before its notice was delivered', () => {
  const record = buildCase([
    ['filed', '04-01'],
    ['feeDemanded', '04-15', { letterDate: '2026-04-11' }],
    ['feePaid', '04-13'],
  ]);
  expect(importCases(exportText(record)).map(getDeadlineDates)).toMatchObject([
    { reply: '2026-05-03' },
  ]);
});

test("reads the fee notices, flags and hearings of a user's own sheet", () => {
  const plan = planFile(
    [
      'Subject,Date,Fee demanded on,Fee paid on,Life/Liberty,First appeal date,Next hearing',
      'Fee,1/4/26,11/4/26,23/4/26,N',
      'Urgent,1/4/26,,,Y,,to be fixed',
      'Appeal,1/4/26,,,-,10/5/26,20/1/27',
      'Unclear,1/4/26,,,maybe',
    ].join('\n'),
  );
  const records = plan.newRows.map(({ record }) => record);
  expect(records.map(getDeadlineDates)).toMatchObject([
    { reply: '2026-05-13' },
    { reply: '2026-04-03' },
    { hearing: '2027-01-20' },
  ]);
  expect(records[1].notes).toMatchObject([{ text: 'Next hearing: to be fixed' }]);
  expect(plan.faults).toMatchObject([{ rowNumber: 5, code: 'invalidFlag' }]);
});

test('without a column of fee notices, a payment is that of the application fee', () => {
  expect(importCases('Subject,Date,Fee paid on\nRoad,1/4/26,30/3/26')).toMatchObject([
    { notes: [{ text: 'Fee paid on: 30/3/26' }] },
  ]);
});

test.each([
  ['Information furnished by post', 'supplied'],
  ['Rejected u/s 8(1)(j)', 'refused'],
  ['धारा 8 के अंतर्गत अस्वीकृत', 'refused'],
  ['Points 1-2 supplied, 3 denied', 'partlySupplied'],
  ['Partly rejected', 'partlySupplied'],
  ['धारा 6(3) में अंतरित', 'transferred'],
  ['Partly transferred', 'partlyTransferred'],
  ['Partly transferred, rest to be supplied', 'partlyTransferred'],
  ['Interim reply given', 'interim'],
  ['Interim reply sent, final reply pending', 'interim'],
  ['Interim reply, then final information supplied', 'supplied'],
  ['Not supplied', undefined],
  ['To be provided', undefined],
  ['सूचना उपलब्ध नहीं', undefined],
])('the decision "%s" is %s', (text, expected) => {
  expect(parseDisposal(text)).toBe(expected);
});

test.each([
  ['Date of reply,Status', '20/4/26,Interim reply given'],
  ['Date of disposal,Decision', '4/4/26,Partly transferred'],
  ['Date of transfer,Status', '4/4/26,आंशिक अंतरित'],
  ['Date of transfer,Status', '4/4/26,"Partly transferred, reply pending"'],
  ['Draft reply put up on,Reply issued on', '20/4/26,'],
  ['Date of interim reply,Date of final reply', '20/4/26,'],
  ['Target date of disposal,Date of disposal', '28/4/26,'],
  ['Date of receipt on transfer', '1/4/26'],
  ['Fee notice date,Date of payment of fee', ',30/3/26'],
])("an officer's reply stays due under the headers %s", (headers, cells) => {
  const records = importCases(`Applicant,Date of receipt,${headers}\nRavi,1/4/26,${cells}`, {
    direction: 'incoming',
  });
  expect(records.map(getDeadlineDates)).toMatchObject([{ reply: '2026-05-01' }]);
  expect(records[0].notes).toHaveLength(1);
});

test('the date on which information arrived starts the appeal window', () => {
  const [record] = importCases('Subject,Date filed,Information received on\nRoad,1/4/26,20/4/26');
  expect(getDeadlineDates(record)).toEqual({ firstAppeal: '2026-05-20' });
});

test("an officer's decisions count in the return as written", () => {
  const text = [
    'Applicant,Date of receipt,Date of disposal,Decision',
    'Asha,1/4/26,3/4/26,Transferred u/s 6(3) to PWD',
    'Ravi,1/4/26,20/4/26,Rejected u/s 8(1)(j)',
  ].join('\n');
  const office = { authorityName: 'Tehsil Dewas', officeAddress: 'Dewas', stateCode: 'MP' };
  const records = importCases(text, { direction: 'incoming', office });
  expect(records[0]).toMatchObject({
    authorityName: 'Tehsil Dewas',
    notes: [{ text: 'Decision: Transferred u/s 6(3) to PWD' }],
  });
  const figures = calculateSection25Figures(records, { start: '2026-04-01', end: '2026-06-30' });
  expect(figures.flatMap((group) => group.figures).filter(({ value }) => value > 0)).toEqual([
    { name: 'received', value: 2 },
    { name: 'refused', value: 1 },
    { name: 'transferred', value: 1 },
    { clause: '8(1)(j)', value: 1 },
  ]);
  expect(importCases(text, { direction: 'incoming', storedCases: records })).toEqual([]);
});

test.each([
  ['सूचना देने की तिथि,अस्वीकृति का कारण', '20/4/26,धारा 8(1)(ञ)'],
  ['Date of reply,Reasons for rejection,Action taken', '20/4/26,8(1)(j),Rejected'],
  ['Date of reply,Date of rejection,Grounds of rejection', '-,20/4/26,8(1)(j)'],
  ['Date of disposal,Mode of disposal', '20/4/26,Items 1 to 9 denied under section 8(1)(j)'],
  ['Date of disposal,Remarks', '20/4/26,Rejected u/s 8(1)(j)'],
])('a refusal under the headers %s counts as one', (headers, cells) => {
  const records = importCases(`Applicant,Date of receipt,${headers}\nRavi,1/4/26,${cells}`, {
    direction: 'incoming',
  });
  const [requests, grounds] = calculateSection25Figures(records, {
    start: '2026-04-01',
    end: '2026-06-30',
  });
  expect(requests.figures).toContainEqual({ name: 'refused', value: 1 });
  expect(grounds.figures).toEqual([{ clause: '8(1)(j)', value: 1 }]);
});

test('marks a row that claims a reply without its date', () => {
  const rows = ['Replied', 'Rejected', 'Not replied', 'Transferred', ''].map(
    (status) => `Road,1/4/26,${status}`,
  );
  const { newRows } = planFile(['Subject,Date,Status', ...rows].join('\n'));
  expect(newRows.map((row) => row.lacksReplyDate)).toEqual([true, true, false, false, false]);
});
