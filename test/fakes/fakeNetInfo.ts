// Replaces @react-native-community/netinfo. Every test starts online.
import { act } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

export const netInfoStore = createStore(() => ({ isConnected: true }));
export const configure = jest.fn();

export function addEventListener(listener) {
  listener(netInfoStore.getState());
  return netInfoStore.subscribe(listener);
}

export async function setOnline(isConnected) {
  await act(async () => netInfoStore.setState({ isConnected }));
}
