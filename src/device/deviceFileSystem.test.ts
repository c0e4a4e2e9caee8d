import { Directory, File, Paths } from 'expo-file-system';
import { createFile, readTextFiles, resetMockFileSystem } from '@/tests/device/support/mockFileSystem';
import { createDeviceFileSystem } from './deviceFileSystem';

const URI = 'file:///mock/cache/a';
const OTHER_URI = 'file:///mock/cache/b';
const fileSystem = createDeviceFileSystem();

beforeEach(resetMockFileSystem);

it('has directory URIs without a trailing slash', () => {
  expect(fileSystem).toMatchObject({
    documentDirectoryUri: 'file:///mock/document',
    cacheDirectoryUri: 'file:///mock/cache',
  });
});

it('returns size 0 where the phone reports null for a missing file', () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(null);

  expect(fileSystem.getFileSize(URI)).toBe(0);
});

it('returns the modification time of a file', () => {
  createFile(URI, 'text');

  expect(fileSystem.getModificationTime(URI)).toBe(new File(URI).info().modificationTime);
});

it('returns no modification time where Android reports 0 for a missing file', () => {
  jest.spyOn(File.prototype, 'lastModified', 'get').mockReturnValue(0);

  expect(fileSystem.getModificationTime(URI)).toBeNull();
});

it.each([
  ['file', () => createFile(URI, 'text')],
  ['directory', () => createFile(`${URI}/child`, 'text')],
])('finds and deletes a %s', (_, createPath) => {
  createPath();
  expect(fileSystem.hasPath(URI)).toBe(true);

  fileSystem.deletePath(URI);

  expect(fileSystem.hasPath(URI)).toBe(false);
});

it('finds a file with one URL parse', () => {
  createFile(URI, 'text');
  const joinPaths = jest.spyOn(Paths, 'join');

  fileSystem.hasPath(URI);

  expect(joinPaths).toHaveBeenCalledTimes(1);
});

it('accepts an existing directory', () => {
  fileSystem.createDirectory(URI);

  expect(() => fileSystem.createDirectory(URI)).not.toThrow();
});

describe('listDirectory', () => {
  beforeEach(() => {
    createFile(`${URI}/photo.jpg`, 'text');
    createFile(`${URI}/nested/other.jpg`, 'text');
  });

  it('returns the names of the direct children', () => {
    expect(fileSystem.listDirectory(URI)).toEqual(['photo.jpg', 'nested']);
  });

  it('parses no URL of a child', () => {
    const joinPaths = jest.spyOn(Paths, 'join');

    fileSystem.listDirectory(URI);

    expect(joinPaths.mock.calls).toEqual([[URI]]);
  });

  it('throws for a missing directory', () => {
    expect(() => fileSystem.listDirectory(OTHER_URI)).toThrow('does not exist');
  });
});

describe('moveDirectory', () => {
  beforeEach(() => {
    createFile(`${URI}/photo.jpg`, 'text');
    // The mock always moves into the destination. Both phones do so only if the destination exists.
    jest
      .spyOn(Directory.prototype, 'resolveDestination')
      .mockImplementation(({ exists, uri }) => (exists ? `${uri}/a` : uri));
  });

  it('moves the contents to the new name', async () => {
    await fileSystem.moveDirectory(URI, OTHER_URI);

    expect([fileSystem.hasPath(URI), readTextFiles(OTHER_URI)]).toEqual([false, { 'photo.jpg': 'text' }]);
  });

  it('rejects an existing destination', async () => {
    fileSystem.createDirectory(OTHER_URI);

    await expect(fileSystem.moveDirectory(URI, OTHER_URI)).rejects.toThrow('already exists');
  });
});

it('throws after the short write of a full disk', () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 2));
  });

  expect(() => fileSystem.writeFile(URI, new Uint8Array(3))).toThrow('Wrote 2 of 3 bytes');
});

it('creates a file before opening it, and appends in order', async () => {
  const handle = fileSystem.openForWriting(URI);

  handle.appendBytes(new Uint8Array([1, 2]));
  handle.appendBytes(new Uint8Array([3]));
  handle.close();

  expect([...(await fileSystem.readFile(URI))]).toEqual([1, 2, 3]);
});

it('reads at any offset', () => {
  createFile(URI, new Uint8Array([1, 2, 3, 4]));
  const handle = fileSystem.openForReading(URI);

  expect([...handle.readBytes(2, 5), ...handle.readBytes(0, 1)]).toEqual([3, 4, 1]);
});
