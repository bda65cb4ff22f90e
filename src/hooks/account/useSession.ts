import { useAppStore } from '@/hooks/useStores';
import { createSessionStore, type SessionState } from '@/stores/sessionStore';

export function useSession(): SessionState {
  return useAppStore(createSessionStore, (state) => state);
}
