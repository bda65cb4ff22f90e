import { useCaseActions } from '@/hooks/useCase';
import { useReportedSave } from '@/hooks/useReportedSave';
import type { CaseUpdate } from '@/stores/caseStore';

/** Returns a function that updates the case, reports a failed write and resolves to its success. */
export function useCaseUpdate(caseId: string): (update: CaseUpdate) => Promise<boolean> {
  const { updateCase } = useCaseActions();
  const reportSave = useReportedSave();
  return (update) => reportSave(updateCase(caseId, update));
}
