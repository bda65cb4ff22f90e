import type { Attachment } from '@arzi/core/attachments/attachmentSchema';
import { useTranslation } from 'react-i18next';

import { usePendingTask } from '@/hooks/usePendingTask';
import { useReportedSave } from '@/hooks/useReportedSave';
import { useAppRuntime } from '@/hooks/useStores';
import { readAttachment, UnreadableAttachmentError } from '@/services/storage/attachmentRepository';
import { showToast } from '@/services/toast';
import { createAttachmentActions } from '@/stores/attachmentActions';

const FILE_TYPES = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
};

type ExportMethod = 'shareFile' | 'viewPdf';

interface AttachmentActions {
  pendingMethod: ExportMethod | undefined;
  exportAttachment: (method: ExportMethod) => void;
  /** Resolves to whether the attachment was deleted. */
  deleteAttachment: () => Promise<boolean>;
}

export function useAttachmentActions(caseId: string, attachment: Attachment): AttachmentActions {
  const { t } = useTranslation('attachments');
  const { resolve, services } = useAppRuntime().registry;
  const reportSave = useReportedSave();
  const { pendingName: pendingMethod, runTask } = usePendingTask<ExportMethod>();
  const { extension, mimeType } = FILE_TYPES[attachment.kind];
  const fileName = `rti-${attachment.id.slice(0, 8)}.${extension}`;
  async function exportFile(method: ExportMethod): Promise<void> {
    const chunks = await readAttachment(services, caseId, attachment);
    await services.fileExchange[method]({ fileName, mimeType, chunks });
  }

  return {
    pendingMethod,
    exportAttachment: (method) =>
      runTask(
        method,
        () => exportFile(method),
        (error) => {
          const fault = error instanceof UnreadableAttachmentError ? 'unreadable' : method;
          showToast('error', t(`fault.${fault}`));
        },
      ),
    deleteAttachment: () =>
      reportSave(resolve(createAttachmentActions).deleteAttachment(caseId, attachment.id)),
  };
}
