/** `undetermined`: not granted, and the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** It shows on the lock screen, so no field may hold case text. */
export interface LocalNotification {
  id: string;
  firesAt: Date;
  title: string;
  body: string;
  /** The category's name in Android's notification settings. */
  channelName: string;
  /** The case that a tap opens. */
  caseId?: string;
}

export interface Notifier {
  /** Never shows the system prompt. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Replaces a scheduled notification that has the same id, and resolves to that id. */
  schedule(notification: LocalNotification): Promise<string>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes a delivered notification from the notification centre. */
  dismiss(id: string): Promise<void>;
  listPresentedIds(): Promise<string[]>;
  /** Cancels and dismisses every notification. */
  clearAll(): Promise<void>;
  /** Reports each tap once, starting with the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (caseId: string | undefined) => void): () => void;
}
