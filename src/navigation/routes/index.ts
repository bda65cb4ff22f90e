import type { NavigatorScreenParams } from '@react-navigation/native';

import type { RouteTable } from '@/navigation/routeTable';

import { ACCOUNT_ROUTES, type AccountParamList } from './account';
import { AI_ROUTES, type AiParamList } from './ai';
import { ATTACHMENTS_ROUTES, type AttachmentsParamList } from './attachments';
import { BACKUP_ROUTES, type BackupParamList } from './backup';
import { CASES_ROUTES, type CasesParamList } from './cases';
import { DESK_ROUTES, type DeskParamList } from './desk';
import { GUIDE_ROUTES, type GuideParamList } from './guide';
import { LEARNING_ROUTES, type LearningParamList } from './learning';
import { LETTERS_ROUTES, type LettersParamList } from './letters';
import { REGISTER_ROUTES, type RegisterParamList } from './register';
import { REMINDERS_ROUTES, type RemindersParamList } from './reminders';
import { SETTINGS_ROUTES, type SettingsParamList } from './settings';
import type { TabParamList } from './tabs';

type StackParamList = AccountParamList &
  AiParamList &
  AttachmentsParamList &
  BackupParamList &
  CasesParamList &
  DeskParamList &
  GuideParamList &
  LearningParamList &
  LettersParamList &
  RegisterParamList &
  RemindersParamList &
  SettingsParamList;

export type RootParamList = StackParamList & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

/** The screens pushed over the tabs. */
export const STACK_ROUTES: RouteTable<StackParamList> = {
  ...ACCOUNT_ROUTES,
  ...AI_ROUTES,
  ...ATTACHMENTS_ROUTES,
  ...BACKUP_ROUTES,
  ...CASES_ROUTES,
  ...DESK_ROUTES,
  ...GUIDE_ROUTES,
  ...LEARNING_ROUTES,
  ...LETTERS_ROUTES,
  ...REGISTER_ROUTES,
  ...REMINDERS_ROUTES,
  ...SETTINGS_ROUTES,
};
