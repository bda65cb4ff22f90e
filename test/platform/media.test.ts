import { File, Paths } from 'expo-file-system';

import { CameraDeniedError, pickPhoto, recoverPhoto } from '@/services/media/photos';
import { clearCacheAtLaunch } from '@/services/media/pickerSession';
import { expoMediaCache } from '@/services/platform/expoMediaCache';

import { ENCODED_PHOTO_URI, imageContext, renderedImage } from '../fakes/fakeImageManipulator';
import * as picker from '../fakes/fakeImagePicker';
import { cachedMediaSizes } from '../fakes/fakeMediaCache';
import { createFakeServices } from '../fakes/fakeServices';

jest.mock('expo-image-picker', () => jest.requireActual('../fakes/fakeImagePicker'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/fakeImageManipulator'));

beforeEach(() => jest.clearAllMocks());

describe('pickPhoto', () => {
  test.each([
    [{ width: 3000, height: 4000 }, [[{ height: 2400 }]]],
    [{ width: 2401, height: 1000 }, [[{ width: 2400 }]]],
    [{ width: 2400, height: 1000 }, []],
  ])('re-encodes %j as JPEG and deletes the original', async (dimensions, expectedResizeCalls) => {
    picker.launchImageLibraryAsync.mockImplementationOnce(async () =>
      picker.createPickerResult(dimensions),
    );
    expect(await pickPhoto(createFakeServices(), 'library')).toEqual({
      uri: ENCODED_PHOTO_URI,
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
    });
    expect(imageContext.resize.mock.calls).toEqual(expectedResizeCalls);
    expect(renderedImage.saveAsync).toHaveBeenCalledWith(
      expect.objectContaining({ format: 'jpeg' }),
    );
    expect(renderedImage.release).toHaveBeenCalled();
    expect([...cachedMediaSizes.keys()]).toEqual([ENCODED_PHOTO_URI]);
    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('deletes an original that cannot be decoded', async () => {
    imageContext.renderAsync.mockRejectedValueOnce(new Error('Decoding failed'));
    await expect(pickPhoto(createFakeServices(), 'camera')).rejects.toThrow('Decoding failed');
    expect(cachedMediaSizes.size).toBe(0);
    expect(imageContext.release).toHaveBeenCalled();
  });

  test('a denied storage permission counts as a denied camera', async () => {
    picker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await expect(pickPhoto(createFakeServices(), 'camera')).rejects.toThrow(CameraDeniedError);
  });

  test('a cancelled picker and a pending error give no photo and store nothing', async () => {
    const services = createFakeServices();
    picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    picker.getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR_FAILED', message: 'Failed' });
    expect(await pickPhoto(services, 'camera')).toBeUndefined();
    expect(await recoverPhoto(services)).toBeUndefined();
    expect(services.keyValueStore.entries.size).toBe(0);
  });

  test('the cache survives only the first launch after an interrupted picker', async () => {
    const services = createFakeServices();
    await new Promise((resolve) => {
      picker.launchCameraAsync.mockImplementationOnce(() => new Promise(() => resolve()));
      void pickPhoto(services, 'camera');
    });
    await clearCacheAtLaunch(services);
    expect(services.fileStore.clearCache).not.toHaveBeenCalled();
    await clearCacheAtLaunch(services);
    expect(services.fileStore.clearCache).toHaveBeenCalledTimes(1);
  });
});

describe('expoMediaCache', () => {
  test('measures and deletes a file, and ignores a missing one', async () => {
    const file = new File(Paths.cache, 'photo.jpg');
    file.create();
    file.write('12345');
    expect(await expoMediaCache.getByteCount(file.uri)).toBe(5);
    expoMediaCache.deleteFile(file.uri);
    expect(file.exists).toBe(false);
    expect(() => expoMediaCache.deleteFile(file.uri)).not.toThrow();
  });

  test('appends a part in the form that XMLHttpRequest takes', async () => {
    const form = { append: jest.fn() };
    const file = { uri: ENCODED_PHOTO_URI, name: 'photo.jpg' };
    await expoMediaCache.appendToForm(form, 'file', { ...file, mimeType: 'image/jpeg' });
    expect(form.append).toHaveBeenCalledWith('file', { ...file, type: 'image/jpeg' });
  });
});
