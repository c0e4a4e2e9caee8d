import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSystem } from '@/src/shared/services/FileSystem';

/**
 * Each constructor parses a URL in JavaScript, so the common type comes first. `Paths.info` is not used, because on
 * Android it throws for a URI with an unescaped space.
 */
function resolvePath(uri: string): Directory | File {
  const file = new File(uri);
  return file.exists ? file : new Directory(uri);
}

function getModificationTime(uri: string): number | null {
  const file = new File(uri);
  // Android returns 0 for a missing file.
  return file.exists ? file.lastModified : null;
}

/** `list` would parse two URLs in JavaScript for each child. */
function listDirectory(uri: string): string[] {
  const { files } = new Directory(uri).info();
  if (!files) throw new Error(`Directory ${uri} does not exist`);
  return files;
}

/** `rename` is not used, because below API 26 Android renames a directory without its contents. */
async function moveDirectory(sourceUri: string, destinationUri: string): Promise<void> {
  const destination = new Directory(destinationUri);
  // `move` would put the source inside an existing directory.
  if (destination.exists) throw new Error(`Directory ${destinationUri} already exists`);
  await new Directory(sourceUri).move(destination);
}

function writeFile(uri: string, bytes: Uint8Array): void {
  const file = new File(uri);
  file.write(bytes);
  // Android ignores the count that its single write call returns, which is short on a full disk.
  if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
}

export function createDeviceFileSystem(): FileSystem {
  return {
    documentDirectoryUri: Paths.document.uri.replace(/\/$/, ''),
    cacheDirectoryUri: Paths.cache.uri.replace(/\/$/, ''),
    getAvailableByteCount: () => Paths.availableDiskSpace,
    hasPath: (uri) => resolvePath(uri).exists,
    // Both platforms return null for a missing file, despite the type.
    getFileSize: (uri) => new File(uri).size ?? 0,
    getModificationTime,
    createDirectory: (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
    listDirectory,
    deletePath: (uri) => resolvePath(uri).delete(),
    readFile: (uri) => new File(uri).bytes(),
    writeFile,
    moveFile: (sourceUri, destinationUri) => new File(sourceUri).move(new File(destinationUri)),
    moveDirectory,
    openForReading(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        readBytes(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: () => handle.close(),
      };
    },
    openForWriting(uri) {
      const file = new File(uri);
      // iOS opens only an existing file.
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return { appendBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    getImageSourceUri: (uri) => uri,
  };
}
