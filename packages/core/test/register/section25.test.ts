import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listReportingPeriods } from '../../src/register/reportingPeriods';
import { calculateSection25Figures, DISPOSALS } from '../../src/register/section25';
import { buildCase, caseArbitrary } from '../cases/caseFixtures';

const APRIL_TO_JUNE = { start: '2026-04-01', end: '2026-06-30' };

function buildRequest(receivedOn, ...events) {
  return buildCase([['received', receivedOn], ...events], { direction: 'incoming' });
}

function getNonZeroFigures(records, period = APRIL_TO_JUNE) {
  const figures = calculateSection25Figures(records, period).flatMap((group) => group.figures);
  return Object.fromEntries(
    figures
      .filter(({ value }) => value)
      .map(({ name, clause, authorityName, value }) => [name ?? clause ?? authorityName, value]),
  );
}

test("S20: the figures of an officer's quarter", () => {
  const records = [
    buildRequest('03-31'),
    buildRequest('04-01', ['replied', '04-20', { outcome: 'supplied' }]),
    buildRequest('05-15', [
      'replied',
      '06-05',
      { outcome: 'refused', refusalGrounds: ['8(1)(j)'] },
    ]),
    buildRequest('06-30'),
    buildRequest('07-01'),
    buildCase([['filed', '05-01']]),
  ];
  expect(getNonZeroFigures(records)).toEqual({
    broughtForward: 1,
    received: 3,
    answered: 1,
    refused: 1,
    '8(1)(j)': 1,
    pending: 2,
  });
});

test.each([
  ['a reply after the period', [['replied', '07-01']], { pending: 1 }],
  [
    'an interim reply and a partial transfer',
    [
      ['interimReplied', '04-03'],
      ['transferred', '04-03', { isPartial: true }],
    ],
    { pending: 1 },
  ],
  [
    'a transfer, then closure',
    [
      ['transferred', '04-03'],
      ['closed', '04-04'],
    ],
    { transferred: 1 },
  ],
  [
    'a refusal without a ground',
    [['replied', '04-03', { outcome: 'refused' }]],
    { refused: 1, unrecordedGround: 1 },
  ],
  [
    'grounds without an outcome',
    [['replied', '04-03', { refusalGrounds: ['9', 'notTraceable'] }]],
    { refused: 1, 9: 1, otherGround: 1 },
  ],
  [
    'fees and appeals',
    [
      ['feePaid', '04-05', { amountInr: 0.1 }],
      ['feePaid', '04-06', { amountInr: 0.2 }],
      ['firstAppealFiled', '06-01'],
      ['firstAppealDecided', '06-20', { outcome: 'dismissed' }],
      ['secondAppealFiled', '07-01'],
    ],
    { pending: 1, furtherFeesInr: 0.3, firstAppealFiled: 1, firstAppealDecided: 1, dismissed: 1 },
  ],
])('counts %s', (_, events, expected) => {
  expect(getNonZeroFigures([buildRequest('04-02', ...events)])).toEqual({
    received: 1,
    ...expected,
  });
});

test('counts the requests of each public authority', () => {
  const records = ['PWD', 'pwd', 'Jal Board'].map((authorityName) => ({
    ...buildRequest('04-02'),
    authorityName,
  }));
  expect(getNonZeroFigures(records)).toMatchObject({ PWD: 2, 'Jal Board': 1 });
});

test("the figures balance, and one quarter's pending requests are the next one's brought forward", () => {
  fc.assert(
    fc.property(fc.array(caseArbitrary), (records) => {
      const { pending = 0 } = getNonZeroFigures(records, {
        start: '2026-01-01',
        end: '2026-03-31',
      });
      const figures = getNonZeroFigures(records);
      const sumFigures = (names) => names.reduce((sum, name) => sum + (figures[name] ?? 0), 0);
      expect(sumFigures(['broughtForward'])).toBe(pending);
      expect(sumFigures(['broughtForward', 'received'])).toBe(
        sumFigures([...DISPOSALS, 'pending']),
      );
    }),
  );
});

test.each([
  ['quarter', ['2026-04-01 2026-06-30', '2026-01-01 2026-03-31']],
  ['financialYear', ['2026-04-01 2027-03-31', '2025-04-01 2026-03-31']],
  ['calendarYear', ['2026-01-01 2026-12-31']],
])('lists each %s from 31 March to 1 April', (kind, expected) => {
  expect(
    listReportingPeriods(kind, '2026-03-31', '2026-04-01').map(
      ({ start, end }) => `${start} ${end}`,
    ),
  ).toEqual(expected);
});

test.each([
  [[{}], 90],
  [[{ amountInr: 40 }], 40],
  [[{}, {}], 90],
])('payments %j of a demand for 90 rupees count as %d', (payments, value) => {
  const record = buildRequest(
    '04-01',
    ['feeDemanded', '04-10', { amountInr: 90 }],
    ...payments.map((fields) => ['feePaid', '04-20', fields]),
  );
  const groups = calculateSection25Figures([record], APRIL_TO_JUNE);
  expect(groups.flatMap(({ figures }) => figures)).toContainEqual({
    name: 'furtherFeesInr',
    value,
  });
});
