import { getStagingDirectoryUri } from '@/src/shared/backup/temporaryFiles';
import { getCrashReportDirectoryUri } from '@/src/shared/crashReporting/CrashReporter';
import type { AppStorage, StorageServices } from '@/src/shared/database/AppStorage';
import { getPhotoDirectoryUri } from '@/src/shared/diary/photoFiles';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import { deletePathIfPresent } from '@/src/shared/services/deletePathIfPresent';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { emptyTrash, moveToTrash } from '@/src/shared/services/trash';

/**
 * Delete all removes whole files and reads none, so it works on a damaged database and on a full disk. Its commit
 * point renames the photo directory. While that marker exists, no database is opened without being deleted first.
 */

function getMarkerUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectoryUri}/delete-all-pending`;
}

/** Rejects while a database or the marker remains. Resolves with the errors of the files that could not be deleted. */
export async function finishPendingDeletion({ fileSystem, sqlite }: StorageServices): Promise<unknown[]> {
  if (!fileSystem.hasPath(getMarkerUri(fileSystem))) return [];
  for (const name of sqlite.listDatabases()) await sqlite.deleteDatabase(name);
  const { cacheDirectoryUri } = fileSystem;
  const errors = await runCleanupSteps([
    () => deletePathIfPresent(fileSystem, getStagingDirectoryUri(fileSystem)),
    () => deletePathIfPresent(fileSystem, getCrashReportDirectoryUri(fileSystem)),
    ...fileSystem
      .listDirectory(cacheDirectoryUri)
      .map((name) => () => deletePathIfPresent(fileSystem, `${cacheDirectoryUri}/${name}`)),
  ]);
  // The marker is renamed before it is deleted, so that one undeletable photo cannot keep it.
  await moveToTrash(fileSystem, getMarkerUri(fileSystem));
  return [...errors, ...(await emptyTrash(fileSystem))];
}

/** Rejects only if nothing was deleted. Resolves with the errors of the steps that the next launch repeats. */
export function deleteAllData(services: StorageServices, storage: AppStorage): Promise<unknown[]> {
  const { fileSystem } = services;
  return storage.runWhileClosed(async () => {
    fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem));
    await fileSystem.moveDirectory(getPhotoDirectoryUri(fileSystem), getMarkerUri(fileSystem));
    return finishPendingDeletion(services).catch((error: unknown) => [error]);
  });
}
