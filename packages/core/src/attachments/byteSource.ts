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

/** Reads at least `bufferLength` bytes of `source` at a time, and serves later reads from them. */
export function createBufferedSource(source: ByteSource, bufferLength: number): ByteSource {
  let buffer = { offset: 0, bytes: new Uint8Array() };
  return {
    byteCount: source.byteCount,
    async read(offset, length) {
      if (length >= bufferLength) return source.read(offset, length);
      if (offset < buffer.offset || offset + length > buffer.offset + buffer.bytes.length) {
        const readLength = Math.min(bufferLength, source.byteCount - offset);
        buffer = { offset, bytes: await source.read(offset, readLength) };
      }
      const start = offset - buffer.offset;
      return buffer.bytes.slice(start, start + length);
    },
  };
}
