import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  IosAuthorizationStatus,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier } from './notifier';
import { runSystemActivity } from './systemActivity';

const CHANNEL_ID = 'reminders';

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function resolvePermission({
  granted,
  canAskAgain,
  ios,
}: NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (!granted && ios?.status !== IosAuthorizationStatus.PROVISIONAL) {
    return canAskAgain ? 'undetermined' : 'denied';
  }
  // Android keeps the permission granted when the user turns off only the channel.
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

export function createExpoNotifier(): Notifier {
  let currentChannelName: string | undefined;

  async function ensureChannel(name: string): Promise<void> {
    if (Platform.OS !== 'android' || name === currentChannelName) return;
    await setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
    currentChannelName = name;
  }

  // Without a handler, a notification that fires in the foreground is not shown.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => resolvePermission(await getPermissionsAsync()),
    async requestPermission(channelName) {
      // Android 13 prompts only once a channel exists.
      await ensureChannel(channelName);
      return resolvePermission(await runSystemActivity(requestPermissionsAsync));
    },
    async schedule({ id, firesAt, title, body, channelName, caseId }) {
      await ensureChannel(channelName);
      // `firesAt` can pass while earlier notifications are scheduled, and iOS throws on a past date.
      if (firesAt.getTime() <= Date.now()) return id;
      return scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: caseId ? { caseId } : {} },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: firesAt, channelId: CHANNEL_ID },
      });
    },
    cancel: cancelScheduledNotificationAsync,
    listScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    dismiss: dismissNotificationAsync,
    listPresentedIds: async () =>
      (await getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
    async clearAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function handleResponse({ notification }: NotificationResponse): void {
        clearLastNotificationResponse();
        const caseId = notification.request.content.data?.caseId;
        listener(typeof caseId === 'string' ? caseId : undefined);
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
