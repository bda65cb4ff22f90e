import { findUnusedName } from '@arzi/core/attachments/attachments';
import { type Attachment, MAX_ATTACHMENT_BYTES } from '@arzi/core/attachments/attachmentSchema';
import { formatByteCount } from '@arzi/core/attachments/byteCount';
import { validateAttachmentFile } from '@arzi/core/attachments/validateFile';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { useTranslation } from 'react-i18next';

import { usePendingTask } from '@/hooks/usePendingTask';
import { useReportedSave } from '@/hooks/useReportedSave';
import { useAppRuntime } from '@/hooks/useStores';
import {
  CameraDeniedError,
  type PhotoSource,
  pickPhoto,
  recoverPhoto,
} from '@/services/media/photos';
import type { CachedFile } from '@/services/platform/fileExchange';
import type { MediaFile } from '@/services/platform/mediaCache';
import { showToast } from '@/services/toast';
import { createAttachmentActions } from '@/stores/attachmentActions';
import { createPhotoTargetStore } from '@/stores/photoTargetStore';

interface AttachmentPicker {
  isBusy: boolean;
  openPicker: (source: PhotoSource | 'pdf') => void;
  /** Attaches the photo during whose capture Android destroyed the app. */
  attachInterruptedPhoto: (eventId: string | undefined) => void;
}

export function useAttachmentPicker(record: CaseRecord, eventId?: string): AttachmentPicker {
  const { t } = useTranslation(['attachments', 'common']);
  const { resolve, services } = useAppRuntime().registry;
  const reportSave = useReportedSave();
  const { pendingName, runTask } = usePendingTask();

  async function attachFile(
    file: CachedFile,
    fields: Pick<Attachment, 'kind' | 'name' | 'eventId'>,
  ): Promise<void> {
    try {
      const fault = await validateAttachmentFile(file, fields.kind);
      const sizes = {
        size: formatByteCount(file.byteCount),
        limit: formatByteCount(MAX_ATTACHMENT_BYTES),
      };
      if (fault) return showToast('error', t(`fault.${fault}`, sizes));
      const write = resolve(createAttachmentActions).attachFile(record.id, fields, file);
      if (await reportSave(write)) showToast('success', t(`added.${fields.kind}`));
    } finally {
      file.discard();
    }
  }

  async function attachPhoto(
    photo: MediaFile | undefined,
    photoEventId: string | undefined,
  ): Promise<void> {
    if (!photo) return;
    const name = findUnusedName(record, (ordinal) => t('photoName', { ordinal }));
    const file = await services.fileExchange.openCachedFile(photo.uri);
    await attachFile(file, { kind: 'photo', name, eventId: photoEventId });
  }

  async function pickAndAttach(source: PhotoSource | 'pdf'): Promise<void> {
    if (source === 'pdf') {
      const file = await services.fileExchange.pickFile(['application/pdf']);
      return file && attachFile(file, { kind: 'pdf', name: file.name, eventId });
    }
    const { update: updateTarget } = resolve(createPhotoTargetStore).getState();
    if (!(await reportSave(updateTarget(() => ({ caseId: record.id, eventId }))))) return;
    const photo = await pickPhoto(services, source).finally(() =>
      updateTarget(() => ({})).catch(() => undefined),
    );
    await attachPhoto(photo, eventId);
  }

  function reportFailure(error: unknown): void {
    if (!(error instanceof CameraDeniedError)) return showToast('error', t('fault.picker'));
    showToast('error', t('fault.cameraDenied'), {
      label: t('settings'),
      onPress: () => void services.openSystemSettings(),
    });
  }

  return {
    isBusy: pendingName !== undefined,
    openPicker: (source) => runTask(source, () => pickAndAttach(source), reportFailure),
    attachInterruptedPhoto(targetEventId) {
      recoverPhoto(services)
        .then((photo) => attachPhoto(photo, targetEventId))
        .catch(reportFailure);
    },
  };
}
