import type { FileFault, RowFault } from '@arzi/core/register/faults';
import { type ImportPlan, planImport, type StoredCase } from '@arzi/core/register/planImport';
import { type ImportOptions, readRow, type RowCase } from '@arzi/core/register/readRow';
import { findMappingFault, type RegisterTable } from '@arzi/core/register/readTable';
import { useEffect, useState } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { getNow } from '@/hooks/useNow';
import { useAppRuntime } from '@/hooks/useStores';
import { type CaseState, createCaseStore } from '@/stores/caseStore';
import { type Progress, runInBatches } from '@/stores/runInBatches';

export interface ImportSettings extends Pick<
  ImportOptions,
  'direction' | 'level' | 'addsReminders' | 'office'
> {
  table: RegisterTable;
}

interface ImportPlanState {
  /** While `progress` is set, this belongs to earlier settings. */
  result?: ImportPlan | FileFault;
  progress?: Progress;
}

function listStoredCases({ cases, unreadableCases }: CaseState): StoredCase[] {
  return [...cases.keys(), ...unreadableCases.keys()].map((id) => ({ id, record: cases.get(id) }));
}

/** Plans the import again whenever `settings` changes. The case store must have loaded. */
export function useImportPlan(settings: ImportSettings): ImportPlanState {
  const caseStore = useAppRuntime().registry.resolve(createCaseStore);
  const language = useLanguage();
  const [state, setState] = useState<ImportPlanState & { settings?: ImportSettings }>({});

  useEffect(() => {
    const controller = new AbortController();
    const { table, ...defaults } = settings;

    function updateState(changes: ImportPlanState): void {
      if (!controller.signal.aborted)
        setState((previous) => ({ ...previous, ...changes, settings }));
    }

    async function buildPlan(): Promise<ImportPlan | FileFault> {
      const mappingFault = findMappingFault(table);
      if (mappingFault) return mappingFault;
      const options = { ...defaults, language, now: getNow(), createdAt: new Date().toISOString() };
      const results: (RowCase | RowFault)[] = [];
      await runInBatches(
        table.rows,
        (rows) => results.push(...rows.map((row) => readRow(row, table, options))),
        (progress) => updateState({ progress }),
        controller.signal,
      );
      return planImport(results, listStoredCases(caseStore.getState()));
    }

    void buildPlan().then((result) => updateState({ result, progress: undefined }));
    return () => controller.abort();
  }, [settings, language, caseStore]);

  if (state.settings === settings) return state;
  return { ...state, progress: { completedCount: 0, totalCount: settings.table.rows.length } };
}
