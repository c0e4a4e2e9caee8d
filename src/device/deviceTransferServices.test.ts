import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceTransferServices } from './deviceTransferServices';

const mockCopy = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn((uri) => ({ name: uri.split('/').at(-1), copy: mockCopy })),
}));

const { documentPicker, directoryPicker, shareSheet, imageCache } = deviceTransferServices;

function buildChild(name, size) {
  return { uri: `content://tree/${name}`, name, size, delete: jest.fn() };
}

/** Copies `x.pregbackup` into a directory whose children go from `before` to `after`. */
async function copyIntoDirectory({ before, after, error }) {
  let children = before;
  Directory.pickDirectoryAsync.mockResolvedValue({ list: () => children });
  mockCopy.mockImplementation(async () => {
    children = after;
    if (error) throw error;
  });
  return (await directoryPicker.pickDirectory()).copyFile('file:///cache/x.pregbackup');
}

describe('the document picker', () => {
  it('accepts every type, and asks for a cache copy only where the system makes none', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///copy' }] });

    expect(await documentPicker.pickDocument()).toBe('file:///copy');
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'android',
    });
  });

  it('returns null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickDocument()).toBeNull();
  });
});

describe('the directory picker', () => {
  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('returns null on %s', async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });

    expect(await directoryPicker.pickDirectory()).toBeNull();
  });

  it('rejects on any other error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

    await expect(directoryPicker.pickDirectory()).rejects.toThrow('No activity');
  });

  it.each(['x.pregbackup', 'primary:x.pregbackup', 'msf:1042'])(
    'measures a copy listed as %s',
    async (name) => {
      const before = [buildChild('older.pregbackup', 1)];

      expect(await copyIntoDirectory({ before, after: [...before, buildChild(name, 500)] })).toBe(500);
    },
  );

  it('deletes a partial copy, and no file that appeared meanwhile', async () => {
    const after = [buildChild('synced.pdf', 1), buildChild('x.pregbackup', 20)];

    await expect(copyIntoDirectory({ before: [], after, error: new Error('ENOSPC') })).rejects.toThrow(
      'ENOSPC',
    );

    expect(after.map((child) => child.delete.mock.calls.length)).toEqual([0, 1]);
  });

  it('keeps an existing file of the same name', async () => {
    const before = [buildChild('x.pregbackup', 500)];

    await expect(copyIntoDirectory({ before, after: before, error: new Error('EEXIST') })).rejects.toThrow();

    expect(before[0].delete).not.toHaveBeenCalled();
  });
});

it('shares with the MIME type and the uniform type identifier', async () => {
  await shareSheet.shareFile('file:///a.epub', {
    mimeType: 'application/epub+zip',
    uti: 'org.idpf.epub-container',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.epub', {
    mimeType: 'application/epub+zip',
    UTI: 'org.idpf.epub-container',
  });
});

it('clears both image caches', async () => {
  await imageCache.clearCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
