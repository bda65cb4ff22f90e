import { expect, test } from 'vitest';

import { getStatus } from '../../src/cases/caseFacts';
import { overrideDeadline, resetDeadline, saveEvent } from '../../src/cases/updateCase';
import { calculatePossiblePenalty } from '../../src/deadlines/officerDuties';
import {
  getOpenDeadlines,
  getPrimaryDeadline,
  sortByNextDeadline,
} from '../../src/deadlines/openDeadlines';
import { calculateReplyDeadline } from '../../src/deadlines/replyDeadline';
import {
  buildCase,
  createEvent,
  createNow,
  describeNextStep,
  getDeadlineDates,
} from '../cases/caseFixtures';

const FILED = ['filed', '03-01'];
const APPEALED = [FILED, ['firstAppealFiled', '04-10']];

test.each([
  ['a leap February', '2028-01-31', '2028-03-01'],
  ['a common February', '2027-01-31', '2027-03-02'],
  ['a leap day', '2028-02-29', '2028-03-30'],
  ['the year end', '2026-12-15', '2027-01-14'],
  ['a Sunday, which does not move', '2026-03-06', '2026-04-05'],
  ['Republic Day, which does not move', '2026-12-27', '2027-01-26'],
])('30 days over %s', (_name, date, expected) => {
  expect(getDeadlineDates(buildCase([['filed', '', { date }]])).reply).toBe(expected);
});

test.each([
  [false, false, false, '2026-03-31', undefined],
  [true, false, false, '2026-04-05', undefined],
  [false, false, true, '2026-04-10', undefined],
  [true, false, true, '2026-04-15', '2026-04-10'],
  [false, true, false, '2026-03-03', undefined],
  [false, true, true, '2026-03-03', undefined],
  [true, true, false, '2026-03-08', '2026-03-03'],
  [true, true, true, '2026-03-08', '2026-03-03'],
])(
  'APIO %s, life or liberty %s, third party %s',
  (viaApio, lifeOrLiberty, thirdParty, date, earlierDate) => {
    const reply = calculateReplyDeadline(
      buildCase([FILED], { viaApio, lifeOrLiberty, thirdParty }),
    );
    expect([reply.date, reply.working.earlierReadingDate]).toEqual([date, earlierDate]);
  },
);

test.each([
  [
    'two paid demands',
    'feeDemanded 03-05, feePaid 03-15, feeDemanded 04-10, feePaid 04-12',
    '04-12',
    '05-12',
  ],
  [
    'a second demand after the moved deadline',
    'feeDemanded 03-05, feePaid 03-15, feeDemanded 04-11',
    '04-10',
    '05-10',
  ],
  [
    'a repeated demand paid once',
    'feeDemanded 03-05, feeDemanded 03-10, feePaid 03-15',
    '04-10',
    '05-10',
  ],
  [
    'a new demand on the day of payment',
    'feeDemanded 03-05, feePaid 03-15, feeDemanded 03-15',
    null,
    '04-14',
  ],
  ['a receipt that makes a demand timely', 'feeDemanded 04-02, received 04-04', null, '05-02'],
  ['a demand paid on its day', 'feePaid 03-05, feeDemanded 03-05', '03-31', '04-30'],
  [
    'a transfer within the moved deadline',
    'feeDemanded 03-05, feePaid 03-15, transferred 04-10',
    '05-10',
    '06-09',
  ],
  [
    'a transfer during a pause',
    'feeDemanded 03-05, transferred 04-10, feePaid 04-12',
    '05-12',
    '06-11',
  ],
  ['a late transfer received on its day', 'received 04-01, transferred 04-01', '03-31', '04-30'],
  [
    'a timely and a late transfer',
    'transferred 03-31, transferred 05-01, received 05-02',
    '04-30',
    '05-30',
  ],
])('the reply clock with %s', (_name, events, reply, firstAppeal) => {
  const record = buildCase([FILED, ...events.split(', ').map((event) => event.split(' '))]);
  expect(getDeadlineDates(record)).toEqual({
    reply: reply && `2026-${reply}`,
    firstAppeal: `2026-${firstAppeal}`,
  });
});

test('a partial transfer leaves the clock running', () => {
  const record = buildCase([FILED, ['transferred', '03-05', { isPartial: true }]]);
  expect(getDeadlineDates(record).reply).toBe('2026-03-31');
});

test('a pause runs from the date of the letter, and the appeal window from its receipt', () => {
  const record = buildCase([FILED, ['feeDemanded', '04-04', { letterDate: '2026-03-30' }]]);
  expect(getOpenDeadlines(record)).toMatchObject([
    { date: null, working: { pause: { since: '2026-03-30', remainingDayCount: 1 } } },
    { date: '2026-05-04', isProjection: false },
  ]);
});

test('the first of two replies starts the appeal window', () => {
  const record = buildCase([FILED, ['replied', '03-25'], ['replied', '03-10']]);
  expect(getDeadlineDates(record)).toEqual({ firstAppeal: '2026-04-09' });
});

test.each([
  ['post', true],
  ['byHand', false],
  ['online', false],
])('filing method %s gives isEstimate %s', (method, isEstimate) => {
  expect(getOpenDeadlines(buildCase([[...FILED, { method }]]))).toMatchObject([
    { isEstimate },
    { isEstimate },
  ]);
});

test.each([
  ['reply', [FILED], { firstAppeal: '2026-07-01' }],
  ['reply', [FILED, ['feeDemanded', '03-10']], { firstAppeal: '2026-04-09' }],
  [
    'reply',
    [
      ['filed', '05-20'],
      ['feeDemanded', '06-10'],
    ],
    { firstAppeal: '2026-07-01' },
  ],
  ['firstAppeal', [FILED], { reply: '2026-03-31' }],
  ['firstAppealDecision', APPEALED, { secondAppeal: '2026-08-30' }],
  ['secondAppeal', APPEALED, { firstAppealDecision: '2026-05-10' }],
])('an edited %s date holds until it is reset (%#)', (kind, events, otherDates) => {
  const record = buildCase(events);
  const edited = overrideDeadline(record, kind, '2026-06-01');
  expect(getDeadlineDates(edited)).toEqual({ [kind]: '2026-06-01', ...otherDates });
  expect(getOpenDeadlines(edited).filter(({ isEdited }) => isEdited)).toMatchObject([{ kind }]);
  expect(getOpenDeadlines(resetDeadline(edited, kind))).toEqual(getOpenDeadlines(record));
});

test.each([
  ['firstAppeal', 'replied', '03-10', [FILED]],
  ['firstAppeal', 'replied', '06-10', [FILED]],
  ['firstAppeal', 'feeDemanded', '03-10', [FILED]],
  ['reply', 'transferred', '03-10', [FILED]],
  ['reply', 'feeDemanded', '03-10', [FILED]],
  ['reply', 'feePaid', '03-10', [FILED, ['feeDemanded', '03-10']]],
  ['firstAppealDecision', 'firstAppealExtended', '04-20', APPEALED],
  ['secondAppeal', 'firstAppealDecided', '04-20', APPEALED],
])('an edited %s date is superseded by %s on %s', (kind, type, monthDay, events) => {
  const record = buildCase(events);
  const event = createEvent(type, monthDay);
  const changed = saveEvent(overrideDeadline(record, kind, '2026-06-01'), event);
  expect(getDeadlineDates(changed)).toEqual(getDeadlineDates(saveEvent(record, event)));
  expect(getOpenDeadlines(changed).find((deadline) => deadline.kind === kind)).toMatchObject({
    isEdited: false,
    working: { supersededDate: '2026-06-01' },
  });
  expect(getDeadlineDates(overrideDeadline(changed, kind, '2026-08-01'))[kind]).toBe('2026-08-01');
});

test('an event that does not move the calculated date keeps the override', () => {
  const edited = overrideDeadline(buildCase([FILED]), 'reply', '2026-04-15');
  const changed = saveEvent(edited, createEvent('interimReplied', '03-10'));
  expect(getDeadlineDates(changed)).toEqual({ reply: '2026-04-15', firstAppeal: '2026-05-15' });
});

test.each([
  ['returned on the day of filing', ['07-10'], '07-10', 'firstAppeal'],
  ['refiled on the day of its return', ['07-10', '07-20'], '07-20', 'secondAppeal'],
  ['refiled later', ['07-10', '07-25'], '07-20', 'secondAppeal'],
])('a second appeal %s', (_name, filingDates, returnDate, expected) => {
  const filings = filingDates.map((date) => ['secondAppealFiled', date]);
  expect(
    getStatus(buildCase([...APPEALED, ...filings, ['secondAppealReturned', returnDate]])),
  ).toBe(expected);
});

test('a list row shows the next hearing and never a past one', () => {
  const record = buildCase([
    ...APPEALED,
    ['secondAppealFiled', '06-01'],
    ['hearingScheduled', '08-01'],
    ['hearingScheduled', '09-01'],
  ]);
  const dates = ['08-01', '08-02', '09-02'].map(
    (date) => getPrimaryDeadline(record, createNow(date))?.date,
  );
  expect(dates).toEqual(['2026-08-01', '2026-09-01', undefined]);
});

test('cases sort by deadline, then those without one, then closed ones', () => {
  const records = [
    buildCase([FILED, ['closed', '03-02']], { id: 'closed' }),
    buildCase([], { id: 'draft' }),
    buildCase([FILED, ['feeDemanded', '03-05']], { id: 'paused' }),
    buildCase([['received', '03-04']], { id: 'incoming', direction: 'incoming' }),
    buildCase([FILED], { id: 'filed' }),
  ];
  expect(sortByNextDeadline(records, createNow('03-06')).map(({ id }) => id)).toEqual([
    'filed',
    'incoming',
    'paused',
    'draft',
    'closed',
  ]);
});

test("a third party's 10 days run from its receipt of the notice", () => {
  const events = [
    ['received', '07-01'],
    ['thirdPartyNoticeSent', '07-03'],
    ['thirdPartyNoticeReceived', '07-07'],
  ];
  const record = buildCase(events, { direction: 'incoming', thirdParty: true });
  expect(getDeadlineDates(record)).toEqual({
    transfer: '2026-07-06',
    representation: '2026-07-17',
    reply: '2026-08-10',
  });
});

test.each([
  ['is capped', [], 25_000],
  ['stops at the reply', [['replied', '08-04']], 1000],
  ['stops at a late transfer', [['transferred', '08-02']], 500],
  ['does not arise after a timely transfer', [['transferred', '07-04']], undefined],
])('the possible penalty %s', (_name, events, expected) => {
  const record = buildCase([['received', '07-01'], ...events], { direction: 'incoming' });
  expect(calculatePossiblePenalty(record, createNow('12-31'))?.amountInr).toBe(expected);
});

test('an unpaid demand between the computed and the edited reply date starts the appeal window', () => {
  const edited = overrideDeadline(buildCase([FILED]), 'reply', '2026-04-15');
  const demanded = saveEvent(edited, createEvent('feeDemanded', '04-05'));
  expect(getDeadlineDates(demanded)).toEqual({ reply: '2026-04-15', firstAppeal: '2026-05-05' });
  expect(describeNextStep(demanded, '04-08')).toBe('payFee 2026-05-05');
  expect(calculateReplyDeadline(demanded).working.pause.remainingDayCount).toBeUndefined();

  const paid = saveEvent(demanded, createEvent('feePaid', '04-08'));
  expect(describeNextStep(paid, '04-08')).toBe('awaitReply 2026-04-15');
  const demandedLate = saveEvent(edited, createEvent('feeDemanded', '04-16'));
  expect(describeNextStep(demandedLate, '04-17')).toBe('appealLateFee 2026-05-15');
});

test.each([
  ['10:00', '2026-03-05'],
  ['10:01', '2026-03-03'],
  [undefined, '2026-03-05'],
])(
  '48 hours that end at 10:00, with a transfer at %s on that date, end on %s',
  (time, expected) => {
    const events = [
      ['filed', '03-01', { time: '10:00' }],
      ['transferred', '03-03', { time }],
    ];
    expect(getDeadlineDates(buildCase(events, { lifeOrLiberty: true })).reply).toBe(expected);
  },
);
