import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useAppStore, useServices } from '@/hooks/useStores';
import { deferToasts, showToast } from '@/services/toast';
import { createAppLockSettingsStore, isLockEnabled } from '@/stores/appLockSettingsStore';
import { createAppLockStore } from '@/stores/appLockStore';

import { useAuthenticate } from './useAuthenticate';

interface AppLock {
  /** `concealed`: the app is not in the foreground, where the app switcher could capture it. */
  status: 'loading' | 'locked' | 'concealed' | 'visible';
  unlock: () => void;
}

function useAppSwitcherProtection(isEnabled: boolean): void {
  const { t } = useTranslation('appLock');
  const { deviceSecurity } = useServices();
  const reportFailure = useEffectEvent(() => showToast('error', t('appSwitcherFailure')));
  useEffect(() => {
    if (!isEnabled) return undefined;
    deviceSecurity.setHiddenInAppSwitcher(true).catch(() => reportFailure());
    // After a failure the protection stays on until the next launch.
    return () => void deviceSecurity.setHiddenInAppSwitcher(false).catch(() => undefined);
  }, [isEnabled, deviceSecurity]);
}

/** Blocks what bypasses the lock screen: the keyboard, Android's back button and spoken toasts. */
function blockInteraction(): () => void {
  Keyboard.dismiss();
  const resumeToasts = deferToasts();
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => {
    subscription.remove();
    resumeToasts();
  };
}

/** Runs the lock. Only `AppLockGate` calls it. */
export function useAppLock(): AppLock {
  const { t } = useTranslation('appLock');
  const isLoading = useAppStore(createAppLockSettingsStore, ({ status }) => status === 'loading');
  const isEnabled = useAppStore(createAppLockSettingsStore, isLockEnabled);
  const lock = useAppStore(createAppLockStore, (state) => state);
  const authenticate = useAuthenticate();
  const [isActive, setIsActive] = useState(true);
  const isLocked = isEnabled && lock.isLocked;

  function unlock(): void {
    void authenticate('unlock');
  }

  useAppStateChange((appState) => {
    if (appState === 'background') lock.enterBackground();
    if (appState === 'active') lock.enterForeground();
    setIsActive(appState === 'active');
  });
  useAppSwitcherProtection(isEnabled);
  useEffect(() => (isLocked ? blockInteraction() : undefined), [isLocked]);

  const shouldPrompt = isLocked && isActive && lock.isPromptDue;
  const openPrompt = useEffectEvent(unlock);
  useEffect(() => {
    if (shouldPrompt) openPrompt();
  }, [shouldPrompt]);

  const isPasscodeRemoved = isEnabled && lock.lastResult === 'noPasscode';
  useEffect(() => {
    if (isPasscodeRemoved) showToast('error', t('passcodeRemoved'));
  }, [isPasscodeRemoved, t]);

  if (isLoading) return { status: 'loading', unlock };
  if (isLocked) return { status: 'locked', unlock };
  return { status: isEnabled && !isActive ? 'concealed' : 'visible', unlock };
}
