import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { runSystemActivity } from '@/services/platform/systemActivity';
import { showToast } from '@/services/toast';

import { createFakeServices } from '../fakes/fakeServices';
import { buildCase, writeStoredData } from '../fixtures/storedData';
import {
  advanceTime,
  changeAppState,
  enterText,
  press,
  readStoredRecord,
  renderApp,
} from '../support/renderApp';

const CASE_TITLE = 'Ward 12 road repair';
const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function launchLockedApp({
  path = 'case/road-repair',
  result = 'success',
  settings = {},
} = {}) {
  const services = createFakeServices();
  const appLock =
    typeof settings === 'string'
      ? settings
      : { schemaVersion: 1, isEnabled: true, delayMinutes: 0, ...settings };
  writeStoredData(services, { cases: [buildCase()], records: { appLock } });
  services.deviceSecurity.authenticate.mockResolvedValue(result);
  await renderApp({ services, path });
  await advanceTime(0);
  return { services, authenticate: services.deviceSecurity.authenticate };
}

async function leaveAndReturn(milliseconds = 0) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + milliseconds);
  await changeAppState('active');
}

test('without the lock, leaving the app asks for nothing', async () => {
  const { deviceSecurity } = await renderApp({ path: 'settings' });
  await leaveAndReturn();
  expect(await screen.findByRole('checkbox', { name: 'App lock' })).not.toBeChecked();
  expect(deviceSecurity.authenticate).not.toHaveBeenCalled();
  expect(deviceSecurity.setHiddenInAppSwitcher).not.toHaveBeenCalled();
});

test('enabling and disabling both need authentication', async () => {
  const services = await renderApp({ path: 'settings' });
  const { authenticate, setHiddenInAppSwitcher } = services.deviceSecurity;
  for (const [result, message] of [
    ['noPasscode', /has no screen lock/],
    ['failed', /could not confirm/],
  ]) {
    authenticate.mockResolvedValueOnce(result);
    await press('App lock', 'checkbox');
    expect(screen.getByText(message)).toBeVisible();
    expect(readStoredRecord(services, 'appLock')).toBeNull();
  }
  await press('App lock', 'checkbox');
  await press('5 minutes', 'radio');
  expect(readStoredRecord(services, 'appLock')).toMatchObject({ isEnabled: true, delayMinutes: 5 });
  expect(setHiddenInAppSwitcher).toHaveBeenLastCalledWith(true);
  expect(authenticate).toHaveBeenCalledTimes(3);

  authenticate.mockResolvedValueOnce('cancelled');
  await press('App lock', 'checkbox');
  expect(readStoredRecord(services, 'appLock').isEnabled).toBe(true);
  await press('App lock', 'checkbox');
  expect(readStoredRecord(services, 'appLock').isEnabled).toBe(false);
  expect(setHiddenInAppSwitcher).toHaveBeenLastCalledWith(false);
});

test.each([
  ['enabled', {}],
  ['unreadable', '{"schemaVersion":1,'],
])(
  'with %s settings, nothing renders before the unlock, and the link then opens',
  async (_, settings) => {
    const { authenticate } = await launchLockedApp({ result: 'failed', settings });
    expect(screen.getByText(/could not confirm/)).toBeVisible();
    expect(screen.getAllByRole('button', INCLUDING_HIDDEN)).toHaveLength(1);
    authenticate.mockResolvedValue('success');
    await press('Unlock');
    expect(await screen.findByText(CASE_TITLE)).toBeVisible();
  },
);

test('typed text and the open screen survive a lock', async () => {
  const { authenticate } = await launchLockedApp({ path: 'case-editor' });
  await enterText(/^Public authority/, 'Tehsil office');
  authenticate.mockResolvedValueOnce('cancelled');
  await leaveAndReturn();
  expect(screen.queryByDisplayValue('Tehsil office')).toBeNull();
  await press('Unlock');
  expect(screen.getByDisplayValue('Tehsil office')).toBeVisible();
});

test("on Android, the app's own picker locks it only after a minute", async () => {
  const { authenticate } = await launchLockedApp();
  authenticate.mockClear();
  await runSystemActivity(() => leaveAndReturn(59_000));
  expect(authenticate).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  authenticate.mockClear();
  await runSystemActivity(() => leaveAndReturn(60_000));
  await leaveAndReturn();
  expect(authenticate).toHaveBeenCalledTimes(2);
});

test('an inactive app is covered for the app switcher, and returns without a prompt', async () => {
  const { authenticate } = await launchLockedApp();
  await screen.findByText(CASE_TITLE);
  await changeAppState('inactive');
  expect(screen.getByText(CASE_TITLE, INCLUDING_HIDDEN)).not.toBeVisible();
  await changeAppState('active');
  expect(screen.getByText(CASE_TITLE)).toBeVisible();
  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('an open dialog shows the lock, and a toast is neither shown nor spoken until the unlock', async () => {
  const { authenticate } = await launchLockedApp({ path: 'settings' });
  await press(/^Delete (all|local)/);
  authenticate.mockResolvedValueOnce('cancelled');
  await leaveAndReturn();
  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('Arzi is locked', INCLUDING_HIDDEN),
  ).toBeOnTheScreen();

  await act(async () => showToast('reminder', 'Reply due today'));
  expect(screen.queryByText('Reply due today', INCLUDING_HIDDEN)).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Reply due today');
  await press('Unlock');
  expect(screen.getByText('Reply due today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeVisible();
});

test.each(['success', 'cancelled'])(
  'a prompt that backgrounds the app and ends in %s opens once',
  async (result) => {
    const { authenticate } = await launchLockedApp();
    await screen.findByText(CASE_TITLE);
    let resolvePrompt;
    authenticate.mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
    await leaveAndReturn();
    await changeAppState('background');
    await act(async () => resolvePrompt(result));
    await changeAppState('active');
    expect(authenticate).toHaveBeenCalledTimes(2);
    expect(screen.getByText(result === 'success' ? CASE_TITLE : 'Arzi is locked')).toBeVisible();
  },
);

test('leaving the app from the prompt in Settings still locks it', async () => {
  const { authenticate } = await launchLockedApp({ path: 'settings' });
  let resolvePrompt;
  authenticate.mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
  await press('App lock', 'checkbox');
  await changeAppState('background');
  await act(async () => resolvePrompt('cancelled'));
  await changeAppState('active');
  expect(screen.getByText('Arzi is locked')).toBeVisible();
});

test.each([
  [59_000, 1],
  [60_000, 2],
  [-3_600_000, 2],
])(
  'with a 1-minute delay, %i ms in the background makes %i prompts',
  async (milliseconds, promptCount) => {
    const { authenticate } = await launchLockedApp({ settings: { delayMinutes: 1 } });
    await screen.findByText(CASE_TITLE);
    await leaveAndReturn(milliseconds);
    expect(authenticate).toHaveBeenCalledTimes(promptCount);
  },
);

test("after the phone's passcode is removed, the app opens with a warning and the lock can be turned off", async () => {
  const { services } = await launchLockedApp({ path: 'settings', result: 'noPasscode' });
  expect(await screen.findByText(/no longer has a screen lock/)).toBeOnTheScreen();
  await press('App lock', 'checkbox');
  expect(readStoredRecord(services, 'appLock').isEnabled).toBe(false);
});
