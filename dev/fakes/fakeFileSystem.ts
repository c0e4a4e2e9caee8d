import { concatenateBytes } from '@/src/shared/archive/bytes';
import type { Clock } from '@/src/shared/services/Clock';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { createDiskFullError, type FakeDisk } from './FakeDisk';

const DOCUMENT_DIRECTORY_URI = 'file:///documents';
const CACHE_DIRECTORY_URI = 'file:///cache';

export interface FakeFileSystem extends FileSystem {
  /** Every file's content by URI. */
  readonly files: Map<string, Uint8Array>;
  /** Milliseconds since the epoch, by URI. */
  readonly modificationTimes: Map<string, number>;
}

interface FakeFileSystemOptions {
  /** Supplies modification times. */
  clock?: Pick<Clock, 'getNow'>;
  initialFiles?: Iterable<[string, Uint8Array]>;
  /** Receives each changed file; `bytes` is null for a deleted one. */
  onFileChange?: (uri: string, bytes: Uint8Array | null) => void;
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** An in-memory file system that fails wherever expo-file-system does. */
export function createFakeFileSystem(disk: FakeDisk, options: FakeFileSystemOptions = {}): FakeFileSystem {
  const files = new Map(options.initialFiles);
  const modificationTimes = new Map<string, number>();
  const directories = new Set([DOCUMENT_DIRECTORY_URI, CACHE_DIRECTORY_URI]);
  for (const uri of files.keys()) addDirectory(getParentUri(uri));

  function addDirectory(uri: string): void {
    if (directories.has(uri)) return;
    if (!uri.startsWith('file:///')) throw new Error(`EACCES: ${uri} is outside the app's directories`);
    addDirectory(getParentUri(uri));
    directories.add(uri);
  }

  function beginOperation(method: string, uri: string, isWrite = false): void {
    disk.beforeOperation({ description: `${method} ${uri}`, isWrite });
  }

  function getFile(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`ENOENT: no such file ${uri}`);
    return bytes;
  }

  function setFile(uri: string, bytes: Uint8Array): void {
    assertDirectory(getParentUri(uri));
    files.set(uri, bytes);
    if (options.clock) modificationTimes.set(uri, options.clock.getNow().getTime());
    options.onFileChange?.(uri, bytes);
  }

  function deleteFile(uri: string): void {
    if (files.delete(uri)) options.onFileChange?.(uri, null);
  }

  function hasPath(uri: string): boolean {
    return files.has(uri) || directories.has(uri);
  }

  function assertDirectory(uri: string): void {
    if (!directories.has(uri)) throw new Error(`ENOENT: no such directory ${uri}`);
  }

  function assertMissing(uri: string): void {
    if (hasPath(uri)) throw new Error(`EEXIST: ${uri} already exists`);
  }

  function assertSpace(byteCount: number): void {
    if (byteCount > disk.availableByteCount) throw createDiskFullError();
  }

  return {
    files,
    modificationTimes,
    getModificationTime: (uri) => modificationTimes.get(uri) ?? null,
    documentDirectoryUri: DOCUMENT_DIRECTORY_URI,
    cacheDirectoryUri: CACHE_DIRECTORY_URI,
    hasPath,
    getAvailableByteCount: () => disk.availableByteCount,
    getFileSize: (uri) => files.get(uri)?.length ?? 0,
    getImageSourceUri: (uri) => uri,
    createDirectory(uri) {
      beginOperation('createDirectory', uri, !directories.has(uri));
      if (!directories.has(uri)) assertSpace(1);
      addDirectory(uri);
    },
    listDirectory(uri) {
      beginOperation('listDirectory', uri);
      assertDirectory(uri);
      return [...directories, ...files.keys()]
        .filter((childUri) => getParentUri(childUri) === uri)
        .map((childUri) => childUri.slice(uri.length + 1));
    },
    deletePath(uri) {
      beginOperation('deletePath', uri);
      if (!hasPath(uri)) throw new Error(`ENOENT: no such file or directory ${uri}`);
      deleteFile(uri);
      if (!directories.delete(uri)) return;
      for (const childUri of [...directories, ...files.keys()]) {
        if (!childUri.startsWith(`${uri}/`)) continue;
        directories.delete(childUri);
        deleteFile(childUri);
      }
    },
    async readFile(uri) {
      beginOperation('readFile', uri);
      return getFile(uri).slice();
    },
    writeFile(uri, bytes) {
      beginOperation('writeFile', uri, true);
      assertSpace(bytes.length);
      setFile(uri, new Uint8Array(bytes));
    },
    async moveFile(sourceUri, destinationUri) {
      beginOperation('moveFile', destinationUri, true);
      assertMissing(destinationUri);
      setFile(destinationUri, getFile(sourceUri));
      deleteFile(sourceUri);
    },
    async moveDirectory(sourceUri, destinationUri) {
      beginOperation('moveDirectory', destinationUri);
      assertDirectory(sourceUri);
      assertMissing(destinationUri);
      for (const uri of [...directories, ...files.keys()].filter((uri) =>
        `${uri}/`.startsWith(`${sourceUri}/`),
      )) {
        const movedUri = destinationUri + uri.slice(sourceUri.length);
        if (directories.delete(uri)) addDirectory(movedUri);
        else setFile(movedUri, getFile(uri));
        deleteFile(uri);
      }
    },
    openForReading(uri) {
      beginOperation('openForReading', uri);
      const bytes = getFile(uri);
      return {
        readBytes(offset, length) {
          beginOperation('readBytes', uri);
          if (offset < 0 || length < 0) throw new Error(`EINVAL: offset ${offset}, length ${length}`);
          return new Uint8Array(bytes.subarray(offset, offset + length));
        },
        close: () => undefined,
      };
    },
    openForWriting(uri) {
      beginOperation('openForWriting', uri, true);
      assertMissing(uri);
      setFile(uri, new Uint8Array());
      const chunks: Uint8Array[] = [];
      return {
        appendBytes(bytes) {
          beginOperation('appendBytes', uri, true);
          assertSpace(bytes.length);
          chunks.push(new Uint8Array(bytes));
        },
        close() {
          if (files.has(uri)) setFile(uri, concatenateBytes(chunks));
        },
      };
    },
  };
}
