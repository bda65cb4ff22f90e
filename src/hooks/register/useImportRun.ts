import type { ImportPlan } from '@arzi/core/register/planImport';
import { useState } from 'react';

import { useDeliveryRequest } from '@/hooks/reminders/useDeliveryRequest';
import { useReportedSave } from '@/hooks/useReportedSave';
import { useAppRuntime } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';
import type { Progress } from '@/stores/runInBatches';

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

  async function saveCases(plan: ImportPlan): Promise<void> {
    const { cases, addCases } = caseStore.getState();
    const records = plan.newRows.map(({ record }) => record).filter(({ id }) => !cases.has(id));
    const setProgress = (progress: Progress): void => setRun({ plan, status: 'saving', progress });
    setProgress({ completedCount: 0, totalCount: records.length });
    const isSaved = await reportSave(addCases(records, setProgress));
    setRun((previous) => previous && { ...previous, status: isSaved ? 'done' : 'failed' });
    if (isSaved && plan.newRows.some(({ record }) => record.reminders.length > 0)) {
      await requestDelivery();
    }
  }

  return { run, startImport: (plan) => void saveCases(plan) };
}
