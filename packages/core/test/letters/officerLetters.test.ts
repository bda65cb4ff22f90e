import { describe, expect, test } from 'vitest';

import { caseSchema } from '../../src/cases/caseSchema';
import { listCitedGrounds } from '../../src/cases/questionOutcomes';
import { removeEvent, saveEvent } from '../../src/cases/updateCase';
import { BLANK } from '../../src/letters/letter';
import { LETTER_DEFINITIONS, saveEventWithLetter } from '../../src/letters/letterDefinitions';
import { OFFICER_LETTER_KINDS } from '../../src/letters/letterKinds';
import { createDispatchEvent } from '../../src/letters/officer/dispatchEvent';
import { dispatchLetter } from '../../src/letters/officer/dispatchLetter';
import { getOfficerForm, updateOfficerForm } from '../../src/letters/officer/officerForm';
import { suggestThirdParty } from '../../src/letters/officer/referralLetters';
import { parseLetterText } from '../../src/letters/parseText';
import { renderLetterText } from '../../src/letters/renderText';
import { saveLetterEdit } from '../../src/letters/savedLetters';
import { createEvent, createNow, describeNextStep, getDeadlineDates } from '../cases/caseFixtures';
import { createContext } from './letterFixtures';
import { buildOfficerCase, OFFICE, REASONS } from './officerFixtures';

const CONTEXT = createContext('07-03');

function renderText(record, kind, context = CONTEXT) {
  return renderLetterText(LETTER_DEFINITIONS[kind].build(record, context));
}

function listFaultCodes(record, kind, monthDay = '07-03') {
  return LETTER_DEFINITIONS[kind]
    .validateExport(record, createNow(monthDay))
    .map(({ code }) => code);
}

function editLetter(record, kind, passage, replacement = '') {
  const letter = LETTER_DEFINITIONS[kind].build(record, CONTEXT);
  expect(renderLetterText(letter)).toContain(passage);
  return saveLetterEdit(
    record,
    kind,
    letter,
    renderLetterText(letter).replaceAll(passage, replacement),
  );
}

function sendLetter(kind, record = buildOfficerCase(kind)) {
  const event = createDispatchEvent(record, kind, 'sent', '2026-07-03');
  return caseSchema.parse(dispatchLetter(record, kind, event, createContext('08-20')));
}

test.each([
  [
    'reply',
    [
      'register No. RTI/42',
      '2. Provide the bids.\n   Reply: Three bids are enclosed.',
      'within 30 days',
    ],
  ],
  [
    'refusal',
    [
      'section 7(8)',
      'refused under section 8(1)(h)',
      REASONS,
      'within 30 days',
      'S. Iyer, Director\nRoom 214',
    ],
  ],
  [
    'partialSupply',
    [
      'Only part of the record',
      'exempt under section 8(1)(d)',
      REASONS,
      'given by R. K. Meena, Under Secretary',
      '12 pages × ₹2 a page = ₹24',
      'form of access',
      'S. Iyer',
    ],
  ],
  [
    'feeNotice',
    [
      '120 pages × ₹2 a page = ₹240',
      '1 disc × ₹50 = ₹50',
      'total is ₹290',
      'the Accounts Officer',
      'section 7(3)(a)',
      'S. Iyer',
    ],
  ],
  [
    'transfer',
    [
      'Northern Railway',
      'Only that part',
      'transferred:\n\n2. Provide the bids.\n3.',
      'Copy to the applicant: Asha Verma, 12 Gandhi Marg',
    ],
  ],
  [
    'thirdPartyNotice',
    [
      'intend to disclose',
      'in writing or orally',
      'within 10 days',
      'sought:\n\n2. Provide the bids.\n\n',
    ],
  ],
  [
    'thirdPartyDecision',
    [
      'section 11(3)',
      'will be disclosed.\nReasons: The tender',
      '30 days from the date of this order',
      'S. Iyer',
    ],
  ],
  ['assistanceRequest', ['due by 31 July 2026', 'by 10 July 2026', 'section 5(5)']],
])('the %s letter has what the Act requires', (kind, expectedPassages) => {
  const text = renderText(buildOfficerCase(kind), kind);
  for (const passage of expectedPassages) expect(text).toContain(passage);
  expect(text.includes('Asha Verma')).toBe(
    !['thirdPartyNotice', 'thirdPartyDecision', 'assistanceRequest'].includes(kind),
  );
});

describe.each(['en', 'hi'] as const)('in %s', (language) => {
  test.each(OFFICER_LETTER_KINDS)(
    'a complete %s exports without blanks, also after a harmless edit',
    (kind) => {
      const record = buildOfficerCase(kind, { language });
      const text = renderText(record, kind);
      expect(text).not.toMatch(
        new RegExp(`${BLANK}|undefined|NaN|${language === 'hi' ? 'section|the Act' : 'धारा'}`),
      );
      expect(parseLetterText(text, language)).toEqual(
        LETTER_DEFINITIONS[kind].build(record, CONTEXT),
      );
      expect(listFaultCodes(editLetter(record, kind, 'W/7', 'W/8'), kind)).toEqual([]);
    },
  );

  test.each([
    [REASONS, 'editOmitsReasons'],
    ['8(1)(h)', 'editOmitsReasons'],
    ['30 ', 'editOmitsAppealPeriod'],
    ['S. Iyer, Director', 'editOmitsAppellateAuthority'],
    ['Room 214, ', 'editOmitsAppellateAuthority'],
  ])('a refusal edited to omit "%s" cannot be exported', (passage, expectedCode) => {
    const record = editLetter(buildOfficerCase('refusal', { language }), 'refusal', passage);
    expect(listFaultCodes(record, 'refusal')).toEqual([expectedCode]);
  });
});

test('a refusal needs an exemption, reasons and the appellate authority', () => {
  const record = buildOfficerCase('refusal', {
    decisions: { request: { access: 'withheld', clauses: ['7(9)'], text: ' ' } },
    office: { ...OFFICE, appellateOfficer: '', appellateAddress: '' },
  });
  expect(listFaultCodes(record, 'refusal')).toEqual([
    'clauseRequired',
    'reasonsRequired',
    'appellateOfficerRequired',
    'appellateAddressRequired',
  ]);
});

test('no fee is demanded after the deadline or from a BPL applicant', () => {
  expect(listFaultCodes(buildOfficerCase('feeNotice'), 'feeNotice', '07-31')).toEqual([]);
  expect(listFaultCodes(buildOfficerCase('feeNotice'), 'feeNotice', '08-01')).toEqual([
    'feeNoticeLate',
  ]);
  expect(listFaultCodes(buildOfficerCase('feeNotice', {}, { bpl: true }), 'feeNotice')).toEqual([
    'feeNoticeToBpl',
  ]);
  const lateText = renderText(
    buildOfficerCase('partialSupply'),
    'partialSupply',
    createContext('08-01'),
  );
  expect(lateText).toContain('free of charge under section 7(6)');
  expect(lateText).not.toContain('₹');
  const editedInTime = editLetter(buildOfficerCase('partialSupply'), 'partialSupply', 'W/7', 'W/8');
  expect(listFaultCodes(editedInTime, 'partialSupply', '08-01')).toEqual(['feeNoticeLate']);
  expect(
    renderText(buildOfficerCase('partialSupply', {}, { bpl: true }), 'partialSupply'),
  ).not.toContain('₹');
});

test.each([
  [{ pageCount: '1.5' }, 'invalidPageCount'],
  [{ feePerPage: '' }, 'invalidFeePerPage'],
  [{ otherCharges: '12,50' }, 'invalidOtherCharges'],
  [{ otherChargesCalculation: '' }, 'calculationRequired'],
  [{ pageCount: '', otherCharges: '' }, 'feeRequired'],
])('a fee notice with %o is refused', (form, expectedCode) => {
  expect(listFaultCodes(buildOfficerCase('feeNotice', form), 'feeNotice')).toEqual([expectedCode]);
});

test.each(OFFICER_LETTER_KINDS)('sending a %s keeps its text as of the dispatch date', (kind) => {
  const sent = sendLetter(kind);
  expect(sent.filedLetters).toEqual([
    { eventId: 'sent', kind, language: 'en', text: renderText(buildOfficerCase(kind), kind) },
  ]);
  expect(LETTER_DEFINITIONS[kind].isWritten(sent)).toBe(false);
  expect(getOfficerForm(removeEvent(sent, 'sent'), kind).letterNumber).toBe('W/7');
});

test('sending records what the letter decided', () => {
  expect(describeNextStep(sendLetter('partialSupply'), '07-04')).toBe('awaitFee');
  expect(listCitedGrounds(sendLetter('partialSupply'))).toEqual(['8(1)(d)', '8(1)(h)']);
  expect(sendLetter('partialSupply').events.at(-1)).toMatchObject({
    type: 'feeDemanded',
    amountInr: 24,
  });
  expect(sendLetter('refusal').questionOutcomes?.b).toEqual({
    status: 'refused',
    grounds: ['8(1)(h)'],
  });
  expect(getDeadlineDates(sendLetter('feeNotice')).reply).toBeNull();
  expect(getDeadlineDates(sendLetter('thirdPartyNotice')).reply).toBe('2026-08-10');
  expect(getDeadlineDates(sendLetter('transfer')).reply).toBe('2026-07-31');
  expect(
    getDeadlineDates(
      sendLetter('transfer', buildOfficerCase('transfer', { excludedQuestionIds: [] })),
    ),
  ).toEqual({});
});

test('a reply after a partial transfer covers only the remaining questions', () => {
  const text = renderText(sendLetter('transfer'), 'reply');
  expect(text).toContain('(question No. 2–3) was transferred to Northern Railway');
  expect(text).not.toContain('Provide the bids.');
});

test('a second notice starts without the recipient or edit of the first', () => {
  const kind = 'thirdPartyNotice';
  const next = updateOfficerForm(
    sendLetter(kind, editLetter(buildOfficerCase(kind), kind, 'W/7', 'W/8')),
    kind,
    {},
  );
  expect(next.filedLetters[0]?.text).toContain('W/8');
  expect([next.letterEdits, getOfficerForm(next, kind).recipientName]).toEqual([{}, '']);
});

test.each([
  ['refused', ['refusal']],
  ['supplied', []],
])('a reply recorded from the timeline as %s keeps the letters %o', (outcome, expectedKinds) => {
  const record = saveEventWithLetter(
    buildOfficerCase('refusal'),
    createEvent('replied', '07-03', { outcome }),
    CONTEXT,
  );
  expect(record.filedLetters.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('the copies of a partial supply are owed from payment until a further reply', () => {
  const paid = saveEvent(sendLetter('partialSupply'), createEvent('feePaid', '07-10'));
  expect(describeNextStep(paid, '07-11')).toBe('sendCopies');
  expect(describeNextStep(saveEvent(paid, createEvent('replied', '07-11')), '07-11')).toBe(
    'closeCase',
  );
});

test('each third party that had a notice is owed the decision', () => {
  const addDecision = (record, monthDay, recipientName) =>
    saveEvent(record, createEvent('thirdPartyDecisionSent', monthDay, { recipientName }));
  const replied = [
    createEvent('thirdPartyNoticeSent', '07-04', { recipientName: 'Rao & Sons' }),
    createEvent('replied', '07-20'),
  ].reduce((record, event) => saveEvent(record, event), sendLetter('thirdPartyNotice'));
  const partlyInformed = addDecision(replied, '07-20', 'Rao & Sons');
  expect(describeNextStep(partlyInformed, '07-21')).toBe('sendThirdPartyDecision');
  expect(suggestThirdParty(partlyInformed)).toMatchObject({
    recipientName: 'Setu Builders',
    excludedQuestionIds: ['a', 'c'],
  });
  expect(describeNextStep(addDecision(partlyInformed, '07-21', 'Setu Builders'), '07-21')).toBe(
    'closeCase',
  );
});

test('a decision to disclose needs reasons and the appellate authority', () => {
  const kind = 'thirdPartyDecision';
  const record = buildOfficerCase(kind, {
    decisions: {},
    office: { ...OFFICE, appellateAddress: '' },
  });
  expect(listFaultCodes(record, kind)).toEqual(['reasonsRequired', 'appellateAddressRequired']);
});
