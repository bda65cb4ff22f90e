export type Bytes = Uint8Array<ArrayBuffer>;

/** A file that is read in parts, so that it is never in memory as a whole. */
export interface ByteSource {
  byteCount: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  read: (offset: number, length: number) => Promise<Bytes>;
}

export function createByteSource(bytes: Bytes): ByteSource {
  return {
    byteCount: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
  };
}
