import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection } from '@/src/shared/services/Sqlite';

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

/**
 * Deletes the photo files that neither `diary_photo` nor a draft's `photos[].fileName` references. No other
 * function deletes a stored photo. Call it inside a storage operation, so that no photo is being added meanwhile.
 */
export async function deleteUnreferencedPhotos(
  database: SqlConnection,
  fileSystem: FileSystem,
): Promise<void> {
  const rows = await database.selectRows<{ fileName: string }>(
    `SELECT fileName FROM diary_photo
     UNION ALL
     SELECT photo.value ->> 'fileName' FROM diary_draft, json_each(diary_draft.content, '$.photos') AS photo`,
  );
  const referencedFileNames = new Set(rows.map((row) => row.fileName));
  for (const fileName of fileSystem.listDirectory(getPhotoDirectoryUri(fileSystem))) {
    if (!referencedFileNames.has(fileName)) fileSystem.deletePath(getPhotoUri(fileSystem, fileName));
  }
}
