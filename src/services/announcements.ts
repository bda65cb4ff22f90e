import { AccessibilityInfo } from 'react-native';

const pendingMessages = new Set<string>();

function flushMessages(): void {
  AccessibilityInfo.announceForAccessibility([...pendingMessages].join('\n'));
  pendingMessages.clear();
}

/**
 * Has the screen reader speak `message`. Each announcement interrupts the previous one, so the
 * messages of one render, such as a form's errors, are joined.
 */
export function announceMessage(message: string): void {
  if (pendingMessages.size === 0) void Promise.resolve().then(flushMessages);
  pendingMessages.add(message);
}
