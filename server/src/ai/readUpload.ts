import { clearInterval, setInterval } from 'node:timers';

import type { FastifyRequest } from 'fastify';

import { MAX_UPLOAD_BYTES } from '@arzi/core/api/ai';

import { ApiError } from '../http/apiError';

const MIN_BYTES_PER_INTERVAL = 8 * 1024;

export function createUploadSizeError(): ApiError {
  return new ApiError('payloadTooLarge', `File exceeds ${MAX_UPLOAD_BYTES} bytes`);
}

/** Disconnects a stalled client, which would otherwise keep its share of the upload queue. */
function startStallTimer({ raw }: FastifyRequest, intervalMs: number): NodeJS.Timeout {
  const { socket } = raw;
  let previousByteCount = socket.bytesRead;
  return setInterval(() => {
    const isStalled = socket.bytesRead - previousByteCount < MIN_BYTES_PER_INTERVAL;
    if (isStalled && !raw.complete) socket.destroy();
    previousByteCount = socket.bytesRead;
  }, intervalMs);
}

export async function readUpload(request: FastifyRequest, stallTimeoutMs: number): Promise<Buffer> {
  const stallTimer = startStallTimer(request, stallTimeoutMs);
  try {
    const file = await request.file();
    if (!file) throw new Error('Body has no file part');
    const bytes = await file.toBuffer();
    // `toBuffer` misses the limit when it falls exactly on the end of a chunk.
    if (!file.file.truncated) return bytes;
  } catch (error) {
    if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) {
      throw new ApiError('invalidRequest', 'Body must be multipart/form-data with one file');
    }
  } finally {
    clearInterval(stallTimer);
  }
  throw createUploadSizeError();
}
