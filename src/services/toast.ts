import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { announceMessage } from './announcements';

export type ToastType = 'success' | 'error' | 'reminder';

export interface ToastProps {
  action?: { label: string; onPress: () => void };
}

let deferral: { lastToast?: Parameters<typeof showToast> } | undefined;
let queuedToast: Parameters<typeof showToast> | undefined;
let visibleToast: ToastShowParams | undefined;
let hasRootHost = false;

export function showToast(type: ToastType, message: string, action?: ToastProps['action']): void {
  if (deferral) {
    deferral.lastToast = [type, message, action];
    return;
  }
  if (!hasRootHost) {
    queueToast(type, message, action);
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

/** Keeps a toast for the next root host, as when a restart of the interface will unmount this one. */
export function queueToast(...toast: Parameters<typeof showToast>): void {
  queuedToast = toast;
}

/** An effect for the root `ToastHost`. It shows the queued toast. */
export function registerRootToastHost(): () => void {
  hasRootHost = true;
  if (queuedToast) showToast(...queuedToast);
  queuedToast = undefined;
  return () => {
    hasRootHost = false;
  };
}
