import { useAppStore } from '@/hooks/useStores';
import { createOfficeStore, type RememberedOffice } from '@/stores/officeStore';

/** Returns a function that never rejects, because the case already holds the same details. */
export function useRememberOffice(): (changes: Partial<RememberedOffice>) => Promise<void> {
  const update = useAppStore(createOfficeStore, (state) => state.update);
  return (changes) => update((office) => ({ ...office, ...changes })).catch(() => undefined);
}
