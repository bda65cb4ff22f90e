import type { RouteTable } from '@/navigation/routeTable';

export type DeskParamList = {
  CaseFilter: undefined;
  Agenda: undefined;
};

export const DESK_ROUTES: RouteTable<DeskParamList> = {
  CaseFilter: { path: 'case-filter' },
  Agenda: { path: 'agenda' },
};
