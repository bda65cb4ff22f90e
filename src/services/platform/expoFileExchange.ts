import { getDocumentAsync } from 'expo-document-picker';
import { File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { openPrintDialog } from './expoDocumentExporter';
import { OUTGOING_DIRECTORY_NAME } from './expoFileStore';
import type { CachedFile, FileExchange, OutgoingFile } from './fileExchange';
import { runSystemActivity } from './systemActivity';

const MAX_BLOCKING_MS = 50;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

let lastYieldTime = 0;

/** File handles are synchronous, so a loop over a large file would block touches and rendering. */
async function yieldPeriodically(): Promise<void> {
  if (performance.now() - lastYieldTime < MAX_BLOCKING_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastYieldTime = performance.now();
}

async function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Promise<Result> {
  await yieldPeriodically();
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

function discardFile(file: File): void {
  try {
    file.delete();
  } catch {
    // The file is already gone, or `clearCache` deletes it at the next launch.
  }
}

function createCachedFile(uri: string): CachedFile {
  const file = new File(uri);
  return {
    byteCount: file.size,
    read: (offset, length) =>
      runWithHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    discard: () => discardFile(file),
  };
}

/** The receiving app may read the file much later, so only `clearCache` deletes a complete one. */
async function writeOutgoingFile({ fileName, chunks }: OutgoingFile): Promise<File> {
  const file = new File(Paths.cache, OUTGOING_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  try {
    for await (const chunk of chunks) {
      await runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(chunk));
    }
  } catch (error) {
    discardFile(file);
    throw error;
  }
  return file;
}

export const expoFileExchange: FileExchange = {
  async pickFile(mimeTypes) {
    const { assets } = await runSystemActivity(() =>
      getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true }),
    );
    const asset = assets?.[0];
    return asset && { ...createCachedFile(asset.uri), name: asset.name };
  },
  openCachedFile: (uri) => Promise.resolve(uri).then(createCachedFile),
  async shareFile(outgoingFile) {
    const { uri } = await writeOutgoingFile(outgoingFile);
    await shareAsync(uri, { mimeType: outgoingFile.mimeType });
  },
  async viewPdf(outgoingFile) {
    const file = await writeOutgoingFile(outgoingFile);
    // The print preview of iOS shows every page and can zoom.
    if (Platform.OS === 'ios') return openPrintDialog(file.uri);
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: outgoingFile.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
