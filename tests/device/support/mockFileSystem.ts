/** Helpers for expo-file-system's own in-memory mock, which jest-expo loads as the native module. */
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const CACHE_URI = 'file:///mock/cache';

/** What the document picker returns: an imported copy on iOS, and the user's own document on Android. */
export const PICKED_DOCUMENT_URI =
  Platform.OS === 'ios'
    ? 'file:///mock/tmp/Inbox/backup.pregbackup'
    : 'content://provider/document/primary%3Abackup.pregbackup';

export const PICKED_DIRECTORY_URI =
  Platform.OS === 'ios' ? 'file:///mock/iCloud/Backups' : 'content://provider/tree/primary%3ABackups';

/** Removes every spy, and leaves only the empty document and cache directories. */
export function resetMockFileSystem() {
  jest.restoreAllMocks();
  for (const uri of ['file:///mock', 'content://provider/document', 'content://provider/tree']) {
    new Directory(uri).create({ intermediates: true, overwrite: true });
  }
  Paths.document.create({ idempotent: true });
  Paths.cache.create({ idempotent: true });
}

/** Writes text or bytes, and creates the missing parents. */
export function createFile(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(content);
}

export function listFileNames(directoryUri) {
  return new Directory(directoryUri).info().files ?? [];
}

/** Returns the text of each file in `directoryUri`, by name. */
export function readTextFiles(directoryUri) {
  return Object.fromEntries(
    listFileNames(directoryUri).map((name) => [name, new File(directoryUri, name).textSync()]),
  );
}

/** Makes the next `copy` or `move` of a file reject after it wrote a part of the destination. */
export function failNextTransfer(method) {
  jest.spyOn(File.prototype, method).mockImplementationOnce(async (destination) => {
    destination.write('part');
    throw new Error('ENOSPC');
  });
}

/** Makes the directory picker return an empty directory at `PICKED_DIRECTORY_URI`. */
export function mockDirectoryPick() {
  const directory = new Directory(PICKED_DIRECTORY_URI);
  directory.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
}
