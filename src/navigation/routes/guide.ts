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
  ArticleList: { path: 'topic/:topic' },
  Article: { path: 'article/:articleId' },
  JurisdictionList: { path: 'rules' },
  Jurisdiction: { path: 'rules/:code' },
  Search: { path: 'search' },
  Bookmarks: { path: 'bookmarks' },
  DeadlineCalculator: { path: 'calculator' },
  CalculatedCase: { path: 'calculator/case' },
};
