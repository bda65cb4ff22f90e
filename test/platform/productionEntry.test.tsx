import '../../index';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { authenticateAsync } from 'expo-local-authentication';
import { getLastNotificationResponse } from 'expo-notifications';
import { Linking } from 'react-native';

import { buildCase, buildStoredEntries } from '../fixtures/storedData';
import { advanceTime, press } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  getEnrolledLevelAsync: async () => 1,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('../fakes/fakeExpoNotifications').fakeExpoNotifications,
);

const [RootComponent] = registerRootComponent.mock.lastCall;
const TIMELINE_TAB = { name: /Timeline/ };

/** Unlike a link, a notification starts the navigator without an initial state. */
async function launchFromNotification(records = {}) {
  jest.useFakeTimers({ now: new Date('2026-04-19T10:00') });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([...buildStoredEntries({ cases: [buildCase()], records })]);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { caseId: 'road-repair' } } } },
  });
  render(<RootComponent />);
}

test('a notification tap at a cold start opens its case above Home', async () => {
  await launchFromNotification();
  expect(await screen.findByRole('tab', TIMELINE_TAB)).toBeOnTheScreen();
  await press('Go back');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('with the app lock on, the tap opens its case only after the unlock', async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await launchFromNotification({ appLock: { schemaVersion: 1, isEnabled: true, delayMinutes: 0 } });
  await screen.findByRole('button', { name: 'Unlock' });
  await advanceTime(0);
  expect(screen.queryByText(/Ward 12/, { includeHiddenElements: true })).toBeNull();
  await press('Unlock');
  expect(await screen.findByRole('tab', TIMELINE_TAB)).toBeOnTheScreen();
});
