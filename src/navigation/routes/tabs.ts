import type { RouteTable } from '@/navigation/routeTable';

export type TabParamList = {
  Home: undefined;
  Topics: undefined;
  Cases: undefined;
  Learn: undefined;
};

/** The tabs after Home, which loads at launch, in the order of the tab bar. */
export const TAB_ROUTES: RouteTable<Omit<TabParamList, 'Home'>> = {
  Topics: { path: 'topics' },
  Cases: { path: 'cases' },
  Learn: { path: 'learn' },
};
