import { expect, test } from 'vitest';

import { getAllowedEventTypes } from '../../src/cases/allowedEvents';
import { validateEvent, validateEventRemoval } from '../../src/cases/validateEvent';
import { buildCase, createEvent, createNow } from './caseFixtures';

const now = createNow('06-01');
const filed = buildCase([['filed', '03-01']]);
const appealed = buildCase([
  ['filed', '03-01'],
  ['replied', '03-10'],
  ['firstAppealFiled', '03-15'],
]);

test.each([
  [['replied', '02-30'], { code: 'invalidValue', field: 'date' }],
  [['received', '03-02', { time: '25:00' }], { code: 'invalidValue', field: 'time' }],
  [['feeDemanded', '03-02', { amountInr: -1 }], { code: 'invalidValue', field: 'amountInr' }],
  [['feeDemanded', '03-02', { amountInr: NaN }], { code: 'invalidValue', field: 'amountInr' }],
  [['replied', '06-02'], { code: 'inFuture', date: '2026-06-02', otherDate: '2026-06-01' }],
  [['received', '06-01', { time: '10:01' }], { code: 'inFuture', field: 'time' }],
  [
    ['replied', '02-28'],
    { code: 'beforePrerequisite', date: '2026-02-28', otherType: 'filed', otherDate: '2026-03-01' },
  ],
  [['received', '02-28'], { code: 'beforePrerequisite' }],
  [['closed', '02-28'], { code: 'beforePrerequisite' }],
  [
    ['replied', '03-09', { letterDate: '2026-02-20' }],
    { code: 'beforePrerequisite', field: 'letterDate' },
  ],
  [['replied', '03-09', { letterDate: '2026-03-10' }], { code: 'letterAfterReceipt' }],
  [['feePaid', '03-09'], { code: 'missingPrerequisite', otherType: 'feeDemanded' }],
  [['filed', '03-02'], { code: 'duplicate', otherDate: '2026-03-01' }],
  [['firstAppealFiled', '03-31'], { code: 'prematureAppeal', otherDate: '2026-03-31' }],
])('adding %j to a filed case is refused', (event, expected) => {
  expect(validateEvent(filed, createEvent(...event), now)).toMatchObject([expected]);
});

test('a mistyped year and a compliance date before its order are refused', () => {
  expect(validateEvent(filed, { ...filed.events[0], date: '1026-03-01' }, now)).toMatchObject([
    { code: 'beforeAct' },
  ]);
  const order = createEvent('firstAppealDecided', '04-10', { complianceDate: '2026-04-09' });
  expect(validateEvent(appealed, order, now)).toMatchObject([{ code: 'complianceBeforeOrder' }]);
});

test.each([
  ['a reply on the day of filing', filed, ['replied', '03-01']],
  ['an appeal on the first overdue day', filed, ['firstAppealFiled', '04-01']],
  ['a future hearing', appealed, ['hearingScheduled', '09-01']],
  ['an earlier event entered last', appealed, ['received', '03-03']],
  [
    'a receipt that makes a filed appeal early',
    buildCase([
      ['filed', '03-01'],
      ['firstAppealFiled', '04-01'],
    ]),
    ['received', '03-05'],
  ],
])('%s is accepted', (_name, record, event) => {
  expect(validateEvent(record, createEvent(...event), now)).toEqual([]);
});

test('an edit or removal that invalidates another event names that event', () => {
  expect(validateEvent(appealed, { ...appealed.events[0], date: '2026-03-12' }, now)).toMatchObject(
    [{ code: 'beforePrerequisite', type: 'replied', date: '2026-03-10', otherDate: '2026-03-12' }],
  );
  expect(validateEventRemoval(appealed, 'replied-03-10', now)).toMatchObject([
    { code: 'prematureAppeal', type: 'firstAppealFiled' },
  ]);
  expect(validateEventRemoval(appealed, 'filed-03-01', now)).toMatchObject([
    { code: 'missingPrerequisite', type: 'replied' },
    { code: 'missingPrerequisite', type: 'firstAppealFiled' },
  ]);
  expect(validateEventRemoval(appealed, 'firstAppealFiled-03-15', now)).toEqual([]);
});

test('the allowed events follow the state and the direction', () => {
  expect(getAllowedEventTypes(buildCase(), now)).toEqual([
    'filed',
    'received',
    'complaintFiled',
    'closed',
  ]);
  expect(getAllowedEventTypes(filed, createNow('03-31'))).toEqual([
    'received',
    'transferred',
    'feeDemanded',
    'interimReplied',
    'replied',
    'complaintFiled',
    'closed',
  ]);
  expect(getAllowedEventTypes(filed, createNow('04-01'))).toContain('firstAppealFiled');
  const incoming = buildCase([['received', '03-01']], { direction: 'incoming' });
  expect(getAllowedEventTypes(incoming, now).slice(0, 3)).toEqual([
    'transferred',
    'assistanceRequested',
    'thirdPartyNoticeSent',
  ]);
  expect(getAllowedEventTypes(buildCase([['closed', '03-01']]), now)).toEqual([]);
});
