import { configure, useNetInfo } from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL. `configure` drops existing listeners, so it runs first.
configure({ reachabilityShouldRun: () => false });

/** True while the state is unknown. `isInternetReachable` is meaningless without the polling. */
export function useIsOnline(): boolean {
  return useNetInfo().isConnected !== false;
}
