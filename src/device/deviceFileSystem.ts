import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSystem } from '@/src/shared/services/FileSystem';

/** `Paths.info` is not used, because on Android it throws for a URI with an unescaped space. */
function resolvePath(uri: string): Directory | File {
  const directory = new Directory(uri);
  return directory.exists ? directory : new File(uri);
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
    createDirectory: (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
    listDirectory: (uri) => new Directory(uri).list().map((child) => child.name),
    deletePath: (uri) => resolvePath(uri).delete(),
    readFile: (uri) => new File(uri).bytes(),
    writeFile,
    moveFile: (sourceUri, destinationUri) => new File(sourceUri).move(new File(destinationUri)),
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
