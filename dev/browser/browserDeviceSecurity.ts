import type { DeviceSecurity } from '@/services/platform/deviceSecurity';

/** A confirmation dialog stands in for the biometric prompt. A browser has no app switcher. */
export const browserDeviceSecurity: DeviceSecurity = {
  authenticate: ({ message }) =>
    Promise.resolve(
      confirm(`${message}\n\nOn a phone this asks for the fingerprint, face or passcode.`)
        ? 'success'
        : 'cancelled',
    ),
  setHiddenInAppSwitcher: () => Promise.resolve(),
};
