/** The picker's and the resizer's files in the cache directory. A picked original can hold a location. */
import { deletePathIfPresent } from '@/src/shared/services/deletePathIfPresent';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { PhotoPicker } from '@/src/shared/services/photoServices';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import { getPendingPickUri } from './pendingPick';
import { readPhotoFingerprint } from './photoFingerprint';

/** Where expo-image-picker writes, on both platforms. */
export function getPickerDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/ImagePicker`;
}

/** Where expo-image-manipulator writes, on both platforms. */
export function getResizerDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/ImageManipulator`;
}

/** Never throws. Ignores a `content:` URI, which Android returns for a library file that it did not copy. */
export function deleteCachedPath(fileSystem: FileSystem, uri: string): void {
  try {
    if (uri.startsWith('file:')) deletePathIfPresent(fileSystem, uri);
  } catch {
    // The next `clearPhotoCache` deletes it.
  }
}

/** Must not run while a picker is open: Android's camera writes into the picker's directory. */
export function clearPhotoCache(fileSystem: FileSystem): void {
  deleteCachedPath(fileSystem, getPickerDirectoryUri(fileSystem));
  deleteCachedPath(fileSystem, getResizerDirectoryUri(fileSystem));
  deleteCachedPath(fileSystem, getPendingPickUri(fileSystem));
}

function listPickedUris(fileSystem: FileSystem): string[] {
  const directoryUri = getPickerDirectoryUri(fileSystem);
  if (!fileSystem.hasPath(directoryUri)) return [];
  return fileSystem
    .listDirectory(directoryUri)
    .map((fileName) => `${directoryUri}/${fileName}`)
    .filter((uri) => fileSystem.getFileSize(uri) > 0);
}

/**
 * Returns the photos that a killed process picked and never added: the files that are still in the picker's directory,
 * and Android's pending result. Android copies the camera's file, so equal files count once. Call it at launch.
 */
export async function findInterruptedPhotoUris(
  fileSystem: FileSystem,
  photoPicker: PhotoPicker,
): Promise<string[]> {
  const pendingUris = await photoPicker.getPendingPhotoUris().catch(() => []);
  const urisByFingerprint = new Map<string, string>();
  for (const uri of [...pendingUris, ...listPickedUris(fileSystem)]) {
    await yieldIfBusy();
    urisByFingerprint.set(readPhotoFingerprint(fileSystem, uri) ?? uri, uri);
  }
  return [...urisByFingerprint.values()];
}
