import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

import { type RootParamList, STACK_ROUTES } from './routes';
import { TAB_ROUTES } from './routes/tabs';
import type { RouteTable } from './routeTable';

function getPaths(routes: RouteTable<ParamListBase>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const LINKING: LinkingOptions<RootParamList> = {
  prefixes: ['arzi://'],
  // Matching a path first compiles the pattern of every route, which a launch to Home can skip.
  getStateFromPath: (path, config) =>
    path === '/' ? { routes: [{ name: 'Tabs' }] } : getStateFromPath(path, config),
  config: {
    // Puts the tabs under a linked screen, so that going back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: { screens: { Home: '', ...getPaths(TAB_ROUTES) } },
      ...getPaths(STACK_ROUTES),
    },
  },
};
