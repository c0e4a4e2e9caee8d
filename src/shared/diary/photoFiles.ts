import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';

export function getPhotoDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectoryUri}/photos`;
}

export function getPhotoUri(fileSystem: FileSystem, fileName: string): string {
  return `${getPhotoDirectoryUri(fileSystem)}/${fileName}`;
}

/** A name is never reused, because image views cache by URI. */
export function createPhotoFileName(): string {
  return `${createUuid()}.jpg`;
}

/** Returns the photo files that no entry, no draft and no row of `found_photo` references. */
export async function listUnreferencedPhotos(
  database: SqlConnection,
  fileSystem: FileSystem,
): Promise<string[]> {
  const rows = await database.selectRows<{ fileName: string }>(
    `SELECT fileName FROM diary_photo
     UNION ALL
     SELECT fileName FROM found_photo
     UNION ALL
     SELECT photo.value ->> 'fileName' FROM diary_draft, json_each(diary_draft.content, '$.photos') AS photo`,
  );
  const referencedFileNames = new Set(rows.map((row) => row.fileName));
  return fileSystem
    .listDirectory(getPhotoDirectoryUri(fileSystem))
    .filter((fileName) => !referencedFileNames.has(fileName));
}

/**
 * Only this function and Delete all delete a stored photo. Call it inside a storage operation, so that no photo is
 * being added meanwhile.
 */
export async function deleteUnreferencedPhotos(
  database: SqlConnection,
  fileSystem: FileSystem,
): Promise<void> {
  for (const fileName of await listUnreferencedPhotos(database, fileSystem)) {
    await yieldIfBusy();
    fileSystem.deletePath(getPhotoUri(fileSystem, fileName));
  }
}

/** Returns each file's size by name, which is 0 for a missing file. */
export async function readPhotoSizes(
  fileSystem: FileSystem,
  fileNames: string[],
): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  for (const fileName of fileNames) {
    // Each size costs about 1 ms on the JavaScript thread.
    await yieldIfBusy();
    sizes.set(fileName, fileSystem.getFileSize(getPhotoUri(fileSystem, fileName)));
  }
  return sizes;
}
