import { getAllowedEventTypes } from '@arzi/core/cases/allowedEvents';
import { getStatus } from '@arzi/core/cases/caseFacts';
import {
  addNote,
  overrideDeadline,
  removeEvent,
  removeReminder,
  reopenCase,
  resetDeadline,
  saveEvent,
  saveReminder,
} from '@arzi/core/cases/updateCase';
import { validateEvent, validateEventRemoval } from '@arzi/core/cases/validateEvent';
import { addCalendarDays, toInstant, toLocalDateTime } from '@arzi/core/dates/calendarDate';
import { getCurrentDeadlines } from '@arzi/core/deadlines/openDeadlines';
import { MAX_NOTIFICATION_COUNT } from '@arzi/core/reminders/notificationPlan';
import { LEAD_DAY_OPTIONS } from '@arzi/core/reminders/reminderSchema';
import { setReminderDone } from '@arzi/core/reminders/reminderState';
import fc from 'fast-check';

import { createI18n } from '@/i18n/i18n';
import * as en from '@/i18n/locales/en';
import { decodeCase, getCaseKey } from '@/services/storage/caseRepository';
import { createCaseStore } from '@/stores/caseStore';
import { createNotificationStore } from '@/stores/notificationStore';
import { createStoreRegistry } from '@/stores/storeRegistry';

import { createFakeServices } from '../fakes/fakeServices';
import { buildCase } from '../fixtures/storedData';

const ACTION_COUNT = 10_000;
const MAX_CASE_COUNT = 12;
const DISK_FULL_ERROR = new Error('database or disk is full');
const WORDING = { t: createI18n('en', en).getFixedT('en', 'reminders'), language: 'en' };

function pickItem(items, choice) {
  return items[choice % items.length];
}

function saveValidEvent(record, event, now) {
  return event.type && validateEvent(record, event, now).length === 0
    ? saveEvent(record, event)
    : record;
}

function addReminder(record, target, { id, choice }) {
  const time = pickItem(['00:00', '09:00', '23:59'], choice);
  return saveReminder(record, { id, target, time, leadDays: pickItem(LEAD_DAY_OPTIONS, choice) });
}

/** Each maps a case and the random input to the case that the matching screen would store. */
const CASE_UPDATES = {
  addEvent: (record, { id, choice, now }) =>
    saveValidEvent(
      record,
      { id, type: pickItem(getAllowedEventTypes(record, now), choice), date: now.date },
      now,
    ),
  moveEvent: (record, { choice, now }) =>
    saveValidEvent(
      record,
      { ...pickItem(record.events, choice), date: addCalendarDays(now.date, -(choice % 50)) },
      now,
    ),
  removeEvent(record, { choice, now }) {
    const eventId = pickItem(record.events, choice)?.id;
    return validateEventRemoval(record, eventId, now).length === 0
      ? removeEvent(record, eventId)
      : record;
  },
  toggleFlag(record, { choice }) {
    const flag = pickItem(['viaApio', 'lifeOrLiberty', 'thirdParty'], choice);
    return { ...record, [flag]: !record[flag] };
  },
  reopenCase,
  overrideDeadline: (record, { choice, now }) =>
    overrideDeadline(
      record,
      pickItem(['reply', 'firstAppeal'], choice),
      addCalendarDays(now.date, choice % 41),
    ),
  resetDeadline: (record) => resetDeadline(record, 'reply'),
  addNote: (record, { id }) =>
    addNote(record, { id, text: id, createdAt: new Date().toISOString() }),
  addDeadlineReminder(record, input) {
    const kind = pickItem(getCurrentDeadlines(record, input.now), input.choice)?.kind;
    return kind ? addReminder(record, { type: 'deadline', kind }, input) : record;
  },
  addFixedReminder: (record, input) =>
    addReminder(
      record,
      { type: 'fixed', date: addCalendarDays(input.now.date, input.choice % 181) },
      input,
    ),
  toggleReminder: (record, { choice, now }) =>
    setReminderDone(record, pickItem(record.reminders, choice)?.id, choice % 3 > 0, now),
  removeReminder: (record, { choice }) =>
    removeReminder(record, pickItem(record.reminders, choice)?.id),
};

/** `device.savedCases` is the model: each case as of its last write that resolved. */
const DEVICE_ACTIONS = {
  async addCase({ caseStore, savedCases }, { id, choice, now }) {
    if (savedCases.size === MAX_CASE_COUNT) return;
    const incomingFields = {
      direction: 'incoming',
      events: [{ type: 'received', date: now.date }],
    };
    const record = buildCase({ id, ...(choice % 3 === 0 && incomingFields) });
    await caseStore.getState().addCases([record]);
    savedCases.set(id, record);
  },
  async deleteCase({ caseStore, savedCases }, { caseId, choice }) {
    if (choice % 3 > 0) return;
    await caseStore.getState().deleteCase(caseId);
    savedCases.delete(caseId);
  },
  moveClock({ services: { notifier }, notificationStore }, { choice }) {
    jest.setSystemTime(Date.now() + ((choice % 7_000) - 1_500) * 60_000);
    for (const [id, notification] of notifier.scheduled) {
      if (notification.firesAt > Date.now()) continue;
      notifier.scheduled.delete(id);
      notifier.presented.set(id, notification);
    }
    return notificationStore.getState().rescheduleAll();
  },
  changePermission({ services, notificationStore }, { choice }) {
    services.notifier.permission = ['denied', 'undetermined'][choice % 8] ?? 'granted';
    return notificationStore.getState().rescheduleAll();
  },
  failNextWrite({ services: { keyValueStore } }, { choice }) {
    keyValueStore[choice % 20 ? 'setItem' : 'removeItem'].mockRejectedValueOnce(DISK_FULL_ERROR);
  },
  relaunchApp(device) {
    device.stopReconciling?.();
    const { resolve } = createStoreRegistry(device.services);
    device.caseStore = resolve(createCaseStore);
    device.notificationStore = resolve(createNotificationStore);
    device.stopReconciling = device.notificationStore.getState().startReconciling(WORDING);
  },
};

async function updateCase({ caseStore, savedCases }, input) {
  const update = (record) => CASE_UPDATES[input.name](record, input);
  await caseStore.getState().updateCase(input.caseId, update);
  if (input.caseId) savedCases.set(input.caseId, update(savedCases.get(input.caseId)));
}

/** Derived from the deadlines alone, without the code that plans notifications. */
function listNotificationIds(record, now) {
  if (getStatus(record) === 'closed') return [];
  const deadlines = getCurrentDeadlines(record, now);
  return record.reminders.flatMap(({ target, time, leadDays, doneForDate }) => {
    const due = target.date ? target : deadlines.find(({ kind }) => kind === target.kind);
    if (!due?.date || due.date === doneForDate || due.date < now.date) return [];
    const firingTime = leadDays === 0 && due.time < time ? due.time : time;
    const firesAt = `${addCalendarDays(due.date, -leadDays)}T${firingTime}`;
    return firesAt > `${now.date}T${now.time}` ? `${record.id}@${firesAt}` : [];
  });
}

function expectCasesAgree({ services, caseStore, savedCases }, caseIds, now) {
  const { cases } = caseStore.getState();
  const { entries } = services.keyValueStore;
  const expectedKeys = [...savedCases.keys()].map(getCaseKey).sort().join();
  expect([...cases.keys()].map(getCaseKey).sort().join()).toBe(expectedKeys);
  expect([...entries.keys()].sort().join()).toBe(expectedKeys);
  const describeCase = ({ updatedAt, ...record }) => [
    record,
    getStatus(record),
    getCurrentDeadlines(record, now),
  ];
  for (const caseId of caseIds.filter((id) => savedCases.has(id))) {
    const record = cases.get(caseId);
    const storedRecord = decodeCase(caseId, entries.get(getCaseKey(caseId))).value;
    expect(record).toEqual(storedRecord);
    expect(describeCase(storedRecord)).toEqual([
      { ...savedCases.get(caseId), updatedAt: undefined },
      getStatus(record),
      getCurrentDeadlines(record, now),
    ]);
  }
}

function expectNotificationsAgree(
  { services: { notifier }, notificationStore, savedCases },
  expectedIds,
) {
  const getFiringTime = (id) => id.split('@')[1];
  const idsBySortKey = new Map(expectedIds.map((id) => [getFiringTime(id) + id, id]));
  const ids = [...idsBySortKey.keys()].sort().map((sortKey) => idsBySortKey.get(sortKey));
  if (ids.length > MAX_NOTIFICATION_COUNT) {
    const [firstOmittedId] = ids.splice(MAX_NOTIFICATION_COUNT - 1);
    ids.push(`openApp@${getFiringTime(firstOmittedId)}`);
  }
  // Without permission nothing new is scheduled, but obsolete notifications are still cancelled.
  const isPermitted = notifier.permission === 'granted';
  const scheduledIds = ids.filter((id) => isPermitted || notifier.scheduled.has(id));
  expect([...notifier.scheduled.keys()].sort().join('\n')).toBe(
    [...scheduledIds].sort().join('\n'),
  );
  for (const id of scheduledIds.slice(0, 1)) {
    expect(+notifier.scheduled.get(id).firesAt).toBe(+toInstant(...getFiringTime(id).split('T')));
  }
  expect(notificationStore.getState().fault).toBe(isPermitted ? undefined : notifier.permission);
  expect(
    [...notifier.presented.values()].find(({ caseId }) => !savedCases.has(caseId)),
  ).toBeUndefined();
}

test(`memory, storage, deadlines and notifications agree after each of ${ACTION_COUNT} random actions`, async () => {
  jest.useFakeTimers({ now: new Date('2026-04-19T10:00'), doNotFake: ['nextTick'] });
  const device = { services: createFakeServices(), savedCases: new Map() };
  DEVICE_ACTIONS.relaunchApp(device);
  const frequentNames = [
    'addEvent',
    'addEvent',
    'addEvent',
    'addEvent',
    'addFixedReminder',
    'addFixedReminder',
  ];
  const actionArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys({ ...CASE_UPDATES, ...DEVICE_ACTIONS }), ...frequentNames),
    caseChoice: fc.nat(),
    choice: fc.nat(),
  });
  const notificationIdsByCase = new Map();
  const reachedStatuses = new Set();
  let overflowCount = 0;

  for (const [index, action] of fc.sample(fc.noBias(actionArbitrary), ACTION_COUNT).entries()) {
    // The fakes record every call.
    if (index % 100 === 0) jest.clearAllMocks();
    const { savedCases } = device;
    const caseId = pickItem([...savedCases.keys()], action.caseChoice);
    const input = { ...action, caseId, id: `id-${index}`, now: toLocalDateTime(new Date()) };
    try {
      await (DEVICE_ACTIONS[action.name] ?? updateCase)(device, input)?.catch((error) =>
        expect(error).toBe(DISK_FULL_ERROR),
      );
      await new Promise(process.nextTick);

      const now = toLocalDateTime(new Date());
      const affectsAll = ['moveClock', 'relaunchApp'].includes(action.name);
      const affectedIds = affectsAll ? [...savedCases.keys()] : [caseId, input.id];
      expectCasesAgree(device, action.name === 'moveClock' ? [caseId] : affectedIds, now);
      for (const id of affectedIds) {
        const record = savedCases.get(id);
        if (!record) notificationIdsByCase.delete(id);
        else notificationIdsByCase.set(id, listNotificationIds(record, now));
        if (record) reachedStatuses.add(getStatus(record));
      }
      const expectedIds = [...notificationIdsByCase.values()].flat();
      expectNotificationsAgree(device, expectedIds);
      if (expectedIds.length > MAX_NOTIFICATION_COUNT) overflowCount += 1;
    } catch (error) {
      error.message = `After action ${index}, ${JSON.stringify(input)}: ${error.message}`;
      throw error;
    }
  }

  expect([...reachedStatuses]).toEqual(
    expect.arrayContaining(['draft', 'filed', 'replied', 'firstAppeal', 'secondAppeal', 'closed']),
  );
  expect(overflowCount).toBeGreaterThan(0);
}, 600_000);
