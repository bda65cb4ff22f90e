import type { ImportPlan } from '@arzi/core/register/planImport';
import type { RowCase } from '@arzi/core/register/readRow';
import { useState } from 'react';

import { useDeliveryRequest } from '@/hooks/reminders/useDeliveryRequest';
import { useReportedSave } from '@/hooks/useReportedSave';
import { useAppRuntime } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

import { type Progress, runInBatches } from './runInBatches';

export interface ImportRun {
  plan: ImportPlan;
  status: 'saving' | 'failed' | 'done';
  progress: Progress;
}

/** Writes a plan's new cases. It continues if the user leaves the screen, and can be repeated. */
export function useImportRun(): { run?: ImportRun; startImport: (plan: ImportPlan) => void } {
  const caseStore = useAppRuntime().registry.resolve(createCaseStore);
  const reportSave = useReportedSave();
  const requestDelivery = useDeliveryRequest();
  const [run, setRun] = useState<ImportRun>();

  function addMissingCases(rows: RowCase[]): Promise<void> {
    const { cases, addCases } = caseStore.getState();
    return addCases(rows.map(({ record }) => record).filter(({ id }) => !cases.has(id)));
  }

  async function saveCases(plan: ImportPlan): Promise<void> {
    const setProgress = (progress: Progress): void => setRun({ plan, status: 'saving', progress });
    setProgress({ completedCount: 0, totalCount: plan.newRows.length });
    const isSaved = await reportSave(runInBatches(plan.newRows, addMissingCases, setProgress));
    setRun((previous) => previous && { ...previous, status: isSaved ? 'done' : 'failed' });
    if (isSaved && plan.newRows.some(({ record }) => record.reminders.length > 0)) {
      await requestDelivery();
    }
  }

  return { run, startImport: (plan) => void saveCases(plan) };
}
