import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceSecurity } from './deviceSecurity';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];
const MAX_BLUR_INTENSITY = 1;

export const expoDeviceSecurity: DeviceSecurity = {
  async authenticate({ message, cancelLabel }) {
    try {
      // The error `not_enrolled` can also mean a passcode without biometrics, so it proves nothing.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
      const result = await authenticateAsync({ promptMessage: message, cancelLabel });
      if (result.success) return 'success';
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    } catch {
      return 'failed';
    }
  },

  setHiddenInAppSwitcher(isHidden) {
    // Android blanks the recents preview through FLAG_SECURE, which blocks screenshots too.
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
