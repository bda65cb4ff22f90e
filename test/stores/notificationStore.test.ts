import { addNote, saveEvent } from '@arzi/core/cases/updateCase';

import { createI18n } from '@/i18n/i18n';
import * as en from '@/i18n/locales/en';
import { deleteLocalData } from '@/services/storage/deleteLocalData';
import { createCaseStore } from '@/stores/caseStore';
import { createNotificationStore } from '@/stores/notificationStore';
import { createStoreRegistry } from '@/stores/storeRegistry';

import { createFakeServices } from '../fakes/fakeServices';
import { failWrites } from '../fakes/fakeStorage';
import {
  buildCaseWithReminders,
  buildDailyCases,
  buildReplyReminder,
} from '../fixtures/reminderCases';
import { writeStoredData } from '../fixtures/storedData';

const INITIAL_IDS = ['road-repair@2026-04-28T09:00', 'road-repair@2026-04-30T09:00'];

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchStores({
  now = '2026-04-19T10:00',
  cases = [buildCaseWithReminders()],
  records = {},
  scheduledIds = [],
  prepareServices = () => {},
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createFakeServices();
  const { notifier } = services;
  writeStoredData(services, { cases, records });
  scheduledIds.forEach((id) => notifier.scheduled.set(id, { id }));
  prepareServices(services);
  const registry = createStoreRegistry(services);
  const store = registry.resolve(createNotificationStore);
  store
    .getState()
    .startReconciling({ t: createI18n('en', en).getFixedT('en', 'reminders'), language: 'en' });
  await flushPromises();
  return {
    services,
    registry,
    notifier,
    store,
    caseActions: registry.resolve(createCaseStore).getState(),
    getScheduledIds: () => [...notifier.scheduled.keys()].sort(),
  };
}

test('a launch cancels orphans and reschedules what the platform still lists', async () => {
  const { notifier, getScheduledIds } = await launchStores({
    scheduledIds: [...INITIAL_IDS, 'deleted@2026-05-01T09:00'],
  });
  expect(getScheduledIds()).toEqual(INITIAL_IDS);
  expect(notifier.schedule).toHaveBeenCalledTimes(2);
  expect(notifier.requestPermission).not.toHaveBeenCalled();
});

test('simultaneous reminders merge into a notification without case text', async () => {
  const fixed = { target: { type: 'fixed', date: '2026-04-28' }, label: 'Call Mr Rao' };
  const reminders = [buildReplyReminder(3), buildReplyReminder(0, fixed)];
  const { notifier } = await launchStores({ cases: [buildCaseWithReminders({ reminders })] });
  expect([...notifier.scheduled.values()]).toEqual([
    {
      id: INITIAL_IDS[0],
      caseId: 'road-repair',
      firesAt: new Date('2026-04-28T09:00'),
      channelName: 'Deadline reminders',
      title: 'Reminder: today (28 April)',
      body: 'Reply deadline: 3 days left (1 May)\nTap to open the case.',
    },
  ]);
});

test.each([
  ['succeeds', undefined],
  ['fails in its last batch', 'case:case-249'],
])('a bulk write that %s is reconciled once', async (_, failingKey) => {
  const { services, notifier, caseActions } = await launchStores({ cases: [] });
  failWrites(services.keyValueStore, (key) => key === failingKey);
  notifier.listScheduledIds.mockClear();
  const outcome = Promise.allSettled([caseActions.addCases(buildDailyCases(250))]);
  await jest.advanceTimersByTimeAsync(100);
  expect(await outcome).toMatchObject([{ status: failingKey ? 'rejected' : 'fulfilled' }]);
  expect(notifier.listScheduledIds).toHaveBeenCalledTimes(1);
  expect(notifier.scheduled.size).toBe(60);
});

test('notifications follow a moved deadline and end when it is met', async () => {
  const { caseActions, getScheduledIds } = await launchStores();
  void caseActions.updateCase('road-repair', (record) => ({ ...record, thirdParty: true }));
  void caseActions.updateCase('road-repair', (record) => ({ ...record, viaApio: true }));
  await flushPromises();
  expect(getScheduledIds()).toEqual([
    'road-repair@2026-05-13T09:00',
    'road-repair@2026-05-15T09:00',
  ]);

  const reply = { id: 'reply', type: 'replied', date: '2026-04-18' };
  await caseActions.updateCase('road-repair', (record) => saveEvent(record, reply));
  await flushPromises();
  expect(getScheduledIds()).toEqual([]);
});

test('saving a note makes no native call', async () => {
  const { notifier, caseActions } = await launchStores();
  const nativeFunctions = Object.values(notifier).filter(jest.isMockFunction);
  nativeFunctions.forEach((nativeFunction) => nativeFunction.mockClear());
  const note = { id: 'note', text: 'Phoned the office', createdAt: new Date().toISOString() };
  await caseActions.updateCase('road-repair', (record) => addNote(record, note));
  await flushPromises();
  expect(nativeFunctions.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('deleting a case cancels and dismisses its notifications, and touches no others', async () => {
  const { notifier, caseActions, getScheduledIds } = await launchStores({
    cases: [buildCaseWithReminders(), buildCaseWithReminders({ id: 'pension' })],
  });
  notifier.presented.set('pension@2026-04-18T09:00', {}).set('road-repair@2026-04-18T09:00', {});
  notifier.schedule.mockClear();
  await caseActions.deleteCase('pension');
  await flushPromises();
  expect(getScheduledIds()).toEqual(INITIAL_IDS);
  expect([...notifier.presented.keys()]).toEqual(['road-repair@2026-04-18T09:00']);
  expect(notifier.schedule).not.toHaveBeenCalled();
});

test('a case deleted during a slow reconcile leaves no notification', async () => {
  const { caseActions, getScheduledIds } = await launchStores({
    prepareServices: ({ notifier }) =>
      notifier.listScheduledIds.mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 1000, [])),
      ),
  });
  await caseActions.deleteCase('road-repair');
  await jest.advanceTimersByTimeAsync(1000);
  expect(getScheduledIds()).toEqual([]);
});

test('deleting local data clears every notification, and a late reconcile adds none', async () => {
  const { services, registry, notifier, store } = await launchStores();
  notifier.presented.set('road-repair@2026-04-18T09:00', {});
  registry.close();
  await deleteLocalData(services);
  await store.getState().rescheduleAll();
  expect([notifier.scheduled.size, notifier.presented.size]).toEqual([0, 0]);
});

test('a failed load cancels nothing, and a successful retry reconciles', async () => {
  const scheduledIds = ['road-repair@2026-04-25T09:00'];
  const { caseActions, getScheduledIds } = await launchStores({
    scheduledIds,
    prepareServices: ({ keyValueStore }) =>
      keyValueStore.getAllKeys.mockRejectedValueOnce(new Error('database is locked')),
  });
  expect(getScheduledIds()).toEqual(scheduledIds);
  await caseActions.reload();
  await flushPromises();
  expect(getScheduledIds()).toEqual(INITIAL_IDS);
});

test('a scheduling failure is reported, spares the other notifications and is retried', async () => {
  const { store, getScheduledIds } = await launchStores({
    prepareServices: ({ notifier }) =>
      notifier.schedule.mockRejectedValueOnce(new Error('alarm limit')),
  });
  expect([store.getState().fault, getScheduledIds()]).toEqual([
    'schedulingFailed',
    [INITIAL_IDS[1]],
  ]);
  await store.getState().rescheduleAll();
  expect([store.getState().fault, getScheduledIds()]).toEqual([undefined, INITIAL_IDS]);
});

test('S16: a 48-hour deadline schedules nothing in the past and names its time', async () => {
  const record = buildCaseWithReminders({
    lifeOrLiberty: true,
    events: [{ type: 'received', date: '2026-03-06', time: '16:30' }],
    reminders: [1, 3, 7].map((leadDays) => buildReplyReminder(leadDays)),
  });
  const { notifier } = await launchStores({ now: '2026-03-06T17:00', cases: [record] });
  expect([...notifier.scheduled.values()]).toMatchObject([
    {
      firesAt: new Date('2026-03-07T09:00'),
      title: 'Reply deadline: 1 day left (8 March, 4:30 pm)',
    },
  ]);
});

describe('S22: 300 cases', () => {
  const now = '2026-10-28T08:00';
  const cases = buildDailyCases(300);

  test('the soonest fit the cap, the last asks to open the app, and opening refills', async () => {
    const { notifier, store } = await launchStores({ now, cases });
    const notifications = [...notifier.scheduled.values()];
    const overflow = notifications.at(-1);
    expect(notifications).toHaveLength(60);
    expect(notifications[0].firesAt).toEqual(new Date('2026-10-28T09:00'));
    expect(overflow.body).toMatch(/^Open Arzi/);

    jest.setSystemTime(overflow.firesAt);
    await store.getState().rescheduleAll();
    expect(notifier.scheduled.has('case-299@2026-11-25T09:00')).toBe(true);
    expect([...notifier.scheduled.values()].every(({ caseId }) => caseId)).toBe(true);
  });

  test('an unreadable case keeps its notifications, which count towards the cap', async () => {
    const id = 'damaged@2026-12-01T09:00';
    const { getScheduledIds } = await launchStores({
      now,
      cases,
      records: { 'case:damaged': '{' },
      scheduledIds: [id],
    });
    expect(getScheduledIds()).toHaveLength(60);
    expect(getScheduledIds()).toContain(id);
  });
});
