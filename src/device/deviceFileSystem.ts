import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSystem } from '@/src/shared/services/FileSystem';

export function createDeviceFileSystem(): FileSystem {
  return {
    documentDirectoryUri: Paths.document.uri.replace(/\/$/, ''),
    cacheDirectoryUri: Paths.cache.uri.replace(/\/$/, ''),
    getAvailableByteCount: () => Paths.availableDiskSpace,
    hasPath: (uri) => Paths.info(uri).exists,
    getFileSize: (uri) => new File(uri).size ?? 0,
    createDirectory: (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
    listDirectory: (uri) => new Directory(uri).list().map((child) => child.name),
    deletePath: (uri) => (Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri)).delete(),
    readFile: (uri) => new File(uri).bytes(),
    writeFile: (uri, bytes) => new File(uri).write(bytes),
    moveFile: (sourceUri, destinationUri) => new File(sourceUri).move(new File(destinationUri)),
    copyFile: (sourceUri, destinationUri) => new File(sourceUri).copy(new File(destinationUri)),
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
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return { appendBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    getImageSourceUri: (uri) => uri,
  };
}
