import type { RouteTable } from '@/navigation/routeTable';

export type SettingsParamList = {
  More: undefined;
  Settings: undefined;
  Disclaimer: undefined;
  About: undefined;
};

export const SETTINGS_ROUTES: RouteTable<SettingsParamList> = {
  More: { path: 'more', load: () => import('@/screens/settings/MoreScreen'), slidesUp: true },
  Settings: { path: 'settings', load: () => import('@/screens/settings/SettingsScreen') },
  Disclaimer: { path: 'disclaimer', load: () => import('@/screens/settings/DisclaimerScreen') },
  About: { path: 'about', load: () => import('@/screens/settings/AboutScreen') },
};
