import { useStore } from 'zustand';

import { connectionStore } from '@/services/connection';

export function useIsOnline(): boolean {
  return useStore(connectionStore, (state) => state.isOnline);
}
