import { useCaseActions } from '@/hooks/useCase';
import { useReportedSave } from '@/hooks/useReportedSave';
import { useAppStore } from '@/hooks/useStores';
import { createFormDraftStore, removeFormDrafts } from '@/stores/formDraftStore';

/** Returns a function that deletes a case with its form drafts, and resolves to its success. */
export function useDeleteCase(): (caseId: string) => Promise<boolean> {
  const { deleteCase } = useCaseActions();
  const updateFormDrafts = useAppStore(createFormDraftStore, (state) => state.update);
  const reportSave = useReportedSave();

  async function deleteWithDrafts(caseId: string): Promise<void> {
    // The drafts go first: without their case, no form could remove them.
    await updateFormDrafts((stored) =>
      removeFormDrafts(stored, (draft) => (draft.caseId ?? draft.createdId) === caseId),
    );
    await deleteCase(caseId);
  }

  return (caseId) => reportSave(deleteWithDrafts(caseId));
}
