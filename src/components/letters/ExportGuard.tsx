import type { CurrentLetter } from '@arzi/core/letters/currentLetter';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runAfterOverlayCloses } from '@/components/ui/ActionSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useFaultMessages } from '@/hooks/letters/useFaultMessages';

import { FilingChecklist } from './FilingChecklist';

interface ExportGuardProps {
  current: CurrentLetter;
  onFixFaults: () => void;
  /** `guardExport(action)` is a press handler that runs `action` only when there is no fault. */
  children: (guardExport: (action: () => void) => () => void) => ReactNode;
}

/** Keeps export buttons enabled, and answers a press with any faults or unticked checklist items. */
export function ExportGuard({ current, onFixFaults, children }: ExportGuardProps): ReactElement {
  const { t } = useTranslation(['letters', 'appeals']);
  const getMessages = useFaultMessages();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [pendingExport, setPendingExport] = useState<{ action: () => void }>();
  const { faults, checklist } = current;

  function startExport(action: () => void): void {
    if (faults.length > 0) setIsDialogOpen(true);
    else if (checklist.some(({ isChecked }) => !isChecked)) setPendingExport({ action });
    else action();
  }

  function continueExport(action: () => void): void {
    setPendingExport(undefined);
    runAfterOverlayCloses(action);
  }

  return (
    <>
      {children((action) => () => startExport(action))}
      {isDialogOpen && (
        <ConfirmDialog
          icon="create-outline"
          tone="primary"
          title={t('export.blocked.title')}
          message={Object.values(getMessages(faults)).join('\n')}
          confirmLabel={t('export.blocked.confirm')}
          onConfirm={onFixFaults}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
      {pendingExport && (
        <BottomSheet
          title={t('appeals:checklist.title')}
          onClose={() => setPendingExport(undefined)}
          footer={
            <Button
              grow
              label={t('appeals:checklist.continue')}
              trailingIcon="arrow-forward"
              onPress={() => continueExport(pendingExport.action)}
            />
          }
        >
          <FilingChecklist current={current} />
        </BottomSheet>
      )}
    </>
  );
}
