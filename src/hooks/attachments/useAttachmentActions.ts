import type { Attachment } from '@arzi/core/attachments/attachmentSchema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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
  const [pendingMethod, setPendingMethod] = useState<ExportMethod>();
  const { extension, mimeType } = FILE_TYPES[attachment.kind];
  const fileName = `rti-${attachment.id.slice(0, 8)}.${extension}`;
  return {
    pendingMethod,
    exportAttachment(method) {
      setPendingMethod(method);
      void readAttachment(services, caseId, attachment)
        .then((chunks) => services.fileExchange[method]({ fileName, mimeType, chunks }))
        .catch((error) =>
          showToast(
            'error',
            t(`fault.${error instanceof UnreadableAttachmentError ? 'unreadable' : method}`),
          ),
        )
        .finally(() => setPendingMethod(undefined));
    },
    deleteAttachment: () =>
      reportSave(resolve(createAttachmentActions).deleteAttachment(caseId, attachment.id)),
  };
}
