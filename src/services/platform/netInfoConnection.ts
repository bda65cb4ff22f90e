import { addEventListener, configure } from '@react-native-community/netinfo';

export function watchNetInfoConnection(listener: (isOnline: boolean) => void): void {
  // By default NetInfo polls a Google URL. Without the polling, only `isConnected` is meaningful.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => listener(isConnected !== false));
}
