import { concatBytes, createView } from '@noble/hashes/utils.js';

import { type Bytes, type ByteSource, createBufferedSource } from '../attachments/byteSource';
import { BackupError } from './backupError';
import type { BackupKey, ProgressListener } from './backupKey';
import { encodeHeader, HEADER_LENGTH } from './header';

export const FRAME_TYPES = { end: 0, entry: 1, chunk: 2 };

/** The length and its complement: a damaged length must not look like a truncated file. */
const PREFIX_LENGTH = 8;
const MAX_FRAME_LENGTH = 16 * 1024 * 1024;
/** A case's frame takes about 1 KB, and every read opens the file. */
const READ_BUFFER_LENGTH = 128 * 1024;

export interface Frame {
  type: number;
  payload: Bytes;
}

function encodeInt32(value: number): Bytes {
  const bytes = new Uint8Array(4);
  createView(bytes).setInt32(0, value);
  return bytes;
}

/** Yields the whole file. Each frame is authenticated together with the header and its own index. */
export async function* writeFrames(
  { header, cipher }: BackupKey,
  frames: Iterable<Frame> | AsyncIterable<Frame>,
): AsyncGenerator<Bytes> {
  const headerBytes = encodeHeader(header);
  let frameIndex = 0;

  async function sealFrame({ type, payload }: Frame): Promise<Bytes> {
    const additionalData = concatBytes(headerBytes, encodeInt32(frameIndex++));
    const sealed = await cipher.seal(concatBytes(Uint8Array.of(type), payload), additionalData);
    if (sealed.length > MAX_FRAME_LENGTH) {
      throw new RangeError(`Frame length ${sealed.length} is above ${MAX_FRAME_LENGTH}`);
    }
    return concatBytes(encodeInt32(sealed.length), encodeInt32(~sealed.length), sealed);
  }

  yield headerBytes;
  for await (const frame of frames) yield await sealFrame(frame);
  yield await sealFrame({ type: FRAME_TYPES.end, payload: new Uint8Array() });
}

/** Yields authenticated frames, and finishes only after the end frame at the end of the file. */
export async function* readFrames(
  source: ByteSource,
  { header, cipher }: BackupKey,
  onProgress?: ProgressListener,
): AsyncGenerator<Frame> {
  const headerBytes = encodeHeader(header);
  const bufferedSource = createBufferedSource(source, READ_BUFFER_LENGTH);
  let offset = HEADER_LENGTH;

  function readNext(length: number): Promise<Bytes> {
    offset += length;
    if (offset <= source.byteCount) return bufferedSource.read(offset - length, length);
    throw new BackupError('truncated', `Expected ${offset} bytes, found ${source.byteCount}`);
  }

  for (let frameIndex = 0; ; frameIndex++) {
    const prefix = createView(await readNext(PREFIX_LENGTH));
    const length = prefix.getUint32(0);
    if (length > MAX_FRAME_LENGTH || prefix.getInt32(4) !== ~length) {
      throw new BackupError('damaged', `Frame ${frameIndex} has an invalid length prefix`);
    }
    const plaintext = await cipher
      .open(await readNext(length), concatBytes(headerBytes, encodeInt32(frameIndex)))
      .catch(() => undefined);
    const type = plaintext?.[0];
    if (!plaintext || type === undefined) {
      throw new BackupError('damaged', `Frame ${frameIndex} failed authentication`);
    }
    onProgress?.(offset / source.byteCount);
    if (type === FRAME_TYPES.end) break;
    yield { type, payload: plaintext.slice(1) };
  }
  if (offset < source.byteCount) {
    throw new BackupError('damaged', `${source.byteCount - offset} bytes follow the end frame`);
  }
}
