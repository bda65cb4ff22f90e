import { notifyManager, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5 * 60_000;

/** No request is retried or held for a connection: that would resend a photo or a sign-in mail. */
export function createQueryClient(): QueryClient {
  // By default `isPending` renders after a timer, so a double tap would send the request twice.
  notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
