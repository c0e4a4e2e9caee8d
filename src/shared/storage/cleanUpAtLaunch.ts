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
 * Never rejects, since the next launch tries again.
 */
export async function cleanUpAtLaunch(storage: AppStorage, services: StorageServices): Promise<void> {
  const { fileSystem } = services;
  await storage.runOperation((database) =>
    runCleanupSteps([
      () => deleteStagingFiles(services),
      () => deletePathIfPresent(fileSystem, getExportDirectoryUri(fileSystem)),
      () =>
        deletePathIfPresent(fileSystem, `${fileSystem.cacheDirectoryUri}/${DOCUMENT_PICKER_DIRECTORY_NAME}`),
      () => deleteUnreferencedPhotos(database, fileSystem),
    ]),
  );
}
