import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { getStatus } from '../../src/cases/caseFacts';
import { caseSchema } from '../../src/cases/caseSchema';
import { REPLY_OUTCOMES } from '../../src/cases/eventSchema';
import { listCitedGrounds } from '../../src/cases/questionOutcomes';
import { REFUSAL_CLAUSES } from '../../src/cases/refusalGrounds';
import { exportRegister } from '../../src/register/exportRegister';
import { readTable } from '../../src/register/readTable';
import { buildCase } from '../cases/caseFixtures';
import { importCases, NOW, planFile, SAMPLE, summarizeCase } from './registerFixtures';

const FRAGMENTS = [
  ...`=+-@＝'",;|\t\r\n 0/a`,
  'सूचना',
  '😀',
  '007',
  'SUM(A1)',
  'Total',
  'Date',
  '1/3/26',
];
const rawText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 6 })
  .map((parts) => parts.join(''));
const lineText = rawText.map((text) => text.replace(/\s+/g, ' ').trim()).filter(Boolean);

function createCasesArbitrary(text) {
  const fields = fc.record({
    title: text,
    authorityName: text,
    applicantName: text,
    referenceNumber: text,
    noteText: text,
    direction: fc.constantFrom('outgoing', 'incoming'),
    level: fc.constantFrom('central', 'state'),
    outcome: fc.constantFrom(undefined, ...REPLY_OUTCOMES),
    refusalGrounds: fc.subarray([...REFUSAL_CLAUSES]),
    eventCount: fc.integer({ min: 1, max: 8 }),
  });
  return fc.array(fields, { minLength: 1, maxLength: 4 }).map((items) =>
    items.map(
      (
        {
          applicantName,
          referenceNumber,
          noteText,
          outcome,
          refusalGrounds,
          eventCount,
          ...caseFields
        },
        index,
      ) =>
        buildCase(
          [
            [
              caseFields.direction === 'incoming' ? 'received' : 'filed',
              '03-04',
              { referenceNumber },
            ],
            ['transferred', '03-06', { officeName: applicantName }],
            ['replied', '04-01', { outcome, refusalGrounds }],
            ['firstAppealFiled', '04-10'],
            ['firstAppealDecided', '05-01'],
            ['secondAppealFiled', '06-01'],
            ['secondAppealDecided', '11-01'],
            ['closed', '12-01'],
          ].slice(0, eventCount),
          {
            ...caseFields,
            id: `case-${index}`,
            draft: { applicantName },
            notes: [{ text: noteText }],
          },
        ),
    ),
  );
}

function describeCase(record) {
  return [
    ...summarizeCase(record),
    record.direction,
    record.level,
    record.draft.applicantName,
    getStatus(record),
    listCitedGrounds(record),
    record.notes.map(({ text }) => text),
    record.events.map(({ type, date, outcome, officeName }) => [type, date, outcome, officeName]),
  ];
}

test('an export reads back on another phone, and adds nothing on the same one', () => {
  fc.assert(
    fc.property(
      createCasesArbitrary(lineText),
      fc.constantFrom('en', 'hi'),
      (records, language) => {
        const bytes = exportRegister(records, { language, now: NOW, includesNotes: true });
        expect(importCases(bytes).map(describeCase)).toEqual(records.map(describeCase));
        expect(importCases(bytes, { storedCases: records })).toEqual([]);
      },
    ),
  );
});

test('no exported cell starts a formula or loses leading zeros', () => {
  fc.assert(
    fc.property(createCasesArbitrary(rawText), (records) => {
      const bytes = exportRegister(records, { language: 'en', now: NOW, includesNotes: true });
      const { data, errors } = Papa.parse(new TextDecoder().decode(bytes), {
        delimiter: ',',
        newline: '\r\n',
        skipEmptyLines: true,
      });
      expect(errors).toEqual([]);
      expect(data).toHaveLength(records.length + 1);
      expect(data.flat().filter((cell) => /^\s*(?:[=+\-@＝]|0\d+$)/.test(cell))).toEqual([]);
    }),
  );
});

test('an export has a byte order mark, and omits drafts and, unless chosen, notes', () => {
  const records = [
    buildCase([['filed', '03-04']], { notes: [{ text: 'Private' }] }),
    buildCase([], { title: 'Unsent' }),
  ];
  const bytes = exportRegister(records, { language: 'en', now: NOW, includesNotes: false });
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(new TextDecoder().decode(bytes)).not.toMatch(/Private|Unsent/);
});

test('a damaged file is refused, or each of its rows is accounted for and storable', () => {
  const insertion = fc.oneof(
    { weight: 9, arbitrary: rawText },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
  );
  const edits = fc.array(fc.tuple(fc.nat(SAMPLE.length), fc.nat(20), insertion), { maxLength: 6 });
  fc.assert(
    fc.property(edits, fc.constantFrom('outgoing', 'incoming'), (splices, direction) => {
      const text = splices.reduce(
        (edited, [start, length, inserted]) =>
          edited.slice(0, start) + inserted + edited.slice(start + length),
        SAMPLE,
      );
      const plan = planFile(text, { direction });
      if ('code' in plan) return;
      const storedCases = plan.newRows.map(({ record }) => caseSchema.parse(record));
      expect(storedCases.length + plan.faults.length).toBe(
        readTable(Buffer.from(text)).rows.length,
      );
      expect(importCases(text, { direction, storedCases })).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
