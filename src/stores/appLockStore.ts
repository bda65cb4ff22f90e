import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthenticationResult, DeviceSecurity } from '@/services/platform/deviceSecurity';
import { isSystemActivityOpen } from '@/services/platform/systemActivity';

import { createAppLockSettingsStore } from './appLockSettingsStore';
import type { StoreRegistry } from './storeRegistry';

/** Bounded, because the user can leave the phone while a picker is open. */
const SYSTEM_ACTIVITY_DELAY_MINUTES = 1;

export function isAccessGranted(result: AuthenticationResult): boolean {
  return result === 'success' || result === 'noPasscode';
}

/** Kept in memory only, and meaningful only while the lock is enabled. */
export interface AppLockState {
  isLocked: boolean;
  isAuthenticating: boolean;
  /** True at launch and after the user left the app; a dismissed prompt does not open again. */
  isPromptDue: boolean;
  lastResult?: AuthenticationResult;
  authenticate: DeviceSecurity['authenticate'];
  enterBackground: () => void;
  enterForeground: () => void;
}

export function createAppLockStore(registry: StoreRegistry): StoreApi<AppLockState> {
  const settingsStore = registry.resolve(createAppLockSettingsStore);
  let backgroundedAt: number | undefined;
  let minDelayMinutes = 0;
  let wasBackgroundedDuringPrompt = false;

  return createStore((set, get) => ({
    isLocked: true,
    isAuthenticating: false,
    isPromptDue: true,

    async authenticate(prompt) {
      if (get().isAuthenticating) return 'cancelled';
      wasBackgroundedDuringPrompt = false;
      set({ isAuthenticating: true, isPromptDue: false, lastResult: undefined });
      const lastResult = await registry.services.deviceSecurity.authenticate(prompt);
      const isLocked =
        !isAccessGranted(lastResult) && (get().isLocked || wasBackgroundedDuringPrompt);
      set({ isAuthenticating: false, isLocked, lastResult });
      return lastResult;
    },

    enterBackground() {
      // Android's passcode prompt is another activity, so it sends the app to the background.
      if (get().isAuthenticating) wasBackgroundedDuringPrompt = true;
      else if (backgroundedAt === undefined) {
        backgroundedAt = Date.now();
        minDelayMinutes = isSystemActivityOpen() ? SYSTEM_ACTIVITY_DELAY_MINUTES : 0;
      }
    },

    enterForeground() {
      if (backgroundedAt === undefined) return;
      const elapsedMinutes = (Date.now() - backgroundedAt) / 60_000;
      backgroundedAt = undefined;
      const delayMinutes = Math.max(minDelayMinutes, settingsStore.getState().value.delayMinutes);
      // A negative interval means that the clock was set back.
      if (get().isLocked || elapsedMinutes < 0 || elapsedMinutes >= delayMinutes) {
        set({ isLocked: true, isPromptDue: true, lastResult: undefined });
      }
    },
  }));
}
