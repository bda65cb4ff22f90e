import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';

import { MAX_AUDIO_SECONDS, MAX_UPLOAD_BYTES } from '@arzi/core/api/ai';

import { ApiError } from '../http/apiError';

const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp'];
const AUDIO_EXTENSIONS = ['m4a', 'mp4', 'webm', 'wav', 'mp3'];

/** An upload, typed by its content. The client's file name and content type are ignored. */
export interface Media {
  bytes: Buffer;
  extension: string;
  mimeType: string;
}

export function createUploadSizeError(): ApiError {
  return new ApiError('payloadTooLarge', `File exceeds ${MAX_UPLOAD_BYTES} bytes`);
}

async function readFileBytes(request: FastifyRequest): Promise<Buffer> {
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
  }
  throw createUploadSizeError();
}

async function readMedia(request: FastifyRequest, extensions: string[]): Promise<Media> {
  const bytes = await readFileBytes(request);
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!fileType || !extensions.includes(fileType.ext)) {
    throw new ApiError('unsupportedMedia', `File type must be one of ${extensions.join(', ')}`);
  }
  return { bytes, extension: fileType.ext, mimeType: fileType.mime };
}

export function readImage(request: FastifyRequest): Promise<Media> {
  return readMedia(request, IMAGE_EXTENSIONS);
}

export async function readAudio(request: FastifyRequest): Promise<Media> {
  const audio = await readMedia(request, AUDIO_EXTENSIONS);
  const metadata = await parseBuffer(audio.bytes, audio.mimeType, {
    duration: true,
    skipCovers: true,
  }).catch(() => undefined);
  if (!metadata?.format.duration || metadata.format.hasVideo) {
    throw new ApiError('unsupportedMedia', 'File must hold only audio and state its duration');
  }
  // A recorder that is stopped at the limit writes a fraction of a second more.
  if (Math.floor(metadata.format.duration) > MAX_AUDIO_SECONDS) {
    throw new ApiError('audioTooLong', `Audio exceeds ${MAX_AUDIO_SECONDS} seconds`);
  }
  return audio;
}
