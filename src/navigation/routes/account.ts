import type { RouteTable } from '@/navigation/routeTable';

export type AccountParamList = {
  /** Goes back to the calling screen, which stays mounted, on success and on cancellation. */
  SignIn: undefined;
  OfflinePacks: undefined;
};

export const ACCOUNT_ROUTES: RouteTable<AccountParamList> = {
  SignIn: { path: 'sign-in', slidesUp: true },
  OfflinePacks: { path: 'packs' },
};
