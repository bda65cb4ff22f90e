import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '@/services/platform/notifier';

/** The schedule is in localStorage, so that it survives a reload and browser tests can read it. */
const SCHEDULE_KEY = 'arzi-notifications';
const POLL_INTERVAL_MS = 1000;

type StoredNotification = Omit<LocalNotification, 'firesAt'> & { firesAt: string };

function readSchedule(): StoredNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]') as StoredNotification[];
}

function replaceInSchedule(id: string, ...replacements: LocalNotification[]): void {
  const others = readSchedule().filter((notification) => notification.id !== id);
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify([...others, ...replacements]));
}

function readPermission(): NotificationPermission {
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Uses the page's notification permission, and fires only while the page is open. */
export function createBrowserNotifier(): Notifier {
  const presented = new Map<string, Notification>();
  const tapListeners = new Set<(caseId: string | undefined) => void>();

  function dismissNotification(id: string): void {
    presented.get(id)?.close();
    presented.delete(id);
  }

  function presentNotification({ id, title, body, caseId }: StoredNotification): void {
    replaceInSchedule(id);
    const notification = new Notification(title, { body, tag: id });
    presented.set(id, notification);
    notification.addEventListener('click', () => {
      window.focus();
      dismissNotification(id);
      tapListeners.forEach((listener) => listener(caseId));
    });
  }

  setInterval(() => {
    readSchedule()
      .filter(({ firesAt }) => Date.parse(firesAt) <= Date.now())
      .forEach(presentNotification);
  }, POLL_INTERVAL_MS);

  return {
    getPermission: () => Promise.resolve(readPermission()),
    requestPermission: () => Notification.requestPermission().then(readPermission),
    schedule(notification) {
      replaceInSchedule(notification.id, notification);
      return Promise.resolve(notification.id);
    },
    cancel: (id) => Promise.resolve(replaceInSchedule(id)),
    listScheduledIds: () => Promise.resolve(readSchedule().map(({ id }) => id)),
    dismiss: (id) => Promise.resolve(dismissNotification(id)),
    listPresentedIds: () => Promise.resolve([...presented.keys()]),
    clearAll() {
      localStorage.removeItem(SCHEDULE_KEY);
      return Promise.resolve([...presented.keys()].forEach(dismissNotification));
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
