import {
  deletePathIfPresent,
  deleteStagingFiles,
  getExportDirectoryUri,
  runCleanupSteps,
} from '@/src/shared/backup/temporaryFiles';
import type { AppStorage, StorageServices } from './openStorage';
import { deleteUnreferencedPhotos } from './photoFiles';

/** Where expo-document-picker copies a picked file, on both platforms. */
const DOCUMENT_PICKER_DIRECTORY_NAME = 'DocumentPicker';

/**
 * Deletes what an earlier run left: restore staging, shared exports, picked documents and unreferenced photos.
 * The image picker's cache stays, because Android can deliver a pending camera photo after launch.
 *
 * Temporary files go at once, before an export or a restore can create new ones. The photo step lists every photo, so
 * it waits `photoCleanupDelayMs`, inside the queue, where no photo can be added meanwhile.
 *
 * Never rejects, since the next launch tries again.
 */
export async function cleanUpAtLaunch(
  storage: AppStorage,
  services: StorageServices,
  photoCleanupDelayMs = 0,
): Promise<void> {
  const { fileSystem } = services;
  await storage.runOperation((database) =>
    runCleanupSteps([
      () => deleteStagingFiles(services),
      () => deletePathIfPresent(fileSystem, getExportDirectoryUri(fileSystem)),
      () =>
        deletePathIfPresent(fileSystem, `${fileSystem.cacheDirectoryUri}/${DOCUMENT_PICKER_DIRECTORY_NAME}`),
      () => new Promise<void>((resolve) => setTimeout(resolve, photoCleanupDelayMs)),
      () => deleteUnreferencedPhotos(database, fileSystem),
    ]),
  );
}
