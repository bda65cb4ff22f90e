import type { CaseRecord } from '@arzi/core/cases/caseSchema';

import { type CaseState, createCaseStore } from '@/stores/caseStore';

import { useAppRuntime, useAppStore } from './useStores';

export function useCase(caseId: string | undefined): CaseRecord | undefined {
  return useAppStore(createCaseStore, (state) => (caseId ? state.cases.get(caseId) : undefined));
}

export function useCaseLoadStatus(): CaseState['status'] {
  return useAppStore(createCaseStore, (state) => state.status);
}

/** The write actions reject on failure: pass their promise to `useReportedSave` or `useAutosave`. */
export function useCaseActions(): Pick<
  CaseState,
  'reload' | 'addCases' | 'updateCase' | 'deleteCase'
> {
  return useAppRuntime().registry.resolve(createCaseStore).getInitialState();
}
