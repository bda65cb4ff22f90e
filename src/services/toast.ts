import Toast from 'react-native-toast-message';

import { announceMessage } from './announcements';

export type ToastType = 'success' | 'error' | 'reminder';

export interface ToastProps {
  action?: { label: string; onPress: () => void };
}

let deferral: { lastToast?: Parameters<typeof showToast> } | undefined;

export function showToast(type: ToastType, message: string, action?: ToastProps['action']): void {
  if (deferral) {
    deferral.lastToast = [type, message, action];
    return;
  }
  const visibilityTime = action || type === 'error' ? 7000 : 4000;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  announceMessage(message);
}

/** Toasts are neither shown nor spoken until the returned function runs; it shows the last one. */
export function deferToasts(): () => void {
  deferral = {};
  return () => {
    const lastToast = deferral?.lastToast;
    deferral = undefined;
    if (lastToast) showToast(...lastToast);
  };
}
