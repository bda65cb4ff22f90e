import { z } from 'zod';

import type { CaseRecord } from '../cases/caseSchema';
import { addCalendarDays, type CalendarDate, toInstant } from '../dates/calendarDate';

const IDLE_CHANGE_DAYS = 7;
const ONGOING_CHANGE_DAYS = 30;
const SNOOZE_DAYS = 14;

export const backupStatusSchema = z.object({
  lastBackupAt: z.iso.datetime().optional(),
  promptDismissedAt: z.iso.datetime().optional(),
});

export type BackupStatus = z.infer<typeof backupStatusSchema>;

export function filterChangedCases(
  records: readonly CaseRecord[],
  { lastBackupAt = '' }: BackupStatus,
): CaseRecord[] {
  return records.filter(({ updatedAt }) => updatedAt > lastBackupAt);
}

/** Due a week after a change or, for a case that changes every few days, after a month. */
export function isBackupPromptDue(
  records: readonly CaseRecord[],
  status: BackupStatus,
  today: CalendarDate,
): boolean {
  const { lastBackupAt = '', promptDismissedAt = '' } = status;
  const getCutoff = (dayCount: number): string =>
    toInstant(addCalendarDays(today, 1 - dayCount), '00:00').toISOString();
  if (promptDismissedAt >= getCutoff(SNOOZE_DAYS)) return false;
  const idleCutoff = getCutoff(IDLE_CHANGE_DAYS);
  const ongoingCutoff = getCutoff(ONGOING_CHANGE_DAYS);
  return filterChangedCases(records, status).some(
    ({ createdAt, updatedAt }) =>
      updatedAt < idleCutoff || (createdAt < ongoingCutoff && lastBackupAt < ongoingCutoff),
  );
}
