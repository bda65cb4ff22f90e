import { createConnectionStore } from '@/stores/connectionStore';

import { useAppStore } from './useStores';

export function useIsOnline(): boolean {
  return useAppStore(createConnectionStore, (state) => state.isOnline);
}
