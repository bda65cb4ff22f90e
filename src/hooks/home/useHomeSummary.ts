import { getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { findUnfinishedDraft } from '@arzi/core/cases/unfinishedDraft';
import { type ReminderSummary, summarizeReminders } from '@arzi/core/reminders/listReminders';
import { useMemo } from 'react';

import { type CaseList, useCaseList } from '@/hooks/cases/useCaseList';

interface HomeSummary extends CaseList, ReminderSummary {
  openCaseCount: number;
  unfinishedDraft: CaseRecord | undefined;
}

/** The case list does not change while Home is hidden, so nothing is computed then. */
export function useHomeSummary(): HomeSummary {
  const list = useCaseList();
  return useMemo(
    () => ({
      ...list,
      ...summarizeReminders(list.records, list.now),
      openCaseCount: list.records.filter((record) => getStatus(record) !== 'closed').length,
      unfinishedDraft: findUnfinishedDraft(list.records),
    }),
    [list],
  );
}
