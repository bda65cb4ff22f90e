import { expect, test } from 'vitest';

import { REQUEST_EVENT_TYPES } from '../../src/cases/eventRules';
import { getFirstAppealFacts, validateFirstAppealExport } from '../../src/letters/firstAppealForm';
import { buildFirstAppealLetter } from '../../src/letters/firstAppealLetter';
import { BLANK } from '../../src/letters/letter';
import { updateLetterForm } from '../../src/letters/letterForms';
import { renderLetterText } from '../../src/letters/renderText';
import { selectGrounds } from '../../src/letters/selectGrounds';
import { buildCase, createNow } from '../cases/caseFixtures';
import { createContext, UNKNOWN_FEES } from './letterFixtures';

const FILED = ['filed', '03-16', { referenceNumber: 'MORLY/R/P/26/00123' }];

function renderAppeal(record, monthDay, fees) {
  return renderLetterText(buildFirstAppealLetter(record, createContext(monthDay, fees)));
}

test('S4: the appeal against silence is drafted from the timeline', () => {
  const record = buildCase([FILED, ['received', '03-19', { remarks: 'Private remark' }]]);
  expect(validateFirstAppealExport(record, createNow('04-19'))).toEqual([]);
  expect(renderAppeal(record, '04-19')).toMatchInlineSnapshot(`
    "To
    The First Appellate Authority
    Ministry of Railways

    Subject: First appeal under section 19(1) of the Right to Information Act, 2005

    Reference: my request No. MORLY/R/P/26/00123 of 16 March 2026

    Sir/Madam,

    I am aggrieved by the handling of my request by the Public Information Officer, and I appeal under section 19(1) of the Right to Information Act, 2005.

    Facts:

    1. On 16 March 2026, I filed a request under section 6(1) with the Public Information Officer, Ministry of Railways (reference No. MORLY/R/P/26/00123).
    2. The public authority received my request on 19 March 2026.
    3. A decision on the request was due by 18 April 2026. I have received no decision to date.

    Information sought:

    1. Provide a copy of the sanction order.

    Grounds of appeal:

    1. The Public Information Officer gave no decision within the time that the Act allows. Under section 7(2), the request is deemed to have been refused, and no reason has been given for that refusal.
    2. As the time limit was not met, section 7(6) requires the information to be provided free of charge.

    Relief sought:

    1. Direct the Public Information Officer to provide the complete information, free of charge, by a fixed date.
    2. Decide this appeal by a reasoned order within the time set by section 19(6).

    The facts stated above are true to the best of my knowledge and belief.

    Enclosures:

    1. Copy of the request, with proof of filing
    2. Proof of receipt of the request by the public authority

    Yours faithfully,

    Asha Verma
    12 Gandhi Marg
    Lucknow 226001

    Place: __________
    Date: 19 April 2026"
  `);
});

test('S2: after a transfer the appeal goes to the new office and cites both numbers', () => {
  const record = buildCase(
    [FILED, ['transferred', '03-20', { officeName: 'Town Council', referenceNumber: 'TC/4' }]],
    { draft: { officeAddress: 'Rail Bhavan' } },
  );
  const text = renderAppeal(record, '04-25');
  expect(text).toContain('The First Appellate Authority\nTown Council\n\n');
  expect(text).toContain('my request No. TC/4');
  expect(text).toContain('Ministry of Railways (reference No. MORLY/R/P/26/00123)');
});

test('S6: the appeal says that a late fee notice makes the information free', () => {
  const text = renderAppeal(
    buildCase([
      ['received', '01-05'],
      ['feeDemanded', '02-12', { amountInr: 1300 }],
    ]),
    '02-20',
  );
  expect(text).toContain('a further fee of ₹1,300');
  expect(text).toMatch(/only after the time limit had expired.*section 7\(6\).*free of charge/);
  expect(text).toContain('Set aside the demand for a further fee.');
});

test('S8: the appeal of a BPL applicant against a fee cites section 7(5)', () => {
  const text = renderAppeal(
    buildCase([FILED, ['feeDemanded', '03-25']], { draft: { bpl: true } }),
    '03-26',
  );
  expect(text).toContain('proviso to section 7(5), no fee can be charged');
  expect(text).not.toMatch(/7\(6\)|7\(2\)/);
});

test('S10: the appeal against a refusal cites both dates, lists enclosures and has no fee line', () => {
  const text = renderAppeal(
    buildCase([
      ['filed', '03-01'],
      ['replied', '04-02', { letterDate: '2026-03-28', outcome: 'refused' }],
    ]),
    '05-02',
  );
  expect(text).toMatch(/On 2 April 2026, I received the reply .* dated 28 March 2026/);
  expect(text).toMatch(/Enclosures:\n\n1\. Copy of the request.*\n2\. Copy of the reply/);
  expect(text).not.toMatch(/\bfee\b|₹|7\(6\)|Condon/);
});

test('S11: a late appeal needs a reason and requests condonation', () => {
  const record = buildCase([
    ['filed', '01-01'],
    ['replied', '01-12'],
  ]);
  expect(validateFirstAppealExport(record, createNow('03-02'))).toEqual([
    { code: 'delayReasonRequired' },
  ]);
  const text = renderAppeal(
    updateLetterForm(record, 'firstAppeal', { delayReason: 'I was in hospital.' }),
    '03-02',
  );
  expect(text).toMatch(
    /ended on 11 February 2026, and the appeal is 19 days late\.\n.*I was in hospital\./,
  );
  expect(text).toContain(
    'Condone the delay and admit this appeal under the proviso to section 19(1).',
  );
});

test('an appeal before the reply is due cannot be exported', () => {
  expect(validateFirstAppealExport(buildCase([FILED]), createNow('04-15'))).toEqual([
    { code: 'prematureAppeal', date: '2026-04-15' },
    { code: 'groundRequired' },
  ]);
});

test('a filed appeal is built as of its filing date', () => {
  const record = buildCase([FILED, ['firstAppealFiled', '04-20'], ['replied', '04-25']]);
  expect(renderAppeal(record, '12-01')).toBe(renderAppeal(buildCase([FILED]), '04-20'));
});

test.each([
  [['interimReplied', '03-20'], ['noReply']],
  [['feeDemanded', '03-20'], ['fee']],
  [
    ['feeDemanded', '04-20'],
    ['noReply', 'fee'],
  ],
  [['replied', '03-20', { outcome: 'partlySupplied' }], ['incomplete']],
  [['replied', '04-20', { outcome: 'returned' }], ['refused']],
])('%j suggests the grounds %j until the user chooses', (event, expected) => {
  const facts = getFirstAppealFacts(buildCase([FILED, event]), createNow('04-25'));
  const getGrounds = (choices) => selectGrounds(facts, choices).map(({ ground }) => ground);
  expect(getGrounds({})).toEqual(expected);
  expect(getGrounds({ noReply: false, refused: false, fee: true, incomplete: true })).toEqual([
    'incomplete',
    'fee',
  ]);
});

test("a state's appeal fee is stated, or left blank if unknown", () => {
  const record = buildCase([FILED]);
  expect(renderAppeal(record, '04-25', UNKNOWN_FEES)).toContain(
    `if the rules prescribe one: ${BLANK}`,
  );
  const paid = updateLetterForm(record, 'firstAppeal', { feeMode: 'courtFeeStamp' });
  expect(renderAppeal(paid, '04-25', { ...UNKNOWN_FEES, firstAppealFeeInr: 20 })).toContain(
    'The appeal fee of ₹20 is paid by the court-fee stamp',
  );
});

test("the Hindi appeal has no English and does not mark the writer's gender", () => {
  const record = buildCase(
    REQUEST_EVENT_TYPES.map((type, index) => [type, `0${index + 1}-01`]),
    {
      authorityName: 'रेल मंत्रालय',
      lifeOrLiberty: true,
      draft: { questions: [], applicantName: 'आशा', address: 'लखनऊ', bpl: true },
    },
  );
  const form = {
    language: 'hi',
    requestsHearing: true,
    groundChoices: { noReply: true, incomplete: false, refused: true, fee: true },
  };
  const text = renderAppeal(updateLetterForm(record, 'firstAppeal', form), '12-01', UNKNOWN_FEES);
  expect(text).toContain('धारा 19(1) के अंतर्गत प्रथम अपील');
  expect(text).not.toMatch(/[a-z]|(ता|ती|रहा|रही) हूँ|भवदीय/i);
});

test.each([
  ['partlySupplied', ['8(1)(d)', 'incomplete']],
  ['supplied', ['incomplete']],
])('a clause stays with the reply that cited it when the next is %s', (outcome, expected) => {
  const record = buildCase([
    FILED,
    ['replied', '03-20', { outcome: 'refused', refusalGrounds: ['8(1)(d)'] }],
    ['replied', '03-28', { outcome }],
  ]);
  const grounds = selectGrounds(getFirstAppealFacts(record, createNow('04-02')), {});
  expect(grounds.map(({ ground }) => ground)).toEqual(expected);
  expect(renderAppeal(record, '04-02').match(/.*The refusal cites.*/g)).toEqual([
    expect.stringContaining('On 20 March 2026'),
  ]);
});

test('a clause recorded against a question is not attributed to a later full reply', () => {
  const record = buildCase(
    [
      FILED,
      ['replied', '03-20', { outcome: 'refused' }],
      ['replied', '03-28', { outcome: 'supplied' }],
    ],
    { questionOutcomes: { question: { status: 'refused', grounds: ['8(1)(j)'] } } },
  );
  expect(renderAppeal(record, '04-02').match(/.*The refusal cites.*/g)).toEqual([
    expect.stringContaining('On 20 March 2026'),
  ]);
});

test.each(['replied', 'feeDemanded'])(
  'within 30 days of a later %s event, lateness is admitted only in the alternative',
  (type) => {
    const record = buildCase([FILED, ['replied', '03-20'], [type, '05-10']]);
    expect(renderAppeal(record, '06-09')).toMatch(
      /received on 10 May 2026, the 30 days run until 9 June 2026, and this appeal is in time.*\n2\. The period for this appeal ended on 19 April 2026/,
    );
    expect(
      renderAppeal(updateLetterForm(record, 'firstAppeal', { language: 'hi' }), '06-09'),
    ).toContain('दिनांक 10 मई 2026 को प्राप्त पत्र से गिनने पर 30 दिन की अवधि दिनांक 9 जून 2026 तक है');
    expect(renderAppeal(record, '06-10')).not.toContain('this appeal is in time');
  },
);
