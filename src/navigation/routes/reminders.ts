import type { RouteTable } from '@/navigation/routeTable';

export type RemindersParamList = {
  ReminderEditor: { caseId: string; reminderId?: string };
};

export const REMINDERS_ROUTES: RouteTable<RemindersParamList> = {
  ReminderEditor: {
    path: 'case/:caseId/reminder',
    load: () => import('@/screens/reminders/ReminderEditorScreen'),
  },
};
