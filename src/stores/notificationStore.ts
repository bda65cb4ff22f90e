import { toLocalDateTime } from '@arzi/core/dates/calendarDate';
import { affectsNotifications } from '@arzi/core/reminders/notificationPlan';
import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationWording } from '@/services/notifications/describeNotification';
import { reconcileNotifications } from '@/services/notifications/reconcileNotifications';

import { createCaseStore } from './caseStore';
import type { StoreRegistry } from './storeRegistry';

export type DeliveryFault = 'denied' | 'undetermined' | 'schedulingFailed';

export interface NotificationState {
  /** Why reminders may show only inside the app. */
  fault: DeliveryFault | undefined;
  /** Reconciles now, after each relevant change and on foreground, until the result is called. */
  startReconciling: (wording: NotificationWording) => () => void;
  rescheduleAll: () => Promise<void>;
  /** Shows the system prompt if it can still be shown. Never rejects. */
  requestPermission: () => Promise<void>;
}

export function createNotificationStore(registry: StoreRegistry): StoreApi<NotificationState> {
  const { notifier } = registry.services;
  const caseStore = registry.resolve(createCaseStore);
  const queue = new Mutex();
  let wording: NotificationWording | undefined;
  let contentCache = new Map<string, string>();
  let isStale = false;

  async function reconcileIfStale(): Promise<void> {
    const { status, cases, unreadableCases } = caseStore.getState();
    // Until the cases have loaded, every scheduled notification would look like an orphan.
    if (!isStale || !wording || status !== 'ready') return;
    isStale = false;
    const input = { cases, unreadableCases, wording, contentCache };
    const permission = await notifier.getPermission();
    const isPermitted = permission === 'granted';
    if (!isPermitted) store.setState({ fault: permission });
    const hasSucceeded = await reconcileNotifications(notifier, { ...input, isPermitted });
    if (isPermitted) store.setState({ fault: hasSucceeded ? undefined : 'schedulingFailed' });
  }

  /** Requests made during one run are served together by the next. */
  function enqueueReconcile(): Promise<void> {
    isStale = true;
    return queue
      .runExclusive(reconcileIfStale)
      .catch(() => store.setState({ fault: 'schedulingFailed' }));
  }

  // Android still lists the alarms that a force-stop cancelled, and the time zone may have changed.
  function rescheduleAll(): Promise<void> {
    contentCache = new Map();
    return enqueueReconcile();
  }

  const store = createStore<NotificationState>(() => ({
    fault: undefined,
    rescheduleAll,
    startReconciling(currentWording) {
      wording = currentWording;
      const unsubscribeFromCases = caseStore.subscribe((state, previous) => {
        if (state.bulkWriteCount > 0) return;
        const hasBulkWriteEnded = previous.bulkWriteCount > 0;
        const hasReloaded =
          state.status !== previous.status || state.unreadableCases !== previous.unreadableCases;
        const now = toLocalDateTime(new Date());
        if (
          hasReloaded ||
          hasBulkWriteEnded ||
          affectsNotifications(previous.cases, state.cases, now)
        ) {
          void enqueueReconcile();
        }
      });
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void rescheduleAll();
      });
      void rescheduleAll();
      return () => {
        unsubscribeFromCases();
        appStateSubscription.remove();
      };
    },
    async requestPermission() {
      if (!wording) return;
      // The reconcile reads the permission again, and reports a failed request as a fault.
      await notifier.requestPermission(wording.t('notification.channel')).catch(() => undefined);
      await enqueueReconcile();
    },
  }));
  return store;
}
