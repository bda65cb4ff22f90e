import type { LinkingOptions, ParamListBase } from '@react-navigation/native';

import { type RootParamList, STACK_ROUTES } from './routes';
import { TAB_ROUTES } from './routes/tabs';
import type { RouteTable } from './routeTable';

function getPaths(routes: RouteTable<ParamListBase>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const LINKING: LinkingOptions<RootParamList> = {
  prefixes: ['arzi://'],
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
