import type { AiTool } from '@arzi/core/api/ai';

import type { RouteTable } from '@/navigation/routeTable';

export type AiParamList = {
  AiTools: undefined;
  /** A text tool starts with the text of `articleId`, or with the questions of `caseId`. */
  AiTool: { tool: AiTool; articleId?: string; caseId?: string };
};

export const AI_ROUTES: RouteTable<AiParamList> = {
  AiTools: { path: 'ai' },
  AiTool: { path: 'ai/:tool' },
};
