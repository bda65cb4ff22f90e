import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Account,
  deleteSession,
  readSession,
  type StoredSession,
  writeSession,
} from '@/services/storage/sessionRepository';

import type { StoreRegistry } from './storeRegistry';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  account: Account | undefined;
  /** Resolves to the token as of this call, after the stored session has loaded. */
  getToken: () => Promise<string | undefined>;
  startSession: (session: StoredSession) => Promise<void>;
  /** Rejects, and keeps the session, if the stored token cannot be deleted. */
  endSession: () => Promise<void>;
  /** Ends the session of `invalidToken` even if storage fails. Has no effect on a later session. */
  invalidateToken: (invalidToken: string | undefined) => Promise<void>;
  /** Ends any session of `userId` even if storage fails, and then rejects with that failure. */
  invalidateAccount: (userId: string) => Promise<void>;
}

export function createSessionStore({ services }: StoreRegistry): StoreApi<SessionState> {
  const queue = new Mutex();
  let token: string | undefined;

  function setSession(session: StoredSession | undefined): void {
    token = session?.token;
    store.setState({ status: session ? 'signedIn' : 'signedOut', account: session?.account });
  }

  const store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    status: 'loading',
    account: undefined,
    getToken: () => queue.runExclusive(() => token),
    startSession: (session) =>
      queue.runExclusive(async () => {
        await writeSession(services, session);
        setSession(session);
      }),
    endSession: () =>
      queue.runExclusive(async () => {
        await deleteSession(services);
        setSession(undefined);
      }),
    invalidateToken: (invalidToken) =>
      queue.runExclusive(async () => {
        if (invalidToken !== token) return;
        setSession(undefined);
        // After a failure the token is loaded again at the next launch, and the next 401 deletes it.
        await deleteSession(services).catch(() => undefined);
      }),
    invalidateAccount: (userId) =>
      queue.runExclusive(async () => {
        const { account } = store.getState();
        if (account && account.userId !== userId) return;
        setSession(undefined);
        await deleteSession(services);
      }),
  }));
  void queue.runExclusive(() =>
    readSession(services).then(setSession, () => setSession(undefined)),
  );
  return store;
}
