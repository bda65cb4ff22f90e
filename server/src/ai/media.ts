import { fileTypeFromBuffer } from 'file-type';

import { MAX_AUDIO_SECONDS } from '@arzi/core/api/ai';

import { ApiError } from '../http/apiError';
import { measureAudioDuration } from './audioDuration';

const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp'];
const AUDIO_EXTENSIONS = ['m4a', 'mp4', '3gp', 'webm', 'wav', 'mp3'];
const MAJOR_BRAND_OFFSET = 8;

/** A recorder that is stopped at the limit writes a fraction of a second more. */
const MIN_REFUSED_SECONDS = MAX_AUDIO_SECONDS + 1;

/** An upload, typed by its content. The client's file name and content type are ignored. */
export interface Media {
  bytes: Buffer;
  extension: string;
  mimeType: string;
}

async function parseMedia(bytes: Buffer, extensions: string[]): Promise<Media> {
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!fileType || !extensions.includes(fileType.ext)) {
    throw new ApiError('unsupportedMedia', `File type must be one of ${extensions.join(', ')}`);
  }
  return { bytes, extension: fileType.ext, mimeType: fileType.mime };
}

export function parseImage(bytes: Buffer): Promise<Media> {
  return parseMedia(bytes, IMAGE_EXTENSIONS);
}

export async function parseAudio(bytes: Buffer): Promise<Media> {
  const audio = await parseMedia(bytes, AUDIO_EXTENSIONS);
  if (audio.extension === '3gp') {
    // Some Android phones brand an M4A file as 3GP, the same container, which providers refuse.
    bytes.write('M4A ', MAJOR_BRAND_OFFSET);
    return parseAudio(bytes);
  }
  const seconds = await measureAudioDuration(bytes, MIN_REFUSED_SECONDS).catch(() => undefined);
  if (!seconds)
    throw new ApiError('unsupportedMedia', 'File must hold one audio track and no other');
  if (seconds >= MIN_REFUSED_SECONDS) {
    throw new ApiError('audioTooLong', `Audio exceeds ${MAX_AUDIO_SECONDS} seconds`);
  }
  return audio;
}
