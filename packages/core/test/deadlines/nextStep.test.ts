import { expect, test } from 'vitest';

import { getNextStep } from '../../src/deadlines/nextStep';
import { updateLetterForm } from '../../src/letters/letterForms';
import { buildCase, createNow, describeNextStep } from '../cases/caseFixtures';

const APPEALED = [
  ['filed', '02-01'],
  ['firstAppealFiled', '03-16'],
];
const RECEIVED = ['received', '07-01'];
const AT_COMMISSION = [...APPEALED, ['secondAppealFiled', '05-10']];
const COMMISSION_ORDER = ['secondAppealDecided', '09-01', { complianceDate: '2026-09-20' }];
const INCOMING = { direction: 'incoming' };

test.each([
  ['completeDraft', '07-02', [], { authorityName: '' }],
  ['fileRequest', '07-02', [], {}],
  ['payFee 2026-08-04', '07-06', [RECEIVED, ['feeDemanded', '07-05']], {}],
  [
    'appealBplFee 2026-08-04',
    '07-06',
    [RECEIVED, ['feeDemanded', '07-05']],
    { draft: { bpl: true } },
  ],
  [
    'reviewReply 2026-08-04',
    '07-06',
    [RECEIVED, ['replied', '07-05', { outcome: 'supplied' }]],
    {},
  ],
  ['closeCase', '08-05', [RECEIVED, ['replied', '07-05', { outcome: 'supplied' }]], {}],
  [
    'resendRequest 2026-08-04',
    '07-06',
    [RECEIVED, ['replied', '07-05', { outcome: 'returned' }]],
    {},
  ],
  ['appealNoDecision 2026-07-14', '04-16', APPEALED, { level: 'state', stateCode: 'MH' }],
  ['awaitSecondAppealWindow 2026-04-15', '04-16', APPEALED, { level: 'state', stateCode: 'DL' }],
  ['fileLateSecondAppeal 2026-07-14', '07-15', APPEALED, {}],
  ['attendHearing 2026-04-20', '04-01', [...APPEALED, ['hearingScheduled', '04-20']], {}],
  ['appealNoDecision 2026-07-14', '06-01', [...APPEALED, ['hearingScheduled', '08-01']], {}],
  ['reviewOrder 2026-06-30', '04-02', [...APPEALED, ['firstAppealDecided', '04-01']], {}],
  ['awaitCommission', '06-01', AT_COMMISSION, {}],
  [
    'attendCommissionHearing 2026-08-01',
    '06-01',
    [...AT_COMMISSION, ['hearingScheduled', '08-01']],
    {},
  ],
  ['enforceCommissionOrder 2026-09-20', '09-21', [...AT_COMMISSION, COMMISSION_ORDER], {}],
  ['none', '07-03', [RECEIVED, ['closed', '07-02']], {}],
  ['recordReceipt', '07-02', [], INCOMING],
  ['screenRequest 2026-07-06', '07-06', [RECEIVED], INCOMING],
  ['sendReply 2026-07-31', '07-07', [RECEIVED], INCOMING],
  ['sendReply 2026-07-03', '07-02', [RECEIVED], { ...INCOMING, lifeOrLiberty: true }],
  ['sendThirdPartyNotice 2026-07-06', '07-08', [RECEIVED], { ...INCOMING, thirdParty: true }],
  [
    'awaitRepresentation 2026-07-13',
    '07-08',
    [RECEIVED, ['thirdPartyNoticeSent', '07-03']],
    INCOMING,
  ],
  ['awaitFee', '09-01', [RECEIVED, ['feeDemanded', '07-10']], INCOMING],
  ['closeCase', '09-01', [RECEIVED, ['transferred', '07-03']], INCOMING],
  [
    'answerAppeal 2026-08-19',
    '07-21',
    [RECEIVED, ['replied', '07-10'], ['firstAppealFiled', '07-20']],
    INCOMING,
  ],
  ['complyWithOrder 2026-09-20', '09-02', [...AT_COMMISSION, COMMISSION_ORDER], INCOMING],
])('the next step is %s on %s (%#)', (expected, monthDay, events, fields) => {
  expect(describeNextStep(buildCase(events, fields), monthDay)).toBe(expected);
});

test.each([
  ['firstAppeal', [RECEIVED], ['firstAppeal', 'firstAppealFiled', 'replied']],
  [
    'firstAppeal',
    [RECEIVED, ['replied', '07-20', { outcome: 'refused' }]],
    ['firstAppeal', 'firstAppealFiled'],
  ],
  ['secondAppeal', APPEALED, ['secondAppeal', 'secondAppealFiled', 'complaint']],
])('a drafted %s adds the action that records its filing, once (%#)', (kind, events, expected) => {
  const record = updateLetterForm(buildCase(events), kind, {});
  const { actions } = getNextStep(record, createNow('08-05'));
  expect(actions.map((action) => action.letterKind ?? action.eventType)).toEqual(expected);
});

const ALLOWED = ['secondAppealDecided', '09-01', { outcome: 'allowed' }];

test.each([
  ['checkCompliance', [ALLOWED]],
  ['awaitCommission', [ALLOWED, ['nonComplianceReported', '10-01']]],
  ['closeCase', [ALLOWED, ['replied', '10-01', { outcome: 'supplied' }]]],
  ['closeCase', [['secondAppealDecided', '09-01', { outcome: 'dismissed' }]]],
])('a Commission order without a compliance date gives %s (%#)', (expected, events) => {
  expect(describeNextStep(buildCase([...AT_COMMISSION, ...events]), '10-20')).toBe(expected);
});

const ORDER = ['firstAppealDecided', '04-10', { outcome: 'allowed', complianceDate: '2026-04-25' }];
const SUPPLIED = ['replied', '04-20', { outcome: 'supplied' }];

test.each([
  ['fileLateFirstAppeal 2026-05-20', [['filed', '04-01'], SUPPLIED]],
  ['appealNonCompliance 2026-07-09', [...APPEALED, ORDER, SUPPLIED]],
  ['closeCase', [...APPEALED, ['replied', '03-01', { outcome: 'refused' }], ORDER, SUPPLIED]],
])('a question marked incomplete gives %s', (expected, events) => {
  const record = buildCase(events, { questionOutcomes: { question: { status: 'incomplete' } } });
  expect(describeNextStep(record, '05-25')).toBe(expected);
});

test.each([
  ['complaintFiled', 'appealNonCompliance 2026-07-09'],
  ['secondAppealFiled', 'closeCase'],
])('after an unmet first-appeal order, a dismissal that follows %s gives %s', (type, expected) => {
  const dismissal = ['secondAppealDecided', '05-20', { outcome: 'dismissed' }];
  const record = buildCase([...APPEALED, ORDER, [type, '04-30'], dismissal]);
  expect(describeNextStep(record, '05-25')).toBe(expected);
});
