/**
 * An in-memory `Notifier`. Set `permission` for the current status, `promptResult` for the user's
 * answer to the system prompt, and `launchTap` for a tap that launches the app.
 */
export function createFakeNotifier() {
  const scheduled = new Map();
  const presented = new Map();
  const tapListeners = new Set();
  const notifier = {
    scheduled,
    presented,
    permission: 'granted',
    promptResult: 'granted',
    launchTap: undefined,
    getPermission: jest.fn(async () => notifier.permission),
    requestPermission: jest.fn(async () => {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptResult;
      return notifier.permission;
    }),
    schedule: jest.fn(async (notification) => {
      scheduled.set(notification.id, notification);
      return notification.id;
    }),
    cancel: jest.fn(async (id) => void scheduled.delete(id)),
    listScheduledIds: jest.fn(async () => [...scheduled.keys()]),
    dismiss: jest.fn(async (id) => void presented.delete(id)),
    listPresentedIds: jest.fn(async () => [...presented.keys()]),
    clearAll: jest.fn(async () => {
      scheduled.clear();
      presented.clear();
    }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (notifier.launchTap) listener(notifier.launchTap.caseId);
      notifier.launchTap = undefined;
      return () => void tapListeners.delete(listener);
    },
    emitTap: (caseId) => tapListeners.forEach((listener) => listener(caseId)),
  };
  return notifier;
}
