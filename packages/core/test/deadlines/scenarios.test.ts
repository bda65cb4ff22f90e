import { afterEach, expect, test, vi } from 'vitest';

import { getAllowedEventTypes } from '../../src/cases/allowedEvents';
import { getCaseFacts, getCurrentOffice, getStatus } from '../../src/cases/caseFacts';
import { saveEvent } from '../../src/cases/updateCase';
import { validateEvent } from '../../src/cases/validateEvent';
import { toLocalDateTime } from '../../src/dates/calendarDate';
import {
  getLatestDecisionDate,
  isSecondAppealPremature,
} from '../../src/deadlines/appealDeadlines';
import { getNextStep } from '../../src/deadlines/nextStep';
import { getOpenDeadlines, getPrimaryDeadline } from '../../src/deadlines/openDeadlines';
import { calculateReplyDeadline } from '../../src/deadlines/replyDeadline';
import { getTimeLeft, getUrgency } from '../../src/deadlines/timeLeft';
import {
  buildCase,
  createEvent,
  createNow,
  describeNextStep,
  getDeadlineDates,
} from '../cases/caseFixtures';

const APPEALED = [
  ['filed', '02-01'],
  ['firstAppealFiled', '03-16'],
];

afterEach(() => vi.unstubAllEnvs());

test('S2: a transfer restarts the clock, as an estimate until the new office receives it', () => {
  const transferred = buildCase([
    ['received', '03-02', { referenceNumber: 'UD/17' }],
    ['transferred', '03-06', { officeName: 'Town Council', referenceNumber: 'TC/4' }],
  ]);
  const received = saveEvent(transferred, createEvent('received', '03-10'));
  expect(calculateReplyDeadline(transferred)).toMatchObject({
    date: '2026-04-05',
    isEstimate: true,
  });
  expect(calculateReplyDeadline(received)).toMatchObject({ date: '2026-04-09', isEstimate: false });
  expect(getCurrentOffice(received)).toMatchObject({
    name: 'Town Council',
    referenceNumber: 'TC/4',
  });
});

test('S4: a posted request runs from delivery, and silence leads to the first appeal', () => {
  const posted = buildCase([['filed', '03-16']]);
  const delivered = saveEvent(posted, createEvent('received', '03-19'));
  expect(calculateReplyDeadline(posted)).toMatchObject({ date: '2026-04-15', isEstimate: true });
  expect(describeNextStep(delivered, '04-18')).toBe('awaitReply 2026-04-18');
  expect(describeNextStep(delivered, '04-19')).toBe('appealNoReply 2026-05-18');
});

test('S5: a timely fee notice pauses the clock until payment', () => {
  const unpaid = buildCase([
    ['received', '04-01'],
    ['feeDemanded', '04-11'],
  ]);
  const paused = calculateReplyDeadline(unpaid);
  expect(paused).toMatchObject({ date: null, working: { pause: { remainingDayCount: 20 } } });
  expect(getUrgency(paused, createNow('06-01'))).toBe('paused');
  expect(calculateReplyDeadline(saveEvent(unpaid, createEvent('feePaid', '04-23')))).toMatchObject({
    date: '2026-05-13',
    working: {
      start: { source: 'received', date: '2026-04-01' },
      steps: [
        { dayCount: 30, section: '7(1)' },
        { dayCount: 12, section: '7(3)(a)', from: '2026-04-11', to: '2026-04-23' },
      ],
    },
  });
});

test('S6: a late fee notice pauses nothing', () => {
  const record = buildCase([
    ['received', '01-05'],
    ['feeDemanded', '02-12'],
  ]);
  expect(getDeadlineDates(record).reply).toBe('2026-02-04');
  expect(describeNextStep(record, '02-14')).toBe('appealLateFee 2026-03-06');
});

test('S9: an interim reply leaves the case filed and overdue', () => {
  const record = buildCase([
    ['received', '02-02'],
    ['interimReplied', '02-25'],
  ]);
  const now = createNow('03-05');
  expect(getStatus(record)).toBe('filed');
  expect(getDeadlineDates(record)).toEqual({ reply: '2026-03-04', firstAppeal: '2026-04-03' });
  expect(getUrgency(getPrimaryDeadline(record, now), now)).toBe('overdue');
});

test('S10: the appeal window runs from the receipt of a refusal', () => {
  const record = buildCase([
    ['filed', '03-05'],
    ['replied', '04-02', { letterDate: '2026-03-28', outcome: 'refused' }],
  ]);
  expect(describeNextStep(record, '04-03')).toBe('appealReply 2026-05-02');
});

test('S11: a missed appeal window shows the days past and still offers the appeal', () => {
  const record = buildCase([
    ['filed', '01-01'],
    ['replied', '01-12'],
  ]);
  const now = createNow('03-02');
  expect(describeNextStep(record, '03-02')).toBe('fileLateFirstAppeal 2026-02-11');
  expect(getTimeLeft(getPrimaryDeadline(record, now), now)).toEqual({
    unit: 'day',
    count: 19,
    isPast: true,
  });
});

test('S12: with no order, a central second appeal waits for day 45', () => {
  const record = buildCase(APPEALED);
  const [decision, secondAppeal] = getOpenDeadlines(record);
  expect(getLatestDecisionDate(decision)).toBe('2026-04-30');
  expect(secondAppeal.working.laterReadingDate).toBe('2026-07-29');
  expect(isSecondAppealPremature(record, '2026-04-30')).toBe(true);
  expect(describeNextStep(record, '04-15')).toBe('awaitDecision 2026-04-15');
  expect(getNextStep(record, createNow('04-30'))).toMatchObject({
    kind: 'awaitSecondAppealWindow',
    availableFrom: '2026-05-01',
  });
  expect(describeNextStep(record, '05-01')).toBe('appealNoDecision 2026-07-14');
});

test('S13: an order not complied with leads to a second appeal or a complaint', () => {
  const record = buildCase([
    ...APPEALED,
    ['firstAppealDecided', '05-04', { outcome: 'allowed', complianceDate: '2026-05-19' }],
  ]);
  expect(describeNextStep(record, '05-19')).toBe('awaitCompliance 2026-05-19');
  expect(describeNextStep(record, '05-20')).toBe('appealNonCompliance 2026-08-02');
  const { actions } = getNextStep(record, createNow('05-20'));
  expect(actions.map(({ letterKind }) => letterKind)).toEqual([
    'secondAppeal',
    'complaint',
    'nonCompliance',
  ]);
  const complied = saveEvent(record, createEvent('replied', '05-25', { outcome: 'supplied' }));
  expect(describeNextStep(complied, '05-26')).toBe('closeCase');
});

test('S14: a returned second appeal reopens its limit', () => {
  const sent = buildCase([
    ...APPEALED,
    ['firstAppealDecided', '06-01'],
    ['secondAppealFiled', '07-10'],
  ]);
  expect(getOpenDeadlines(sent)).toEqual([]);
  const returned = saveEvent(sent, createEvent('secondAppealReturned', '07-27'));
  expect(describeNextStep(returned, '07-28')).toBe('refileSecondAppeal 2026-08-30');
});

const REMANDED = [
  ...APPEALED,
  ['secondAppealFiled', '05-10'],
  ['secondAppealReturned', '05-20'],
  ['secondAppealFiled', '05-25'],
  ['secondAppealDecided', '08-01', { outcome: 'partlyAllowed' }],
];

test('a first-appeal order on remand opens 90 days, until the next second appeal is filed', () => {
  const decided = buildCase([
    ...REMANDED,
    ['firstAppealDecided', '09-01', { outcome: 'dismissed' }],
  ]);
  expect(getStatus(decided)).toBe('firstAppeal');
  expect(describeNextStep(decided, '09-02')).toBe('reviewOrder 2026-11-30');

  const filing = createEvent('secondAppealFiled', '09-20');
  expect(validateEvent(decided, filing, createNow('09-20'))).toEqual([]);
  const refiled = saveEvent(decided, filing);
  expect(getNextStep(refiled, createNow('09-21')).kind).toBe('awaitCommission');
  const decidedAgain = saveEvent(refiled, createEvent('secondAppealDecided', '12-01'));
  expect(getStatus(decidedAgain)).toBe('secondAppeal');
  expect(getOpenDeadlines(decidedAgain)).toEqual([]);
});

test('an order on remand is recorded beside the earlier order, and the 90 days run from it', () => {
  const earlierOrder = ['firstAppealDecided', '05-04', { outcome: 'dismissed' }];
  const now = createNow('09-02');
  expect(getAllowedEventTypes(buildCase([...APPEALED, earlierOrder]), now)).not.toContain(
    'firstAppealDecided',
  );
  const record = buildCase([...REMANDED, earlierOrder]);
  expect(getAllowedEventTypes(record, now)).toContain('firstAppealDecided');
  expect(validateEvent(record, createEvent('firstAppealDecided', '07-31'), now)).toMatchObject([
    { code: 'duplicate', otherDate: '2026-05-04' },
  ]);

  const order = createEvent('firstAppealDecided', '09-01', { outcome: 'allowed' });
  expect(validateEvent(record, order, now)).toEqual([]);
  const decided = saveEvent(record, order);
  expect(getAllowedEventTypes(decided, now)).not.toContain('firstAppealDecided');
  expect(describeNextStep(decided, '09-02')).toBe('reviewOrder 2026-11-30');
  const supplied = saveEvent(decided, createEvent('replied', '09-10', { outcome: 'supplied' }));
  expect(describeNextStep(supplied, '09-11')).toBe('closeCase');
});

test('a later order of the Commission ends neither the 90 days nor the order on remand', () => {
  const record = buildCase([
    ...REMANDED,
    ['complaintFiled', '08-10'],
    ['firstAppealDecided', '09-01', { outcome: 'allowed', complianceDate: '2026-09-15' }],
    ['secondAppealDecided', '09-20', { outcome: 'dismissed' }],
  ]);
  expect(describeNextStep(record, '09-21')).toBe('appealNonCompliance 2026-11-30');
});

test("a first-appeal order made before the Commission's opens nothing, however late it arrives", () => {
  const record = buildCase([
    ...REMANDED,
    ['firstAppealDecided', '09-01', { letterDate: '2026-07-20' }],
  ]);
  expect(getStatus(record)).toBe('secondAppeal');
  expect(getOpenDeadlines(record)).toEqual([]);
});

test.each([
  ['03-06', '16:30', { unit: 'hour', count: 48, isPast: false }],
  ['03-07', '23:59', { unit: 'hour', count: 16, isPast: false }],
  ['03-08', '16:30', { unit: 'minute', count: 0, isPast: false }],
  ['03-08', '16:31', { unit: 'minute', count: 1, isPast: true }],
  ['03-12', '09:00', { unit: 'day', count: 4, isPast: true }],
])('S16: 48 hours end at the time of receipt (at %s %s)', (monthDay, time, expected) => {
  const reply = calculateReplyDeadline(
    buildCase([['received', '03-06', { time: '16:30' }]], { lifeOrLiberty: true }),
  );
  expect(reply).toMatchObject({ date: '2026-03-08', time: '16:30' });
  expect(getTimeLeft(reply, createNow(monthDay, time))).toEqual(expected);
});

test("S19: an officer's clocks ignore a request for assistance", () => {
  const record = buildCase(
    [
      ['received', '07-01'],
      ['assistanceRequested', '07-02'],
    ],
    { direction: 'incoming' },
  );
  expect(getDeadlineDates(record)).toEqual({
    transfer: '2026-07-06',
    thirdPartyNotice: '2026-07-06',
    reply: '2026-07-31',
  });
  expect(getDeadlineDates({ ...record, thirdParty: true }).reply).toBe('2026-08-10');
  expect(getNextStep(record, createNow('09-19'))).toMatchObject({
    kind: 'sendOverdueReply',
    penalty: { lateDayCount: 50, amountInr: 12_500 },
  });
});

test('S24: a case filed at 00:20 IST keeps its dates and stays editable in Los Angeles', () => {
  const instant = new Date('2026-02-28T18:50:00Z');
  const filing = createEvent('filed', '03-01');
  vi.stubEnv('TZ', 'Asia/Kolkata');
  expect(validateEvent(buildCase(), filing, toLocalDateTime(instant))).toEqual([]);
  for (const timeZone of ['Asia/Kolkata', 'America/Los_Angeles']) {
    vi.stubEnv('TZ', timeZone);
    const record = buildCase([
      ['filed', '03-01'],
      ['received', '03-01'],
    ]);
    expect([getCaseFacts(record).filedOn, getDeadlineDates(record).reply]).toEqual([
      '2026-03-01',
      '2026-03-31',
    ]);
    expect(
      validateEvent(record, { ...filing, referenceNumber: 'A/1' }, toLocalDateTime(instant)),
    ).toEqual([]);
  }
});
