import type { RouteTable } from '@/navigation/routeTable';

export type RemindersParamList = {
  Reminders: undefined;
  ReminderEditor: { caseId: string; reminderId?: string };
};

export const REMINDERS_ROUTES: RouteTable<RemindersParamList> = {
  Reminders: { path: 'reminders', load: () => import('@/screens/reminders/RemindersScreen') },
  ReminderEditor: {
    path: 'case/:caseId/reminder',
    load: () => import('@/screens/reminders/ReminderEditorScreen'),
  },
};
