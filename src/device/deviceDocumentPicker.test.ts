import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import {
  CACHE_URI,
  createFile,
  failNextTransfer,
  listFileNames,
  PICKED_DOCUMENT_URI,
  resetMockFileSystem,
} from '@/tests/device/support/mockFileSystem';
import { deviceDocumentPicker } from './deviceDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const isIos = Platform.OS === 'ios';
const pickedDocument = new File(PICKED_DOCUMENT_URI);

beforeEach(() => {
  resetMockFileSystem();
  createFile(PICKED_DOCUMENT_URI, 'backup');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_DOCUMENT_URI, size: 6 }] });
});

it('returns a copy in the directory that launch deletes', async () => {
  const copy = new File(await deviceDocumentPicker.pickDocument());

  expect([copy.parentDirectory.uri, copy.textSync()]).toEqual([`${CACHE_URI}/DocumentPicker`, 'backup']);
});

it('accepts every type, and requests no copy on the UI thread', async () => {
  await deviceDocumentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

it('returns null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickDocument()).toBeNull();
});

it('leaves no partial copy on a full disk', async () => {
  failNextTransfer(isIos ? 'move' : 'copy');

  await expect(deviceDocumentPicker.pickDocument()).rejects.toThrow('ENOSPC');

  expect(listFileNames(`${CACHE_URI}/DocumentPicker`)).toEqual([]);
});

if (isIos) {
  it('leaves no imported copy outside the cache', async () => {
    await deviceDocumentPicker.pickDocument();

    expect(pickedDocument.exists).toBe(false);
  });

  it('deletes the imported copy if the cache directory cannot be created', async () => {
    jest.spyOn(Directory.prototype, 'create').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(deviceDocumentPicker.pickDocument()).rejects.toThrow('ENOSPC');

    expect(pickedDocument.exists).toBe(false);
  });
} else {
  it('keeps the user’s document after a failed copy', async () => {
    failNextTransfer('copy');

    await expect(deviceDocumentPicker.pickDocument()).rejects.toThrow('ENOSPC');

    expect(pickedDocument.textSync()).toBe('backup');
  });

  it('copies a document that its provider streams through a pipe', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => destination.create());
    copyAsync.mockImplementation(async ({ from, to }) => new File(to).write(new File(from).textSync()));

    expect(new File(await deviceDocumentPicker.pickDocument()).textSync()).toBe('backup');
  });
}
