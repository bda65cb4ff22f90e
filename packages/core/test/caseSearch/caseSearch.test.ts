import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createCaseIndex } from '../../src/caseSearch/caseIndex';
import { CASE_URGENCIES, summarizeUrgency } from '../../src/caseSearch/caseUrgency';
import { EMPTY_FILTER, filterCases, listOpenCases } from '../../src/caseSearch/filterCases';
import { SORT_ORDERS, sortCases } from '../../src/caseSearch/sortCases';
import { getPrimaryDeadline } from '../../src/deadlines/openDeadlines';
import { getUrgency } from '../../src/deadlines/timeLeft';
import { buildCase, caseArbitrary, createNow } from '../cases/caseFixtures';

const NOW = createNow('04-19');
const listIds = (records) => records.map(({ id }) => id).join(' ');
const searchCases = (records, query) => createCaseIndex().searchCases(records, query);

const CASES = [
  buildCase([['filed', '03-01', { referenceNumber: 'DOPTR/R/E/26/00412' }]], {
    id: 'road',
    title: 'Ward 12 road repair',
    authorityName: 'Nagar Nigam',
    level: 'state',
    notes: [{ id: 'note', text: 'Clerk quoted diary no. CIC/7788-B', createdAt: '' }],
  }),
  buildCase([['filed', '03-23', { referenceNumber: 'जि/२०२६/५५' }]], {
    id: 'ration',
    title: 'राशन कार्ड में देरी',
    authorityName: 'ज़िला आपूर्ति कार्यालय',
    draft: {
      applicantName: 'रमेश यादव',
      questions: [
        { id: 'own', text: 'सड़क, बिजली और पासपोर्ट की फ़ाइल दें।' },
        { id: 'moved', text: 'Tender papers', isInOtherPart: true },
      ],
    },
  }),
  buildCase(
    [
      ['filed', '03-10'],
      ['transferred', '03-12', { officeName: 'Pension Cell', referenceNumber: 'PC-99' }],
      ['replied', '04-10'],
    ],
    { id: 'arrears', title: 'ward 2 arrears' },
  ),
  buildCase([], { id: 'draft', authorityName: '', draft: { applicantName: '', questions: [] } }),
];

describe('searchCases', () => {
  test.each([
    ['  REPAIR   ward ', 'road'],
    ['ward', 'road arrears'],
    ['ward 2', 'arrears'],
    ['railw', 'arrears'],
    ['asha', 'road arrears'],
    ['sanction order', 'road arrears'],
    ['clerk', 'road'],
    ['pension cell', 'arrears'],
    ['doptr/r/e/26/00412', 'road'],
    ['DOPTRRE2600412', 'road'],
    ['r e 26', 'road'],
    ['26-412', 'road'],
    ['road 0041', 'road'],
    ['cic7788b', 'road'],
    ['pc 99', 'arrears'],
    ['2026/55', 'ration'],
    ['४१२', 'road'],
    ['जिला', 'ration'],
    ['rashan card', 'ration'],
    ['ration', 'ration'],
    ['sadak', 'ration'],
    ['sada', 'ration'],
    ['bijlee', 'ration'],
    ['passport', 'ration'],
    ['Ramesh Yadav', 'ration'],
    ['zila karyalay', 'ration'],
    ['नगर निगम', 'road'],
    ['पेंशन', 'arrears'],
    ['tender', ''],
    ['real', ''],
    ['ward ration', ''],
    ['26/00413', ''],
    ['', 'road ration arrears draft'],
    ['(.*)', 'road ration arrears draft'],
  ])('%j finds %j', (query, expectedIds) => {
    expect(listIds(searchCases(CASES, query))).toBe(expectedIds);
  });

  test('follows an edit to an indexed case', () => {
    const index = createCaseIndex();
    index.indexCases(CASES);
    const edited = [{ ...CASES[0], title: 'Drain cleaning' }];
    expect(listIds(index.searchCases(edited, 'drain'))).toBe('road');
    expect(index.searchCases(edited, 'repair')).toEqual([]);
  });

  test('any title finds its case', () => {
    const unit = fc.constantFrom(...'aeiZkh09 /-.,’कनदमसािं़्१');
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit }), fc.string({ unit: 'grapheme' })), (title) => {
        expect(searchCases([buildCase([], { title })], title)).toHaveLength(1);
      }),
    );
  });

  test('any part of a reference number finds its case, with any separator', () => {
    const references = fc.string({
      unit: fc.constantFrom(...'ABR0129/'),
      minLength: 1,
      maxLength: 20,
    });
    fc.assert(
      fc.property(
        references,
        fc.nat(10),
        fc.nat(20),
        fc.constantFrom('', ' ', '-', '/'),
        (referenceNumber, start, length, separator) => {
          const query = referenceNumber.slice(start, start + length).replaceAll('/', separator);
          const record = buildCase([['filed', '03-01', { referenceNumber }]]);
          expect(searchCases([record], query.toLowerCase())).toHaveLength(1);
        },
      ),
    );
  });
});

test.each([
  [{ status: 'filed' }, 'road ration'],
  [{ urgency: 'overdue' }, 'road'],
  [{ urgency: 'dueSoon' }, 'ration'],
  [{ urgency: 'noDeadline' }, 'draft'],
  [{ status: 'filed', level: 'central' }, 'ration'],
  [{ startDate: '2026-03-01', endDate: '2026-03-10' }, 'road arrears'],
  [{ endDate: '2026-03-09' }, 'road'],
  [{ dateField: 'replyOn', startDate: '2026-01-01' }, 'arrears'],
  [{ dateField: 'dueOn', startDate: '2026-04-22', endDate: '2026-04-22' }, 'ration'],
])('the filter %j keeps %j', (filter, expectedIds) => {
  expect(listIds(filterCases(CASES, { ...EMPTY_FILTER, ...filter }, NOW))).toBe(expectedIds);
});

test.each([
  ['newestFiled', 'ration arrears road draft'],
  ['oldestFiled', 'road arrears ration draft'],
  ['title', 'arrears road ration draft'],
  ['authority', 'arrears road ration draft'],
  ['updated', 'draft arrears ration road'],
])('the order %s is %j', (sortOrder, expectedIds) => {
  const records = CASES.map((record, index) => ({
    ...record,
    updatedAt: `2026-04-1${index}T00:00:00.000Z`,
  }));
  expect(listIds(sortCases(records, sortOrder))).toBe(expectedIds);
});

test('sorting keeps every case', () => {
  fc.assert(
    fc.property(fc.array(caseArbitrary), fc.constantFrom(...SORT_ORDERS), (records, sortOrder) => {
      const sorted = sortCases(Object.freeze(records), sortOrder);
      expect(sorted).toHaveLength(records.length);
      expect(records.filter((record) => !sorted.includes(record))).toEqual([]);
    }),
  );
});

test('the summary, the urgency filter and the deadline chips agree', () => {
  fc.assert(
    fc.property(
      fc.array(caseArbitrary),
      fc.constantFrom('03-23', '03-24', '03-31', '04-01'),
      (records, monthDay) => {
        const now = createNow(monthDay);
        const { counts, openCount, dueTodayCount } = summarizeUrgency(records, now);
        const chipUrgencies = records
          .flatMap((record) => getPrimaryDeadline(record, now) ?? [])
          .map((deadline) => getUrgency(deadline, now));
        const countChips = (urgency) => chipUrgencies.filter((other) => other === urgency).length;
        expect(openCount).toBe(listOpenCases(records).length);
        expect(dueTodayCount).toBe(countChips('dueToday'));
        expect(counts).toMatchObject({
          overdue: countChips('overdue'),
          dueSoon: countChips('dueSoon') + dueTodayCount,
          onTrack: countChips('onTrack'),
        });
        for (const urgency of CASE_URGENCIES) {
          expect(filterCases(records, { ...EMPTY_FILTER, urgency }, now)).toHaveLength(
            counts[urgency],
          );
        }
      },
    ),
  );
});
