import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

/** `isOnline` is true while the state is unknown. */
export const connectionStore = createStore(() => ({ isOnline: true }));

// By default NetInfo polls a Google URL. Without the polling, only `isConnected` is meaningful.
configure({ reachabilityShouldRun: () => false });
addEventListener(({ isConnected }) =>
  connectionStore.setState({ isOnline: isConnected !== false }),
);

/** Resolves on the next change to online. */
export function waitForReconnection(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = connectionStore.subscribe(({ isOnline }) => {
      if (!isOnline) return;
      unsubscribe();
      resolve();
    });
  });
}
