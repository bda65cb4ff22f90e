import type { RouteTable } from '@/navigation/routeTable';

export type SettingsParamList = {
  More: undefined;
  Settings: undefined;
  Disclaimer: undefined;
  About: undefined;
};

export const SETTINGS_ROUTES: RouteTable<SettingsParamList> = {
  More: { path: 'more', slidesUp: true },
  Settings: { path: 'settings' },
  Disclaimer: { path: 'disclaimer' },
  About: { path: 'about' },
};
