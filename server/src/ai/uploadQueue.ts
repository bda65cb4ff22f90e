import { Semaphore, withTimeout } from 'async-mutex';
import type { FastifyRequest } from 'fastify';

import { MAX_UPLOAD_BYTES } from '@arzi/core/api/ai';

import { ApiError } from '../http/apiError';
import { createUploadSizeError } from './readUpload';

/** The largest file with its multipart framing. */
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + 64 * 1024;
const MAX_BUFFERED_BYTES = 4 * MAX_BODY_BYTES;
const QUEUE_TIMEOUT_MS = 60_000;

export type EnqueueUpload = <Result>(
  request: FastifyRequest,
  processUpload: () => Promise<Result>,
) => Promise<Result>;

/**
 * Bounds the upload bytes that one process holds in memory. A waiting request's body is not read,
 * so TCP flow control keeps it at the client.
 */
export function createUploadQueue(): EnqueueUpload {
  const semaphore = withTimeout(
    new Semaphore(MAX_BUFFERED_BYTES),
    QUEUE_TIMEOUT_MS,
    new ApiError('unavailable', `Upload was queued for over ${QUEUE_TIMEOUT_MS} ms`),
  );
  return async (request, processUpload) => {
    const bodyBytes = Number(request.headers['content-length']) || MAX_BODY_BYTES;
    if (bodyBytes > MAX_BODY_BYTES) throw createUploadSizeError();
    return semaphore.runExclusive(() => {
      // Parsing a stream that closed while it was queued would never settle.
      if (request.raw.destroyed) throw new ApiError('invalidRequest', 'Client disconnected');
      return processUpload();
    }, bodyBytes);
  };
}
