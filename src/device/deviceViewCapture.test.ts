import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import {
  CACHE_URI,
  createFile,
  failNextTransfer,
  resetMockFileSystem,
} from '@/tests/device/support/mockFileSystem';
import { createDeviceFileSystem } from './deviceFileSystem';
import { createDeviceViewCapture } from './deviceViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const isIos = Platform.OS === 'ios';
const TEMPORARY_URI = 'file:///mock/tmp/snapshot.jpg';
const NATIVE_RESULT = isIos ? '/mock/tmp/snapshot.jpg' : TEMPORARY_URI;
const VIEW = {};

function captureView() {
  return createDeviceViewCapture(createDeviceFileSystem()).captureView(VIEW, { width: 1080, height: 1350 });
}

beforeEach(() => {
  resetMockFileSystem();
  createFile(TEMPORARY_URI, 'pixels');
  captureRef.mockResolvedValue(NATIVE_RESULT);
});

it('requests the same pixel size on both platforms', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await captureView();

  const expectedSize = isIos ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
  expect(captureRef).toHaveBeenLastCalledWith(VIEW, { format: 'jpg', quality: 0.92, ...expectedSize });
});

it('returns a file in the capture directory', async () => {
  const file = new File(await captureView());

  expect([file.parentDirectory.uri, file.textSync()]).toEqual([`${CACHE_URI}/captures`, 'pixels']);
});

it('leaves no copy outside the cache', async () => {
  await captureView();

  expect(new File(TEMPORARY_URI).exists).toBe(false);
});

it('releases the capture if it cannot be moved', async () => {
  failNextTransfer('move');

  await expect(captureView()).rejects.toThrow('ENOSPC');

  expect(releaseCapture).toHaveBeenLastCalledWith(NATIVE_RESULT);
});
