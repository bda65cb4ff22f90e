import type { Attachment } from '@arzi/core/attachments/attachmentSchema';
import { BYTES_PER_MEGABYTE } from '@arzi/core/attachments/byteCount';
import type { Bytes, ByteSource } from '@arzi/core/attachments/byteSource';
import type { Cipher } from '@arzi/core/backup/cryptography';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';

import { expoCryptography } from '@/services/platform/expoCryptography';
import type { Services } from '@/services/platform/services';

import { type AttachmentAddress, getChunkPath } from './attachmentFiles';

/** Part of the stored format: an attachment's chunk count follows from its size. */
const CHUNK_LENGTH = BYTES_PER_MEGABYTE;
const KEY_LENGTH = 32;

/** A chunk file is missing or damaged, or the key that encrypted it is gone. */
export class UnreadableAttachmentError extends Error {
  constructor(readonly attachment: Attachment) {
    super(`Attachment ${attachment.id} is unreadable`);
  }
}

async function loadCipher({ secretStore }: Services): Promise<Cipher | undefined> {
  const key = await secretStore.getSecret('attachmentKey');
  return key ? expoCryptography.createCipher(hexToBytes(key)) : undefined;
}

async function createCipher({ secretStore }: Services): Promise<Cipher> {
  const key = expoCryptography.generateRandomBytes(KEY_LENGTH);
  await secretStore.setSecret('attachmentKey', bytesToHex(key));
  return expoCryptography.createCipher(key);
}

export function getChunkCount({ byteCount }: { byteCount: number }): number {
  return Math.ceil(byteCount / CHUNK_LENGTH);
}

/** Calls must not overlap, because the first one creates the key. */
export async function writeAttachment(
  services: Services,
  address: AttachmentAddress,
  source: ByteSource,
): Promise<void> {
  const cipher = (await loadCipher(services)) ?? (await createCipher(services));
  for (let index = 0; index < getChunkCount(source); index++) {
    const path = getChunkPath(address, index);
    const chunk = await source.read(index * CHUNK_LENGTH, CHUNK_LENGTH);
    await services.fileStore.writeFile(path, await cipher.seal(chunk, utf8ToBytes(path)));
  }
}

/** Resolves to undefined if the attachment is unreadable. Rejects if the device's storage fails. */
export async function findChunks(
  services: Services,
  address: AttachmentAddress,
  chunkCount: number,
): Promise<Bytes[] | undefined> {
  const cipher = await loadCipher(services);
  const chunks: Bytes[] = [];
  for (let index = 0; index < chunkCount; index++) {
    const path = getChunkPath(address, index);
    const sealed = await services.fileStore.readFile(path);
    const chunk = sealed && (await cipher?.open(sealed, utf8ToBytes(path)).catch(() => undefined));
    if (!chunk) return undefined;
    chunks.push(chunk);
  }
  return chunks;
}

export async function readAttachment(
  services: Services,
  caseId: string,
  attachment: Attachment,
): Promise<Bytes[]> {
  const address = { caseId, attachmentId: attachment.id };
  const chunks = await findChunks(services, address, getChunkCount(attachment));
  if (!chunks) throw new UnreadableAttachmentError(attachment);
  return chunks;
}

/** A data URI, so that showing a photo leaves no decrypted file. */
export async function readPhotoUri(
  services: Services,
  caseId: string,
  attachment: Attachment,
): Promise<string> {
  const chunks = await readAttachment(services, caseId, attachment);
  return `data:image/jpeg;base64,${fromByteArray(concatBytes(...chunks))}`;
}
