import fc from 'fast-check';
import { expect, test } from 'vitest';

import { removeReminder, saveEvent } from '../../src/cases/updateCase';
import { addCalendarDays } from '../../src/dates/calendarDate';
import { selectNextDeadlines } from '../../src/deadlines/nextDeadlines';
import { getPrimaryDeadline, sortByNextDeadline } from '../../src/deadlines/openDeadlines';
import { getUrgency } from '../../src/deadlines/timeLeft';
import { listReminders, summarizeReminders } from '../../src/reminders/listReminders';
import { planNotifications } from '../../src/reminders/notificationPlan';
import {
  getDueReminders,
  getReminderState,
  setReminderDone,
  validateReminder,
} from '../../src/reminders/reminderState';
import { suggestReminders, suggestRemindersForChange } from '../../src/reminders/suggestReminders';
import { buildCase, caseArbitrary, createEvent, createNow } from '../cases/caseFixtures';

function createReminder(leadDays, target = { type: 'deadline', kind: 'reply' }) {
  return { id: `${target.type}-${leadDays}`, target, leadDays, time: '09:00' };
}

function listSuggestedFirings(record, now) {
  return suggestReminders(record, now).map((suggestion) => {
    const { date, time } = getReminderState(record, suggestion, now).firesAt;
    return `${suggestion.target.kind} ${date} ${time}`;
  });
}

const reminder = createReminder(3);
const filed = buildCase([['filed', '03-01']], { reminders: [reminder] });

test('a reminder is due from its firing minute', () => {
  expect(getDueReminders(filed, createNow('03-28', '08:59'))).toEqual([]);
  expect(getDueReminders(filed, createNow('03-28', '09:00'))).toEqual([reminder]);
  expect(planNotifications([filed], createNow('03-28', '09:00'))).toEqual([]);
  expect(validateReminder(filed, reminder, createNow('03-29'))).toEqual([
    { code: 'firingTimePassed', firesAt: createNow('03-28', '09:00') },
  ]);
});

test.each([
  ['received', { status: 'upcoming', firesAt: createNow('04-01', '09:00') }],
  ['feeDemanded', { status: 'paused' }],
  ['replied', { status: 'ended' }],
  ['closed', { status: 'ended' }],
])('a reply reminder follows its deadline after %s', (type, expected) => {
  const record = saveEvent(filed, createEvent(type, '03-05'));
  expect(getReminderState(record, reminder, createNow('03-06'))).toMatchObject(expected);
});

test('a done reminder is active again when its deadline moves', () => {
  const now = createNow('03-29');
  const done = setReminderDone(filed, reminder.id, true, now);
  const getReminderStatus = (record) => getReminderState(record, record.reminders[0], now).status;
  expect(getReminderStatus(done)).toBe('done');
  expect(getReminderStatus(setReminderDone(done, reminder.id, false, now))).toBe('due');
  expect(getReminderStatus({ ...done, viaApio: true })).toBe('upcoming');
});

test.each([
  ['03-01', ['reply 2026-03-30 09:00', 'firstAppeal 2026-04-23 09:00']],
  ['04-25', ['firstAppeal 2026-04-27 09:00']],
  ['04-29', ['firstAppeal 2026-04-30 09:00']],
  ['05-01', []],
])('the defaults for a request filed on 1 March and recorded on %s', (monthDay, expected) => {
  expect(listSuggestedFirings(removeReminder(filed, reminder.id), createNow(monthDay))).toEqual(
    expected,
  );
});

test('a deadline that has a reminder gets no default', () => {
  expect(listSuggestedFirings(filed, createNow('03-01'))).toEqual(['firstAppeal 2026-04-23 09:00']);
});

test('S16: the default for 48 hours falls between now and the deadline', () => {
  const record = buildCase([['received', '03-06', { time: '16:30' }]], { lifeOrLiberty: true });
  expect(listSuggestedFirings(record, createNow('03-06', '17:00'))[0]).toBe(
    'reply 2026-03-07 09:00',
  );
  expect(listSuggestedFirings(record, createNow('03-08', '12:00'))[0]).toBe(
    'reply 2026-03-08 16:30',
  );
});

test('no default reminder is in the past', () => {
  fc.assert(
    fc.property(caseArbitrary, fc.nat(150), (record, dayCount) => {
      const now = { date: addCalendarDays('2026-03-01', dayCount), time: '09:00' };
      for (const suggestion of suggestReminders(record, now)) {
        const { status, firesAt } = getReminderState(record, suggestion, now);
        expect(status === 'paused' || firesAt.date > now.date).toBe(true);
      }
    }),
  );
});

test("one case's simultaneous reminders merge, and cases never share a notification", () => {
  const fixed = createReminder(1, { type: 'fixed', date: '2026-03-29' });
  const records = [
    { ...filed, id: 'b' },
    { ...filed, id: 'a', reminders: [reminder, fixed] },
  ];
  expect(planNotifications(records, createNow('03-02'))).toMatchObject([
    { id: 'a@2026-03-28T09:00', items: [{ leadDays: 1 }, { leadDays: 3, deadlineKind: 'reply' }] },
    { id: 'b@2026-03-28T09:00', caseId: 'b' },
  ]);
});

test.each([
  [60, 'case'],
  [61, 'openApp'],
])('with %i notifications the 60th has type %s', (length, type) => {
  const records = Array.from({ length }, (_, index) => ({ ...filed, id: String(index) }));
  expect(planNotifications(records, createNow('03-02')).slice(59)).toMatchObject([{ type }]);
});

test('S22: 300 cases sort by deadline, and the soonest notifications fit the limit', () => {
  const now = createNow('10-28', '08:00');
  const reminders = [1, 3, 7].map((leadDays) => createReminder(leadDays));
  const records = Array.from({ length: 300 }, (_, index) =>
    buildCase([['received', addCalendarDays('2026-01-01', index).slice(5)]], {
      id: String(index),
      reminders,
    }),
  );
  const urgencies = records.map((record) => getUrgency(getPrimaryDeadline(record, now), now));
  const countUrgencies = (...names) =>
    urgencies.filter((urgency) => names.includes(urgency)).length;
  expect([
    countUrgencies('overdue'),
    countUrgencies('dueToday'),
    countUrgencies('dueSoon', 'onTrack'),
  ]).toEqual([270, 1, 29]);
  expect(sortByNextDeadline([...records].reverse(), now)).toEqual(records);

  const getFiringDate = ({ firesAt }) => firesAt.date;
  const allDates = records
    .flatMap((record) => planNotifications([record], now).map(getFiringDate))
    .sort();
  const plan = planNotifications(records, now);
  expect(plan.map(getFiringDate)).toEqual(allDates.slice(0, 60));
  expect([plan[0].firesAt, plan.at(-1).type]).toEqual([createNow('10-28', '09:00'), 'openApp']);
});

test.each([
  ['received', []],
  ['interimReplied', []],
  ['replied', ['firstAppeal']],
  ['firstAppealFiled', ['firstAppealDecision', 'secondAppeal']],
])('%s offers reminders only for the deadlines that it opens', (type, expectedKinds) => {
  const previous = removeReminder(filed, reminder.id);
  const record = saveEvent(previous, createEvent(type, '03-05'));
  const suggestions = suggestRemindersForChange(previous, record, createNow('03-06'));
  expect(suggestions.map(({ target }) => target.kind)).toEqual(expectedKinds);
});

test('due reminders are listed latest first, then upcoming ones soonest first', () => {
  const records = [
    { ...filed, reminders: [0, 7, 1, 3].map((leadDays) => createReminder(leadDays)) },
  ];
  const now = createNow('03-29');
  const entries = listReminders(records, now);
  expect(entries.map((entry) => entry.reminder.leadDays)).toEqual([3, 7, 1, 0]);
  expect(summarizeReminders(records, now)).toEqual({
    dueCount: 2,
    latestDue: entries[0],
    hasUpcoming: true,
  });
});

test.each([
  ['03-20', ['01', '02', '03'], 0],
  ['04-02', ['02', '03', '04'], 1],
  ['06-01', ['03', '04', '05'], 2],
])(
  'on %s the next deadlines keep upcoming dates ahead of a backlog',
  (monthDay, expectedIds, expectedCount) => {
    const records = ['01', '02', '03', '04', '05'].map((id) =>
      buildCase([['filed', `03-${id}`]], { id }),
    );
    const { entries, omittedOverdueCount } = selectNextDeadlines(records, createNow(monthDay));
    expect([entries.map(({ record }) => record.id), omittedOverdueCount]).toEqual([
      expectedIds,
      expectedCount,
    ]);
  },
);

test("a hearing's reminder plans a notification for every hearing", () => {
  const record = buildCase(
    [
      ['complaintFiled', '04-12'],
      ['hearingScheduled', '05-01', { time: '11:00' }],
      ['hearingScheduled', '06-20', { time: '15:00' }],
    ],
    { reminders: [createReminder(7, { type: 'deadline', kind: 'hearing' })] },
  );
  const now = createNow('04-20');
  const notifications = planNotifications([record], now);
  expect(notifications).toMatchObject([
    { firesAt: createNow('04-24', '09:00'), items: [{ deadlineTime: '11:00' }] },
    { firesAt: createNow('06-13', '09:00'), items: [{ deadlineTime: '15:00' }] },
  ]);
  const doneRecord = setReminderDone(record, 'deadline-7', true, now);
  expect(planNotifications([doneRecord], now)).toEqual(notifications.slice(1));
});
