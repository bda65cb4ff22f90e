import type { Topic } from '@arzi/core/guide/article';
import type { CalculatorParams } from '@arzi/core/guide/calculatorParams';

import type { RouteTable } from '@/navigation/routeTable';

export type GuideParamList = {
  ArticleList: { topic: Topic };
  Article: { articleId: string };
  JurisdictionList: undefined;
  Jurisdiction: { code: string };
  Search: undefined;
  Bookmarks: undefined;
  DeadlineCalculator: undefined;
  CalculatedCase: CalculatorParams | undefined;
};

export const GUIDE_ROUTES: RouteTable<GuideParamList> = {
  ArticleList: { path: 'topic/:topic', load: () => import('@/screens/guide/ArticleListScreen') },
  Article: { path: 'article/:articleId', load: () => import('@/screens/guide/ArticleScreen') },
  JurisdictionList: {
    path: 'rules',
    load: () => import('@/screens/jurisdictions/JurisdictionListScreen'),
  },
  Jurisdiction: {
    path: 'rules/:code',
    load: () => import('@/screens/jurisdictions/JurisdictionScreen'),
  },
  Search: { path: 'search', load: () => import('@/screens/guide/SearchScreen') },
  Bookmarks: { path: 'bookmarks', load: () => import('@/screens/guide/BookmarksScreen') },
  DeadlineCalculator: {
    path: 'calculator',
    load: () => import('@/screens/guide/DeadlineCalculatorScreen'),
  },
  CalculatedCase: {
    path: 'calculator/case',
    load: () => import('@/screens/guide/CalculatedCaseScreen'),
  },
};
