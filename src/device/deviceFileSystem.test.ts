import { createDeviceFileSystem } from './deviceFileSystem';

const mockDisk = { files: new Map(), directories: new Set(), calls: [], maxWriteLength: Infinity };

/** Follows the Swift and Kotlin classes: each sees only its own type, and iOS opens only an existing file. */
jest.mock('expo-file-system', () => {
  class File {
    constructor(uri) {
      this.uri = uri;
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockDisk.files.has(this.uri);
    }
    get size() {
      return mockDisk.files.get(this.uri)?.length ?? null;
    }
    create() {
      if (this.exists) throw new Error('File already exists');
      mockDisk.files.set(this.uri, []);
    }
    write(bytes) {
      mockDisk.files.set(this.uri, [...bytes].slice(0, mockDisk.maxWriteLength));
    }
    delete() {
      if (!mockDisk.files.delete(this.uri)) throw new Error('path does not exist');
    }
    async move(destination) {
      mockDisk.files.set(destination.uri, mockDisk.files.get(this.uri));
      this.delete();
    }
    open(mode) {
      if (!this.exists) throw new Error('The file does not exist');
      const content = mockDisk.files.get(this.uri);
      return {
        offset: 0,
        readBytes(length) {
          return new Uint8Array(content.slice(this.offset, (this.offset += length)));
        },
        writeBytes: (bytes) => content.push(...bytes),
        close: () => mockDisk.calls.push(`close ${mode}`),
      };
    }
  }
  class Directory {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return mockDisk.directories.has(this.uri);
    }
    create({ idempotent }) {
      if (this.exists && !idempotent) throw new Error('Directory already exists');
      mockDisk.directories.add(this.uri);
    }
    list() {
      return [...mockDisk.files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
    }
    delete() {
      mockDisk.directories.delete(this.uri);
    }
  }
  const Paths = { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' } };
  return { Directory, File, FileMode: { ReadOnly: 'r', WriteOnly: 'w' }, Paths };
});

const URI = 'file:///cache/a';
const fileSystem = createDeviceFileSystem();

beforeEach(() => {
  Object.assign(mockDisk, { files: new Map(), directories: new Set(), calls: [], maxWriteLength: Infinity });
});

it('has directory URIs without a trailing slash', () => {
  expect(fileSystem).toMatchObject({
    documentDirectoryUri: 'file:///documents',
    cacheDirectoryUri: 'file:///cache',
  });
});

it('returns size 0 for a missing file', () => {
  expect(fileSystem.getFileSize(URI)).toBe(0);
});

it.each([
  ['file', () => fileSystem.writeFile(URI, new Uint8Array(1))],
  ['directory', () => fileSystem.createDirectory(URI)],
])('finds and deletes a %s', (_, createPath) => {
  createPath();
  expect(fileSystem.hasPath(URI)).toBe(true);

  fileSystem.deletePath(URI);

  expect(fileSystem.hasPath(URI)).toBe(false);
});

it('accepts an existing directory', () => {
  fileSystem.createDirectory(URI);

  expect(() => fileSystem.createDirectory(URI)).not.toThrow();
});

it('lists a moved file by its new name', async () => {
  fileSystem.writeFile(URI, new Uint8Array(1));

  await fileSystem.moveFile(URI, 'file:///cache/b');

  expect(fileSystem.listDirectory('file:///cache')).toEqual(['b']);
});

it('throws after a short write', () => {
  mockDisk.maxWriteLength = 2;

  expect(() => fileSystem.writeFile(URI, new Uint8Array(3))).toThrow('Wrote 2 of 3 bytes');
});

it('creates a file before opening it, and appends in order', () => {
  const handle = fileSystem.openForWriting(URI);

  handle.appendBytes(new Uint8Array([1, 2]));
  handle.appendBytes(new Uint8Array([3]));
  handle.close();

  expect([mockDisk.files.get(URI), mockDisk.calls]).toEqual([[1, 2, 3], ['close w']]);
});

it('reads at any offset', () => {
  mockDisk.files.set(URI, [1, 2, 3, 4]);
  const handle = fileSystem.openForReading(URI);

  expect([...handle.readBytes(2, 5), ...handle.readBytes(0, 1)]).toEqual([3, 4, 1]);
});
