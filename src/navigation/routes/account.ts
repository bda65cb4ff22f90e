import type { RouteTable } from '@/navigation/routeTable';

export type AccountParamList = {
  /** Goes back to the calling screen, which stays mounted, on success and on cancellation. */
  SignIn: undefined;
  OfflinePacks: undefined;
};

export const ACCOUNT_ROUTES: RouteTable<AccountParamList> = {
  SignIn: { path: 'sign-in', load: () => import('@/screens/account/SignInScreen'), slidesUp: true },
  OfflinePacks: { path: 'packs', load: () => import('@/screens/packs/OfflinePacksScreen') },
};
