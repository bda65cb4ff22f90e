import { cachedMediaSizes } from './fakeMediaCache';

// Replaces expo-image-manipulator.

export const ENCODED_PHOTO_URI = 'file:///cache/ImageManipulator/encoded.jpg';

export async function saveEncodedPhoto(byteCount) {
  cachedMediaSizes.set(ENCODED_PHOTO_URI, byteCount);
  return { uri: ENCODED_PHOTO_URI };
}

export const renderedImage = {
  saveAsync: jest.fn(() => saveEncodedPhoto(500_000)),
  release: jest.fn(),
};
export const imageContext = {
  resize: jest.fn(),
  renderAsync: jest.fn(async () => renderedImage),
  release: jest.fn(),
};
export const ImageManipulator = { manipulate: jest.fn(() => imageContext) };
export const SaveFormat = { JPEG: 'jpeg' };
