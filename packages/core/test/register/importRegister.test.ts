import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { getStatus } from '../../src/cases/caseFacts';
import { exportRegister } from '../../src/register/exportRegister';
import { readRegister } from '../../src/register/planImport';
import { assignColumn, readTable } from '../../src/register/readTable';
import { buildCase, getDeadlineDates } from '../cases/caseFixtures';
import { importCases, NOW, OPTIONS, planFile, SAMPLE, summarizeCase } from './registerFixtures';

const ROWS = Papa.parse(SAMPLE.trim()).data;
const [HEADER, ...DATA_ROWS] = ROWS;
const EXPECTED_CASES = [
  [
    'Ward 12 road repair',
    'Municipal Corporation Indore',
    'IMC/RTI/2026/0412',
    '2026-03-04',
    '2026-03-28',
  ],
  [
    'PF withdrawal delay',
    "Employees' Provident Fund Organisation",
    'EPFOG/R/E/26/01873',
    '2026-04-17',
    undefined,
  ],
  ['राशन कार्ड की स्थिति', 'जिला पूर्ति कार्यालय', '00731', '2026-05-02', '2026-06-01'],
  [
    'Answer sheet copy',
    'Central Board of Secondary Education',
    'CBSED/R/E/26/10954',
    '2026-06-23',
    '2026-07-15',
  ],
  [
    'Pension calculation sheet',
    'Department of Personnel & Training',
    'DOP&T/R/E/26/07619/1',
    '2026-08-09',
    undefined,
  ],
];

const VARIANTS = {
  'no change': SAMPLE,
  'a byte order mark and CRLF': `\ufeff${SAMPLE.replaceAll('\n', '\r\n')}`,
  'mixed line ends': SAMPLE.replace('\n', '\r').replace('\n', '\r\n'),
  semicolons: Papa.unparse(ROWS, { delimiter: ';' }),
  tabs: Papa.unparse(ROWS, { delimiter: '\t' }),
  'a sep= line': `sep=|\n${Papa.unparse(ROWS, { delimiter: '|' })}`,
  'spaces around quoted fields': Papa.unparse(ROWS, { delimiter: ' , ', quotes: true }),
  'titles with commas above semicolons': `RTI register, Indore, 2026\nDate;31/12/2026\n\n${Papa.unparse(ROWS, { delimiter: ';' })}`,
  'group names above the header': `Request,,,Dates,,\n${SAMPLE}`,
  'empty rows and columns': Papa.unparse(
    ROWS.flatMap((row) => [
      ['', ...row, ''],
      [' ', ''],
    ]),
  ),
  'reversed columns': Papa.unparse(ROWS.map((row) => row.toReversed())),
  'a totals row': `${SAMPLE}Total,,,5,3,\n`,
  'upper-case headers': Papa.unparse([
    HEADER.map((cell) => `${cell.toUpperCase()} `),
    ...DATA_ROWS,
  ]),
  'Hindi headers': `विषय,विभाग,पंजीकरण संख्या,आवेदन दिनांक,उत्तर की तिथि,टिप्पणी\n${Papa.unparse(DATA_ROWS)}`,
  'no-break spaces': SAMPLE.replaceAll(' ', '\u00a0'),
};

test.each(Object.entries(VARIANTS))(
  'reads the sample with %s, and adds nothing to it',
  (_, text) => {
    expect(importCases(text).map(summarizeCase)).toEqual(EXPECTED_CASES);
    expect(importCases(text, { storedCases: importCases(SAMPLE) })).toEqual([]);
  },
);

test("lists each bad row with the spreadsheet's row number and the cause", () => {
  const plan = planFile(`sep=,
Register

Subject,Date filed,Reply date,FAA order date
"Two
lines",01/03/2026

No date,,
,01/03/2026
Bad date,31/02/2026
Future,01/03/2027
Old,01/03/2004
Early reply,05/03/2026,01/03/2026
No appeal,01/03/2026,,01/06/2026
Subject,Date filed,Reply date,FAA order date
two lines,01/03/2026
${'x'.repeat(100_001)},01/03/2026
Total sanitation funds,02/03/2026
Total cost of the road,32/03/2026
कुल,12`);
  expect(plan.newRows.map(({ rowNumber }) => rowNumber)).toEqual([4, 16]);
  expect(plan.faults.map(({ rowNumber, code }) => `${rowNumber} ${code}`).join(', ')).toBe(
    '6 missingDate, 7 missingName, 8 invalidDate, 9 inFuture, 10 beforeAct, 11 outOfOrder, 12 missingPrerequisite, 13 repeatedHeader, 14 repeatedRow, 15 tooLong, 17 invalidDate, 18 totalsRow',
  );
});

function buildRows(rowCount) {
  return `Subject,Date\n${Array.from({ length: rowCount }, (_, index) => `Case ${index},1/3/26\n\n`).join('')}`;
}

test.each([
  [{ code: 'monthFirst', rowNumber: 3, value: '04/17/2026' }, SAMPLE.replace('17/04', '04/17')],
  [{ code: 'monthFirst', rowNumber: 2, value: '3/28/26' }, 'Subject,Date,Reply date\nA,,3/28/26'],
  [
    { code: 'monthFirst', rowNumber: 1, value: 'Date filed (MM/DD/YY)' },
    'Subject,Date filed (MM/DD/YY)\nA,3/4/26',
  ],
  [{ code: 'unclosedQuote', rowNumber: 2 }, `Subject,Date\n${'"'.repeat(9_000_001)}`],
  [{ code: 'unclosedQuote', rowNumber: 3 }, SAMPLE.replace('PF ', '"PF ')],
  [{ code: 'notUtf8' }, Buffer.from(`\ufeff${SAMPLE}`, 'utf16le')],
  [{ code: 'noRows' }, ''],
  [{ code: 'noRows' }, HEADER.join()],
  [{ code: 'noDateColumn' }, 'Subject,Office\nRoad,PWD'],
  [{ code: 'noNameColumn' }, 'Date,Remarks\n1/3/26,By post'],
  [{ code: 'tooManyRows', limit: 10_000 }, buildRows(10_001)],
  [{ code: 'tooManyColumns', limit: 100 }, `Subject,Date\n${'x,'.repeat(101)}`],
  [{ code: 'tooLarge', limit: 10 }, 'x'.repeat(10 * 2 ** 20 + 1)],
])('refuses a file: %j', (expected, content) => {
  expect(planFile(content)).toEqual(expected);
});

test('accepts 10,000 rows, not counting the empty ones', () => {
  expect(readTable(Buffer.from(buildRows(10_000))).rows).toHaveLength(10_000);
});

test('a file without a header keeps its first row, and a target moves between columns', () => {
  const table = readTable(Buffer.from('Road,1/3/26,2/3/26\nDrain,1/4/26,2/4/26'));
  expect(table.rows).toHaveLength(2);
  const { columns } = assignColumn(assignColumn(table, 1, 'filedOn'), 2, 'filedOn');
  expect(columns.map(({ target }) => target)).toEqual(['remarks', 'remarks', 'filedOn']);
});

test('cells that no field holds are kept in a note', () => {
  const [record] = importCases(
    'S.No.,Subject,Date,Ward,Status,Outcome,Remarks\n1,Road,1/3/26,12,Replied,Refused,By post,extra',
  );
  expect(record.notes.map(({ text }) => text)).toEqual([
    'Ward: 12\nStatus: Replied\nOutcome: Refused\nBy post\nextra',
  ]);
});

test('the status "Closed" closes a case on its last date', () => {
  const [record] = importCases('Subject,Date,Reply date,Status\nRoad,1/3/26,9/3/26,closed');
  expect(getStatus(record)).toBe('closed');
  expect(record.events.at(-1).date).toBe('2026-03-09');
});

test("an officer's import makes incoming cases, whose clock runs from receipt", () => {
  const records = importCases(
    'Applicant,Date of application,Date of receipt\nAsha,1/3/26,5/3/26\nRavi,2/3/26,',
    { direction: 'incoming' },
  );
  expect(
    records.map((record) => [
      record.direction,
      record.events[0].type,
      getDeadlineDates(record).reply,
    ]),
  ).toEqual([
    ['incoming', 'received', '2026-04-04'],
    ['incoming', 'received', '2026-04-01'],
  ]);
  expect(records[0].notes[0].text).toBe('Date of application: 1/3/26');
});

describe('importing again', () => {
  const editCase = (record) => ({
    ...record,
    title: 'Edited',
    authorityName: 'Edited',
    events: [],
  });

  test('after an interruption adds only the rest, also of rows that describe one request', () => {
    const text =
      'Subject,Ref,Date,PIO\nRoad,7,1/3/26,North\nRoad,7,1/3/26,South\nDrain,7,1/3/26,East';
    const records = importCases(text);
    expect(records).toHaveLength(3);
    for (const count of [1, 2, 3]) {
      expect(importCases(text, { storedCases: records.slice(0, count) })).toEqual(
        records.slice(count),
      );
    }
  });

  test('adds nothing after both the cases and the spreadsheet were edited', () => {
    const storedCases = importCases(SAMPLE).map(editCase);
    expect(
      importCases(SAMPLE.replace('17/04/2026,', '17/04/2026,1/5/26'), { storedCases }),
    ).toEqual([]);
  });

  test('recognises a typed case by its reference number, authority and date', () => {
    const storedCases = [
      buildCase([['filed', '03-04', { referenceNumber: 'imc/rti/2026/0412' }]], {
        authorityName: 'Municipal Corporation Indore',
      }),
    ];
    expect(
      planFile(SAMPLE, { storedCases }).existingRows.map(({ rowNumber }) => rowNumber),
    ).toEqual([2]);
  });

  test('recognises an exported case that was edited since', () => {
    const record = buildCase([['filed', '03-04']]);
    const bytes = exportRegister([record], { language: 'hi', now: NOW, includesNotes: false });
    expect(planFile(bytes, { storedCases: [editCase(record)] }).existingRows).toHaveLength(1);
  });

  test('never reuses the id of an unreadable case', () => {
    const unreadableCases = importCases(SAMPLE).map(({ id }) => ({ id }));
    expect(readRegister(Buffer.from(SAMPLE), OPTIONS, unreadableCases).newRows).toEqual([]);
  });
});

test('ignores a million empty rows after the data, and refuses data that follows them', () => {
  const text = SAMPLE + ',,,\r\n'.repeat(1_000_000);
  expect(importCases(text)).toEqual(importCases(SAMPLE));
  expect(planFile(`${text}Drain,PWD,,1/6/26`)).toMatchObject({ code: 'tooManyRows' });
});
