import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { StorageServices } from '@/src/shared/storage/openStorage';

export const STAGING_DATABASE_NAME = 'restore-staging.db';

/** It is outside the cache directory, which the system may empty while the restore preview is open. */
export function getStagingDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectoryUri}/restore-staging`;
}

export function getExportDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/exports`;
}

export function deletePathIfPresent(fileSystem: FileSystem, uri: string): void {
  if (fileSystem.hasPath(uri)) fileSystem.deletePath(uri);
}

export async function deleteStagingDatabase({ sqlite }: StorageServices): Promise<void> {
  // Deleting a missing database is an error, and opening one creates it.
  const database = await sqlite.openDatabase(STAGING_DATABASE_NAME);
  await database.close();
  await sqlite.deleteDatabase(STAGING_DATABASE_NAME);
}

/** The directory is created first and deleted last, so the database never exists without it. */
export async function deleteStagingFiles(services: StorageServices): Promise<void> {
  const directoryUri = getStagingDirectoryUri(services.fileSystem);
  if (!services.fileSystem.hasPath(directoryUri)) return;
  await deleteStagingDatabase(services);
  services.fileSystem.deletePath(directoryUri);
}

/** Runs every step, also after one fails, and returns the errors. */
export async function runCleanupSteps(steps: (() => Promise<void> | void)[]): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      errors.push(error);
    }
  }
  return errors;
}
