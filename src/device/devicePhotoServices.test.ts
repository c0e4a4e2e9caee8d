import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createDeviceFileSystem } from './deviceFileSystem';
import { createDevicePhotoServices } from './devicePhotoServices';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const { photoPicker, photoResizer } = createDevicePhotoServices(createDeviceFileSystem());
const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/ImagePicker/a.heic' }] };

beforeEach(() => jest.resetAllMocks());

describe('the camera', () => {
  beforeEach(() => requestCameraPermissionsAsync.mockResolvedValue({ granted: true }));

  it('returns the photo', async () => {
    launchCameraAsync.mockResolvedValue(PICKED_RESULT);

    expect(await photoPicker.pickPhotos('camera', 6)).toEqual({
      status: 'picked',
      photos: [{ uri: 'file:///cache/ImagePicker/a.heic', takenDate: null }],
    });
  });

  it('reports a cancel', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhotos('camera', 6)).toEqual({ status: 'canceled' });
  });

  it('stays closed without permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.pickPhotos('camera', 6)).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports the storage permission of Android 9 as denied', async () => {
    launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    expect(await photoPicker.pickPhotos('camera', 6)).toEqual({ status: 'denied' });
  });

  it('passes any other error on', async () => {
    launchCameraAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(photoPicker.pickPhotos('camera', 6)).rejects.toThrow('ENOSPC');
  });
});

it('opens the library for a limited, ordered selection of uncompressed images', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await photoPicker.pickPhotos('library', 4);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    exif: true,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 4,
  });
});

it('returns a library photo’s date, and none of its other metadata', async () => {
  const exif = { DateTimeOriginal: '2025:05:10 23:30:00', GPSLatitude: 51.5 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.heic', exif }] });

  expect(await photoPicker.pickPhotos('library', 4)).toEqual({
    status: 'picked',
    photos: [{ uri: 'file:///a.heic', takenDate: '2025-05-10' }],
  });
});

it.each([
  [PICKED_RESULT, ['file:///cache/ImagePicker/a.heic']],
  [{ canceled: true, assets: null }, []],
  [{ code: 'ERR', message: 'Failed' }, []],
  [null, []],
])('converts the pending result %j', async (result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingPhotoUris()).toEqual(expectedUris);
});

it('reads the pending result without a reload after a pick that rejected', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(photoPicker.pickPhotos('library', 4)).rejects.toThrow('ENOSPC');

  expect(await photoPicker.getPendingPhotoUris()).toEqual([]);
});

it('returns no result while the app reloads', async () => {
  const reloaded = new Promise((resolve) => (globalThis.expo.reloadAppAsync = resolve));
  const picker = createDevicePhotoServices(createDeviceFileSystem()).photoPicker;
  launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  picker.pickPhotos('library', 4);
  const onResult = jest.fn();

  picker.getPendingPhotoUris().then(onResult);
  await reloaded;
  await new Promise((resolve) => setTimeout(resolve));

  expect(onResult).not.toHaveBeenCalled();
});

describe('the resizer', () => {
  const original = { width: 4032, height: 3024, release: jest.fn() };
  const resized = { saveAsync: jest.fn(), release: jest.fn() };
  const context = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };
  const size = { width: 1600, height: 1200 };

  beforeEach(() => {
    ImageManipulator.manipulate.mockReturnValue(context);
    context.resize.mockReturnValue(context);
    context.renderAsync.mockResolvedValueOnce(original).mockResolvedValueOnce(resized);
  });

  it('saves a JPEG at the given size and quality', async () => {
    await (await photoResizer.decodeImage('file:///a')).saveJpeg(size, 0.8);

    expect(context.resize).toHaveBeenCalledWith(size);
    expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('releases every native object after a failed save', async () => {
    resized.saveAsync.mockRejectedValue(new Error('ENOSPC'));
    const image = await photoResizer.decodeImage('file:///a');

    await expect(image.saveJpeg(size, 0.8)).rejects.toThrow('ENOSPC');
    image.release();

    for (const { release } of [original, resized, context]) expect(release).toHaveBeenCalledTimes(1);
  });

  it('releases the context of a file that is not an image', async () => {
    context.renderAsync.mockReset().mockRejectedValue(new Error('Loading bitmap failed'));

    await expect(photoResizer.decodeImage('file:///a')).rejects.toThrow('Loading bitmap failed');
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});
