import { cachedMediaSizes } from './fakeMediaCache';

// Replaces expo-image-picker.

const ORIGINAL_PHOTO_URI = 'file:///cache/ImagePicker/original.heic';

export function createPickerResult({ width = 3000, height = 4000 } = {}) {
  cachedMediaSizes.set(ORIGINAL_PHOTO_URI, 20_000_000);
  return { canceled: false, assets: [{ uri: ORIGINAL_PHOTO_URI, width, height }] };
}

export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const launchCameraAsync = jest.fn(async () => createPickerResult());
export const launchImageLibraryAsync = jest.fn(async () => createPickerResult());
export const getPendingResultAsync = jest.fn(async () => null);
