import { randomBytes } from 'node:crypto';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  CACHE_URI,
  createFile,
  failNextTransfer,
  listFileNames,
  mockDirectoryPick,
  PICKED_DIRECTORY_URI,
  readTextFiles,
  resetMockFileSystem,
} from '@/tests/device/support/mockFileSystem';
import { deviceDirectoryPicker } from './deviceDirectoryPicker';

const SOURCE_URI = `${CACHE_URI}/new.pregbackup`;
const COPY_URI = `${PICKED_DIRECTORY_URI}/new.pregbackup`;

async function copyIntoPickedDirectory() {
  return (await deviceDirectoryPicker.pickDirectory()).copyFile(SOURCE_URI);
}

beforeEach(() => {
  resetMockFileSystem();
  mockDirectoryPick();
  createFile(SOURCE_URI, 'backup');
});

it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('returns null on %s', async (code) => {
  Directory.pickDirectoryAsync.mockRejectedValue({ code });

  expect(await deviceDirectoryPicker.pickDirectory()).toBeNull();
});

it('rejects on any other error', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

  await expect(deviceDirectoryPicker.pickDirectory()).rejects.toThrow('No activity');
});

it('returns the size of the copy', async () => {
  expect(await copyIntoPickedDirectory()).toBe(6);
});

it('copies every byte of a file of several chunks', async () => {
  const bytes = randomBytes(9_000_000);
  new File(SOURCE_URI).write(bytes);

  await copyIntoPickedDirectory();

  expect(bytes.equals(new File(COPY_URI).bytesSync())).toBe(true);
});

it('does not list the directory', async () => {
  const spies = ['listAsRecords', 'list', 'info'].map((method) => jest.spyOn(Directory.prototype, method));

  await copyIntoPickedDirectory();

  for (const spy of spies) expect(spy).not.toHaveBeenCalled();
});

it('keeps an existing file of the same name', async () => {
  createFile(COPY_URI, 'older backup');

  await expect(copyIntoPickedDirectory()).rejects.toThrow('already exists');

  expect(readTextFiles(PICKED_DIRECTORY_URI)).toEqual({ 'new.pregbackup': 'older backup' });
});

it('deletes the partial copy on a full disk, and no other file', async () => {
  createFile(`${PICKED_DIRECTORY_URI}/older.pregbackup`, 'older backup');
  if (Platform.OS === 'ios') failNextTransfer('copy');
  else {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
  }

  await expect(copyIntoPickedDirectory()).rejects.toThrow('ENOSPC');

  expect(listFileNames(PICKED_DIRECTORY_URI)).toEqual(['older.pregbackup']);
});

it('deletes a copy that is short without an error', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockImplementation(function () {
    return this.uri === COPY_URI ? 4 : 6;
  });

  await expect(copyIntoPickedDirectory()).rejects.toThrow('Copied 4 of 6 bytes');

  expect(listFileNames(PICKED_DIRECTORY_URI)).toEqual([]);
});

if (Platform.OS === 'android') {
  it('writes to the URI that the provider chose', async () => {
    const opaqueUri = `${PICKED_DIRECTORY_URI}/document/msf%3A1042`;
    createFile(opaqueUri, '');
    jest.spyOn(Directory.prototype, 'createFile').mockReturnValue(new File(opaqueUri));

    await copyIntoPickedDirectory();

    expect(new File(opaqueUri).textSync()).toBe('backup');
  });
}
