import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { caseSchema } from '../../src/cases/caseSchema';
import { getChecklist, setChecklistEntry } from '../../src/letters/checklist';
import { selectComplaintGrounds } from '../../src/letters/complaintLetter';
import { FOLLOW_UP_DEFINITIONS } from '../../src/letters/followUpDefinitions';
import { BLANK } from '../../src/letters/letter';
import { saveEventWithLetter } from '../../src/letters/letterDefinitions';
import { updateLetterForm } from '../../src/letters/letterForms';
import { parseLetterText } from '../../src/letters/parseText';
import { getParticulars, updateParticulars } from '../../src/letters/particulars';
import { renderLetterText } from '../../src/letters/renderText';
import {
  buildCase,
  caseArbitrary,
  createEvent,
  createNow,
  describeNextStep,
} from '../cases/caseFixtures';
import { buildFollowUp, createContext, renderFollowUp, UNION } from './letterFixtures';

const KINDS = ['secondAppeal', 'complaint', 'nonCompliance'];
const APPEALED = [
  ['filed', '02-02', { referenceNumber: 'R/12' }],
  [
    'replied',
    '03-02',
    { outcome: 'refused', refusalGrounds: ['8(1)(h)'], remarks: 'Private remark' },
  ],
  ['firstAppealFiled', '03-16'],
];
const ALLOWED = [
  ...APPEALED,
  [
    'firstAppealDecided',
    '05-04',
    { outcome: 'allowed', complianceDate: '2026-05-19', referenceNumber: 'FA/7' },
  ],
];

function validateExport(kind, record, monthDay) {
  return FOLLOW_UP_DEFINITIONS[kind].validateExport(record, createNow(monthDay));
}

describe('the second appeal', () => {
  test('after a remand is against the new order, and is not a refiling', () => {
    const record = buildCase([
      ...APPEALED,
      ['secondAppealFiled', '05-10'],
      ['secondAppealReturned', '05-20'],
      ['secondAppealFiled', '05-25'],
      ['secondAppealDecided', '08-01'],
      ['firstAppealDecided', '09-01', { outcome: 'dismissed' }],
    ]);
    const text = renderFollowUp('secondAppeal', record, '11-30');
    expect(text).toContain('Order of the First Appellate Authority, received on 1 September 2026.');
    expect(text).toContain('Copy of the order of the Commission (1 August 2026)');
    expect(text).toContain('This appeal is within the 90 days');
    expect(text).not.toContain('came back from the registry');
  });

  test('after a remand recounts and encloses both first-appeal orders', () => {
    const record = buildCase([
      ...ALLOWED,
      ['secondAppealFiled', '05-25'],
      ['secondAppealDecided', '08-01'],
      ['firstAppealDecided', '09-01', { outcome: 'dismissed', referenceNumber: 'FA/9' }],
    ]);
    const text = renderFollowUp('secondAppeal', record, '11-30');
    expect(text).toContain('Order No. FA/9 of the First Appellate Authority, received on 1 Sep');
    expect(text).toContain('Set aside the order of the First Appellate Authority');
    expect(text).toContain('This appeal is within the 90 days');
    expect(text).toContain('order of the First Appellate Authority (4 May 2026)');
    expect(text).toContain('order of the First Appellate Authority (1 September 2026)');
  });

  test("after a remand repeats neither the earlier appeal's postal order nor its delay reason", () => {
    const record = updateLetterForm(
      buildCase([...ALLOWED, ['secondAppealFiled', '08-20'], ['secondAppealDecided', '09-10']]),
      'secondAppeal',
      { feeInstrumentNumber: '45F 123456', delayReason: 'I was ill.', requestsPenalty: true },
    );
    const order = createEvent('firstAppealDecided', '10-01');
    expect(
      saveEventWithLetter(record, order, createContext('10-01')).secondAppealForm,
    ).toMatchObject({ feeInstrumentNumber: '', delayReason: '', requestsPenalty: true });
  });

  test('has the eleven fields, a chronology, a verification and an index', () => {
    const text = renderFollowUp('secondAppeal', buildCase(ALLOWED), '05-20');
    expect(text.match(/^\d+(?=\. .*:$)/gm).map(Number)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11,
    ]);
    expect(text).toMatch(/^To\nCentral Information Commission/);
    expect(text).toContain(
      'Order No. FA/7 of the First Appellate Authority, received on 4 May 2026.',
    );
    expect(text.match(/(?<=^\(\d\) On )\d+ \w+/gm)).toEqual([
      '2 February',
      '2 March',
      '16 March',
      '4 May',
    ]);
    expect(text).toMatch(
      /has not complied with the order[^]*Bhagat Singh[^]*I, Asha Verma, verify/,
    );
    expect(text).toMatch(
      /Index.*\n\n1\. Copy of the request.*\n2\. Copy of the reply.*\n3\. Copy of the first appeal.*\n4\. Copy of the order/,
    );
    expect(text).not.toMatch(/Private remark|Set aside the order/);
  });

  test('S12: without an order it is premature until day 46', () => {
    const record = buildCase(APPEALED);
    expect(validateExport('secondAppeal', record, '04-30')).toEqual([
      { code: 'prematureSecondAppeal', date: '2026-05-01' },
    ]);
    expect(validateExport('secondAppeal', record, '05-01')).toEqual([]);
    expect(renderFollowUp('secondAppeal', record, '05-01')).toContain(
      'No order has been received in the 46 days',
    );
  });

  test('S12: between 14 and 29 July it claims to be in time, and seeks condonation as well', () => {
    expect(renderFollowUp('secondAppeal', buildCase(APPEALED), '07-29')).toMatch(
      /until 29 July 2026, and this appeal is in time.*ended on 14 July/,
    );
    expect(renderFollowUp('secondAppeal', buildCase(APPEALED), '07-30')).not.toContain(
      'is in time',
    );
  });

  test('needs a reason when late, and requests condonation under section 19(3)', () => {
    const record = buildCase([
      ...APPEALED,
      ['firstAppealDecided', '05-04', { outcome: 'dismissed' }],
    ]);
    expect(validateExport('secondAppeal', record, '08-02')).toEqual([]);
    expect(validateExport('secondAppeal', record, '08-03')).toEqual([
      { code: 'delayReasonRequired' },
    ]);
    const text = renderFollowUp(
      'secondAppeal',
      updateLetterForm(record, 'secondAppeal', { delayReason: 'Floods.' }),
      '08-03',
    );
    expect(text).toMatch(
      /proviso to section 19\(3\)\.\n.*Set aside the order[^]*1 day late.*Floods\./,
    );
    expect(text).not.toContain('within the 90 days');
  });

  test('leaves the Commission blank when no state is chosen', () => {
    expect(
      renderFollowUp('secondAppeal', buildCase(ALLOWED, { level: 'state' }), '05-20', null),
    ).toContain(`To\n${BLANK}\n`);
  });

  test('keeps an edited party, while the others follow the case', () => {
    const record = buildCase(ALLOWED);
    const edited = updateParticulars(record, { ...getParticulars(record), replyingPio: 'R. Iyer' });
    expect(getParticulars({ ...edited, authorityName: 'Railway Board' })).toMatchObject({
      addressedPio: 'Railway Board',
      replyingPio: 'R. Iyer',
    });
  });

  test('S14: the checklist omits papers that do not exist, and filing clears its ticks', () => {
    const written = updateLetterForm(buildCase(APPEALED), 'secondAppeal', {});
    const record = setChecklistEntry(written, 'secondAppeal', { item: 'index', isChecked: true });
    expect(getChecklist(record, 'secondAppeal')).toContainEqual({ item: 'index', isChecked: true });
    const filed = saveEventWithLetter(
      record,
      createEvent('secondAppealFiled', '05-20'),
      createContext('05-20'),
    );
    expect(getChecklist(filed, 'secondAppeal')).toEqual(
      [
        'signature',
        'request',
        'reply',
        'firstAppeal',
        'otherDocuments',
        'translations',
        'index',
      ].map((item) => ({ item, isChecked: false })),
    );
  });
});

test('a complaint takes its clauses from the case and asks for a penalty, not disclosure', () => {
  expect(selectComplaintGrounds(buildCase([['filed', '02-02']]), createNow('05-20'))).toEqual([
    '18(1)(c)',
  ]);
  expect(selectComplaintGrounds(buildCase(ALLOWED), createNow('05-20'))).toEqual([
    '18(1)(b)',
    '18(1)(f)',
  ]);
  const [relief] = renderFollowUp('complaint', buildCase(ALLOWED), '05-20').match(
    /Relief sought:\n\n(.+\n)+/,
  );
  expect(relief).toMatch(/section 18\(2\)[^]*section 20\(1\)/);
  expect(relief).not.toMatch(/provide|supply|disclos|compensat/i);
});

test('S13: a letter about an order waits for its date and goes to the authority that made it', () => {
  expect(validateExport('nonCompliance', buildCase(ALLOWED), '05-19')).toEqual([
    { code: 'prematureNonCompliance', date: '2026-05-19' },
  ]);
  expect(renderFollowUp('nonCompliance', buildCase(ALLOWED), '05-20')).toMatch(
    /^To\nThe First Appellate Authority[^]*No\. FA\/7 of 4 May 2026[^]*by 19 May 2026/,
  );
  const events = [
    ...ALLOWED,
    ['secondAppealFiled', '06-01'],
    ['secondAppealDecided', '09-01', { outcome: 'allowed', complianceDate: '2026-09-21' }],
  ];
  expect(renderFollowUp('nonCompliance', buildCase(events), '10-01')).toMatch(
    /^To\nCentral Information Commission[^]*section 19\(7\)/,
  );
  expect(
    describeNextStep(buildCase([...events, ['nonComplianceReported', '10-01']]), '10-02'),
  ).toBe('awaitCommission');
});

test.each(KINDS)('filing a %s stores the text that was previewed', (kind) => {
  const { filingEventType, isApplicable } = FOLLOW_UP_DEFINITIONS[kind];
  const record = updateLetterForm(buildCase(ALLOWED), kind, {});
  const filed = saveEventWithLetter(record, createEvent(filingEventType, '05-20'), {
    ...createContext('06-01'),
    jurisdiction: UNION,
  });
  expect(caseSchema.parse(filed).filedLetters).toMatchObject([
    { kind, text: renderFollowUp(kind, record, '05-20') },
  ]);
  expect([record, filed].map((version) => isApplicable(version, createNow('06-01')))).toEqual([
    true,
    false,
  ]);
});

test.each(KINDS)('a %s of any timeline has no missing value and survives parsing', (kind) => {
  fc.assert(
    fc.property(caseArbitrary, fc.constantFrom('en', 'hi'), (record, language) => {
      const letter = buildFollowUp(kind, updateLetterForm(record, kind, { language }), '12-01');
      const text = renderLetterText(letter);
      expect(text).not.toMatch(/undefined|null|NaN|(ता|ती|रहा|रही) हूँ/);
      expect(parseLetterText(text, language)).toEqual(letter);
    }),
    { seed: 19, numRuns: 40 },
  );
});

test('a request that was not accepted goes straight to a complaint under s.18(1)(a)', () => {
  const { isApplicable } = FOLLOW_UP_DEFINITIONS.complaint;
  const record = updateLetterForm(buildCase(), 'complaint', { attemptedOn: '2026-02-02' });
  expect(isApplicable(record, createNow('02-03'))).toBe(true);
  expect(isApplicable(buildCase([], { draft: { questions: [] } }), createNow('02-03'))).toBe(false);
  const text = renderFollowUp('complaint', record, '02-03');
  expect(text).toContain('On 2 February 2026, I tried to submit a request');
  expect(text.match(/18\(1\)\(.\)/g)).toEqual(['18(1)(a)', '18(1)(f)']);
  expect(text).not.toMatch(/Reference:|proof of filing/);

  const complained = saveEventWithLetter(
    record,
    createEvent('complaintFiled', '02-03'),
    createContext('02-03'),
  );
  expect(describeNextStep(complained, '02-04')).toBe('fileAfterComplaint');
  const posted = saveEventWithLetter(
    complained,
    createEvent('filed', '02-05'),
    createContext('02-05'),
  );
  expect(isApplicable(posted, createNow('04-01'))).toBe(true);
});
