import { addAttachment, removeAttachment } from '@arzi/core/attachments/attachments';
import type { Attachment } from '@arzi/core/attachments/attachmentSchema';
import type { ByteSource } from '@arzi/core/attachments/byteSource';
import { randomUUID } from 'expo-crypto';

import { writeAttachment } from '@/services/storage/attachmentRepository';

import { createAttachmentQueue } from './attachmentQueue';
import { createCaseStore } from './caseStore';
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
