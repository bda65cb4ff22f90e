import { useStore } from 'zustand';

import { useAppRuntime } from '@/hooks/useStores';
import { createDeskViewStore, type DeskView } from '@/stores/deskViewStore';

export interface DeskViewAccess {
  view: DeskView;
  updateView: (changes: Partial<DeskView>) => void;
}

/** The filter and sort order that the Case Desk and the filter screen share. */
export function useDeskView(): DeskViewAccess {
  const store = useAppRuntime().registry.resolve(createDeskViewStore);
  return { view: useStore(store), updateView: store.setState };
}
