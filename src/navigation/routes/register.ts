import type { RouteTable } from '@/navigation/routeTable';

export type RegisterParamList = {
  Register: undefined;
  RegisterImport: undefined;
  Section25: undefined;
};

export const REGISTER_ROUTES: RouteTable<RegisterParamList> = {
  Register: { path: 'register' },
  RegisterImport: { path: 'register/import' },
  Section25: { path: 'register/section-25' },
};
