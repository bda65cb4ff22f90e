import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** The link's path, after `arzi://`. */
  path: string;
  /** Loaded on first use. A screen reads its params with `useRouteParams`. */
  load: () => Promise<{ default: ComponentType }>;
  slidesUp?: boolean;
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;
