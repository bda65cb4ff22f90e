import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from '@/services/platform/expoNotifier';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../fakes/fakeExpoNotifications').fakeExpoNotifications,
);

const notification = {
  id: 'road-repair@2026-04-20T09:00',
  firesAt: new Date('2026-04-20T09:00'),
  title: 'Reply deadline: 1 day left (21 April)',
  body: 'Tap to open the case.',
  channelName: 'Deadline reminders',
  caseId: 'road-repair',
};

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

let notifier;
beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  jest.useFakeTimers({ now: new Date('2026-04-19T10:00') });
  notifier = createExpoNotifier();
});

test('creation enables foreground notifications and asks for no permission', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true, ios: { status: 3 } }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the status %j is %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(status);
  expect(await notifier.getPermission()).toBe(expected);
});

test('a blocked Android channel counts as a denial', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  const expected = Platform.OS === 'android' ? 'denied' : 'granted';
  expect(await notifier.getPermission()).toBe(expected);
  expect(await notifier.requestPermission('Deadline reminders')).toBe(expected);
});

test('Android has a channel before the prompt, and the channel follows the language', async () => {
  const getChannelNames = () =>
    Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
  const expectedNames = Platform.OS === 'android' ? ['Deadline reminders', 'रिमाइंडर'] : [];
  let namesAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    namesAtPrompt = getChannelNames();
    return { granted: true };
  });
  expect(await notifier.requestPermission('Deadline reminders')).toBe('granted');
  await notifier.schedule(notification);
  await notifier.schedule({ ...notification, channelName: 'रिमाइंडर' });
  expect([namesAtPrompt, getChannelNames()]).toEqual([expectedNames.slice(0, 1), expectedNames]);
});

test('a notification has its own id, a date trigger and only the case id as data', async () => {
  expect(await notifier.schedule(notification)).toBe(notification.id);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: notification.id,
    content: {
      title: notification.title,
      body: notification.body,
      sound: true,
      data: { caseId: 'road-repair' },
    },
    trigger: { type: 'date', date: notification.firesAt, channelId: 'reminders' },
  });
});

test('a date that has passed never reaches the platform', async () => {
  await notifier.schedule({ ...notification, firesAt: new Date() });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('notifications are listed, cancelled and dismissed', async () => {
  expect(await notifier.listScheduledIds()).toEqual(['scheduled']);
  expect(await notifier.listPresentedIds()).toEqual(['presented']);
  await notifier.cancel('scheduled');
  await notifier.dismiss('presented');
  await notifier.clearAll();
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('scheduled');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('presented');
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the launching tap and later taps are reported, then cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse({ caseId: 'first' }),
  );
  const unsubscribe = notifier.subscribeToTaps(listener);
  const { calls, results } = Notifications.addNotificationResponseReceivedListener.mock;
  calls[0][0](createResponse({}));
  expect(listener.mock.calls).toEqual([['first'], [undefined]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  unsubscribe();
  expect(results[0].value.remove).toHaveBeenCalled();
});
