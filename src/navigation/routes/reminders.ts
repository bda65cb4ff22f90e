import type { RouteTable } from '@/navigation/routeTable';

export type RemindersParamList = {
  Reminders: undefined;
  ReminderEditor: { caseId: string; reminderId?: string };
};

export const REMINDERS_ROUTES: RouteTable<RemindersParamList> = {
  Reminders: { path: 'reminders' },
  ReminderEditor: { path: 'case/:caseId/reminder' },
};
