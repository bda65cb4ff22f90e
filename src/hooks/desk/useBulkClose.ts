import { getStatus } from '@arzi/core/cases/caseFacts';
import { closeCase, removeEvent } from '@arzi/core/cases/updateCase';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNow } from '@/hooks/useNow';
import { useSaveErrorMessage } from '@/hooks/useReportedSave';
import { useAppStore } from '@/hooks/useStores';
import { useUndoOffer } from '@/hooks/useUndoOffer';
import { createCaseStore } from '@/stores/caseStore';

import type { CaseSelection } from './useCaseSelection';

interface BulkClose {
  isClosing: boolean;
  failure?: { title: string; message: string };
  /** Ends the selection, or reduces it to the cases whose write failed. */
  closeCases: (caseIds: string[]) => Promise<void>;
}

export function useBulkClose({ startSelection, endSelection }: CaseSelection): BulkClose {
  const { t } = useTranslation('desk');
  const updateCases = useAppStore(createCaseStore, (state) => state.updateCases);
  const getErrorMessage = useSaveErrorMessage();
  const offerUndo = useUndoOffer();
  const [state, setState] = useState<Omit<BulkClose, 'closeCases'>>({ isClosing: false });

  function offerReopening(caseIds: string[], eventId: string): void {
    let closedIds = caseIds;
    async function reopenCases(): Promise<void> {
      const errors = await updateCases(closedIds, (record) => removeEvent(record, eventId));
      closedIds = [...errors.keys()];
      if (errors.size > 0)
        throw new Error(`Removing event ${eventId} failed in ${errors.size} cases`);
    }
    offerUndo(t('close.success', { count: caseIds.length }), reopenCases, () =>
      t('close.undoFailure', { count: closedIds.length }),
    );
  }

  async function closeCases(caseIds: string[]): Promise<void> {
    setState({ isClosing: true });
    const eventId = randomUUID();
    const { date } = getNow();
    const errors = await updateCases(caseIds, (record) =>
      getStatus(record) === 'closed' ? record : closeCase(record, eventId, date),
    );
    if (errors.size > 0) {
      const title = t('close.failure', { count: errors.size, totalCount: caseIds.length });
      const [firstError] = errors.values();
      setState({ isClosing: false, failure: { title, message: getErrorMessage(firstError) } });
      startSelection([...errors.keys()]);
      return;
    }
    endSelection();
    offerReopening(caseIds, eventId);
  }

  return { ...state, closeCases };
}
