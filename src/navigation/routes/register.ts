import type { RouteTable } from '@/navigation/routeTable';

export type RegisterParamList = {
  Register: undefined;
  RegisterImport: undefined;
  Section25: undefined;
};

export const REGISTER_ROUTES: RouteTable<RegisterParamList> = {
  Register: { path: 'register', load: () => import('@/screens/register/RegisterScreen') },
  RegisterImport: {
    path: 'register/import',
    load: () => import('@/screens/register/RegisterImportScreen'),
  },
  Section25: {
    path: 'register/section-25',
    load: () => import('@/screens/register/Section25Screen'),
  },
};
