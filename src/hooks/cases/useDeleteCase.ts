import { useCaseActions } from '@/hooks/useCase';
import { useReportedSave } from '@/hooks/useReportedSave';
import { useAppStore } from '@/hooks/useStores';
import { createFormDraftStore, removeFormDrafts } from '@/stores/formDraftStore';

/** Returns a function that deletes a case with its form drafts, and resolves to its success. */
export function useDeleteCase(): (caseId: string) => Promise<boolean> {
  const { deleteCase } = useCaseActions();
  const updateFormDrafts = useAppStore(createFormDraftStore, (state) => state.update);
  const reportSave = useReportedSave();
  return async (caseId) => {
    if (!(await reportSave(deleteCase(caseId)))) return false;
    void reportSave(
      updateFormDrafts((stored) => removeFormDrafts(stored, (draft) => draft.caseId === caseId)),
    );
    return true;
  };
}
