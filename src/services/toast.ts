import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { announceMessage } from './announcements';

export type ToastType = 'success' | 'error' | 'reminder';

export interface ToastProps {
  action?: { label: string; onPress: () => void };
}

let deferral: { lastToast?: Parameters<typeof showToast> } | undefined;
let queuedToast: Parameters<typeof showToast> | undefined;
let visibleToast: ToastShowParams | undefined;

export function showToast(type: ToastType, message: string, action?: ToastProps['action']): void {
  if (deferral) {
    deferral.lastToast = [type, message, action];
    return;
  }
  const visibilityTime = action || type === 'error' ? 7000 : 4000;
  const toast: ToastShowParams = {
    type,
    text1: message,
    props: { action },
    visibilityTime,
    onHide: () => {
      if (visibleToast === toast) visibleToast = undefined;
    },
  };
  visibleToast = toast;
  Toast.show(toast);
  announceMessage(message);
}

/**
 * An effect for a modal with its own `ToastHost`. The cleanup moves a toast that appeared in that
 * host, and is still visible, to the host that remains mounted.
 */
export function retainToastOnUnmount(): () => void {
  const toastAtMount = visibleToast;
  return () => {
    if (visibleToast && visibleToast !== toastAtMount) Toast.show(visibleToast);
  };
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

/** For use while the interface restarts, which would unmount a toast shown at once. */
export function queueToast(...toast: Parameters<typeof showToast>): void {
  queuedToast = toast;
}

export function showQueuedToast(): void {
  if (queuedToast) showToast(...queuedToast);
  queuedToast = undefined;
}
