import type { StorageServices } from '@/src/shared/database/AppStorage';
import { STAGING_DATABASE_NAME } from '@/src/shared/database/databaseFiles';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { emptyTrash, moveToTrash } from '@/src/shared/services/trash';

/** It is outside the cache directory, which the system may empty while the restore preview is open. */
export function getStagingDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectoryUri}/restore-staging`;
}

export function getExportDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/exports`;
}

/** Where the document picker puts its copy of a picked file. */
export function getPickedDocumentDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/DocumentPicker`;
}

/** Where the printer writes a PDF. */
export function getPrintDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/Print`;
}

export async function deleteStagingFiles({ fileSystem, sqlite }: StorageServices): Promise<void> {
  await sqlite.deleteDatabase(STAGING_DATABASE_NAME);
  if (!fileSystem.hasPath(getStagingDirectoryUri(fileSystem))) return;
  await moveToTrash(fileSystem, getStagingDirectoryUri(fileSystem));
  await emptyTrash(fileSystem);
}
