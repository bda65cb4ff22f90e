import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoDeviceSecurity } from '@/services/platform/expoDeviceSecurity';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const PROMPT = { message: 'Unlock Arzi', cancelLabel: 'Cancel' };

beforeEach(() => {
  jest.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'failed'],
])('with a passcode, maps %j to %s and allows the passcode fallback', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);
  expect(await expoDeviceSecurity.authenticate(PROMPT)).toBe(expected);
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Arzi',
    cancelLabel: 'Cancel',
  });
});

test('reports a phone without a passcode, and opens no prompt', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await expoDeviceSecurity.authenticate(PROMPT)).toBe('noPasscode');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('a native error is a failure, not an unlock', async () => {
  getEnrolledLevelAsync.mockRejectedValue(new Error('Missing activity'));
  expect(await expoDeviceSecurity.authenticate(PROMPT)).toBe('failed');
});

test("hides the app switcher's preview with the call that the platform supports", async () => {
  await expoDeviceSecurity.setHiddenInAppSwitcher(true);
  await expoDeviceSecurity.setHiddenInAppSwitcher(false);
  const calledNames = Object.entries(ScreenCapture).flatMap(([name, { mock }]) =>
    mock?.calls.length ? name : [],
  );
  expect(calledNames).toEqual(
    Platform.OS === 'android'
      ? ['allowScreenCaptureAsync', 'preventScreenCaptureAsync']
      : ['enableAppSwitcherProtectionAsync', 'disableAppSwitcherProtectionAsync'],
  );
});
