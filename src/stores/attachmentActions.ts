import { addAttachment, removeAttachment } from '@arzi/core/attachments/attachments';
import type { Attachment } from '@arzi/core/attachments/attachmentSchema';
import type { ByteSource } from '@arzi/core/attachments/byteSource';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { writeAttachment } from '@/services/storage/attachmentRepository';

import { createAttachmentQueue } from './attachmentQueue';
import { createCaseStore } from './caseStore';
import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

type AttachmentFields = Pick<Attachment, 'kind' | 'name' | 'eventId'>;

export interface AttachmentActions {
  attachFile: (caseId: string, fields: AttachmentFields, source: ByteSource) => Promise<void>;
  deleteAttachment: (caseId: string, attachmentId: string) => Promise<void>;
}

export function createAttachmentActions(registry: StoreRegistry): AttachmentActions {
  const { runExclusive } = registry.resolve(createAttachmentQueue);
  const { updateCase } = registry.resolve(createCaseStore).getState();
  return {
    attachFile: (caseId, fields, source) =>
      runExclusive(async () => {
        const id = randomUUID();
        const createdAt = new Date().toISOString();
        const attachment = { ...fields, id, createdAt, byteCount: source.byteCount };
        await writeAttachment(registry.services, { caseId, attachmentId: id }, source);
        await updateCase(caseId, (record) => addAttachment(record, attachment));
      }),
    deleteAttachment: (caseId, attachmentId) =>
      runExclusive(() => updateCase(caseId, (record) => removeAttachment(record, attachmentId))),
  };
}

const photoTargetSchema = z.object({ caseId: z.string(), eventId: z.string() }).partial();

/** Where the photo now being taken belongs. Android may destroy the app while the camera is open. */
export function createPhotoTargetStore({
  services,
}: StoreRegistry): StoreApi<RecordState<z.infer<typeof photoTargetSchema>>> {
  return createRecordStore(services.keyValueStore, {
    key: 'attachmentPhotoTarget',
    schemaVersion: 1,
    schema: photoTargetSchema,
    createDefault: () => ({}),
  });
}
