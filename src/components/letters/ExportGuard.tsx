import type { LetterFault } from '@arzi/core/letters/letterDefinitions';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useFaultMessages } from '@/hooks/letters/useFaultMessages';

interface ExportGuardProps {
  faults: LetterFault[];
  onFixFaults: () => void;
  /** `guardExport(action)` is a press handler that runs `action` only when there is no fault. */
  children: (guardExport: (action: () => void) => () => void) => ReactNode;
}

/** Keeps export buttons enabled, and answers a press with what the letter still needs. */
export function ExportGuard({ faults, onFixFaults, children }: ExportGuardProps): ReactElement {
  const { t } = useTranslation('letters');
  const getMessages = useFaultMessages();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {children((action) => (faults.length > 0 ? () => setIsDialogOpen(true) : action))}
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
    </>
  );
}
