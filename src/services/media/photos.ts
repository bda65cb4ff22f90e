import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { MediaCache, MediaFile } from '@/services/platform/mediaCache';
import type { Services } from '@/services/platform/services';
import { runSystemActivity } from '@/services/platform/systemActivity';

import { runPickerSession } from './pickerSession';

/** About 200 dots per inch for an A4 page. */
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export class CameraDeniedError extends Error {}

/** The picker keeps GPS tags on Android and can return HEIC on iOS. A new JPEG holds only pixels. */
async function encodeJpeg({ uri, width, height }: ImagePickerAsset): Promise<MediaFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const jpeg = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { uri: jpeg.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
  } finally {
    context.release();
  }
}

async function convertPickerResult(
  mediaCache: MediaCache,
  { assets }: ImagePickerResult,
): Promise<MediaFile | undefined> {
  const asset = assets?.[0];
  return asset && encodeJpeg(asset).finally(() => mediaCache.deleteFile(asset.uri));
}

/**
 * Resolves to a JPEG without metadata, or to undefined if the user cancels. Rejects with
 * `CameraDeniedError` without the camera permission; the system's photo picker needs none.
 */
export async function pickPhoto(
  { keyValueStore, mediaCache }: Services,
  source: PhotoSource,
): Promise<MediaFile | undefined> {
  if (source === 'camera' && !(await runSystemActivity(requestCameraPermissionsAsync)).granted) {
    throw new CameraDeniedError('The camera permission is denied');
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const result = await runPickerSession(keyValueStore, () =>
    launchPicker({ mediaTypes: ['images'] }),
  ).catch((error: Error & { code?: string }) => {
    // Before Android 10, `launchCameraAsync` also requests the storage permission.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS'
      ? new CameraDeniedError(error.message)
      : error;
  });
  return convertPickerResult(mediaCache, result);
}

/** Resolves to the photo of a `pickPhoto` call during which Android destroyed the app, if any. */
export async function recoverPhoto({ mediaCache }: Services): Promise<MediaFile | undefined> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? convertPickerResult(mediaCache, result) : undefined;
}
