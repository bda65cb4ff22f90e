import type { RouteTable } from '@/navigation/routeTable';

export type TabParamList = {
  Home: undefined;
  Topics: undefined;
  Cases: undefined;
  Learn: undefined;
};

/** The tabs after Home, which loads at launch, in the order of the tab bar. */
export const TAB_ROUTES: RouteTable<Omit<TabParamList, 'Home'>> = {
  Topics: { path: 'topics', load: () => import('@/screens/guide/TopicsScreen') },
  Cases: { path: 'cases', load: () => import('@/screens/cases/CaseDeskScreen') },
  Learn: { path: 'learn', load: () => import('@/screens/learning/LearnScreen') },
};
