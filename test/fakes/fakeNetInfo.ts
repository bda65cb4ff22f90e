import { act } from '@testing-library/react-native';
import { create } from 'zustand';

// Replaces @react-native-community/netinfo. Every test starts online.
export const useNetInfo = create(() => ({ isConnected: true }));
export const configure = jest.fn();

export async function setOnline(isConnected) {
  await act(async () => useNetInfo.setState({ isConnected }));
}
