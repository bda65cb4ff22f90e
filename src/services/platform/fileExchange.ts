import type { Bytes, ByteSource } from '@arzi/core/attachments/byteSource';

/** A temporary copy in the cache. Whoever receives it must discard it. */
export interface CachedFile extends ByteSource {
  /** Never throws. */
  discard: () => void;
}

export interface PickedFile extends CachedFile {
  name: string;
}

export interface OutgoingFile {
  /** Includes the extension, and contains no user text. */
  fileName: string;
  mimeType: string;
  chunks: Iterable<Bytes> | AsyncIterable<Bytes>;
}

/** Passes files between this app and others. */
export interface FileExchange {
  /** Resolves to undefined if the user cancels. `mimeTypes` is a hint: validate the content. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | undefined>;
  openCachedFile(uri: string): Promise<CachedFile>;
  /** Writes the whole file, then opens the share sheet, which reports no outcome. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Opens the phone's own viewer. Rejects if there is none. */
  viewPdf(file: OutgoingFile): Promise<void>;
}
