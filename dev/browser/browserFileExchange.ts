import { getDocumentAsync } from 'expo-document-picker';

import type { CachedFile, FileExchange, OutgoingFile } from '@/services/platform/fileExchange';

import { downloadBlob, readBlob } from './blobs';

async function openCachedFile(uri: string): Promise<CachedFile> {
  const blob = await readBlob(uri);
  return {
    byteCount: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}

async function downloadFile({ fileName, mimeType, chunks }: OutgoingFile): Promise<void> {
  const parts: BlobPart[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  await downloadBlob(new Blob(parts, { type: mimeType }), fileName);
}

/** A download stands in for the share sheet and for the PDF viewer. */
export const browserFileExchange: FileExchange = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
    return asset && { ...(await openCachedFile(asset.uri)), name: asset.name };
  },
  openCachedFile,
  shareFile: downloadFile,
  viewPdf: downloadFile,
};
