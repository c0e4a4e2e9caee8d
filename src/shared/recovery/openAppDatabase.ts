import type { StorageServices } from '@/src/shared/database/AppStorage';
import { DATABASE_NAME } from '@/src/shared/database/databaseFiles';
import { migrateDatabase } from '@/src/shared/database/migrations';
import { selectFirstRow } from '@/src/shared/database/sql';
import { registerFoundPhotos } from '@/src/shared/diary/foundPhotos';
import { getPhotoDirectoryUri } from '@/src/shared/diary/photoFiles';
import { DamagedDatabaseError } from '@/src/shared/errors/failureCause';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { finishPendingDeletion } from './deleteAllData';

/** Finds damage before any screen or cleanup trusts the rows. */
async function assertIntegrity(database: SqlConnection): Promise<void> {
  const row = await selectFirstRow<{ quick_check: string }>(database, 'PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') throw new DamagedDatabaseError(`quick_check returned ${row?.quick_check}`);
}

/** `quick_check` does not read values, and a draft that is not JSON would fail every photo cleanup. */
async function assertReadableDrafts(database: SqlConnection): Promise<void> {
  const row = await selectFirstRow(database, 'SELECT 1 FROM diary_draft WHERE NOT json_valid(content)');
  if (row) throw new DamagedDatabaseError('diary_draft.content is not JSON');
}

/** Opens the app's database with the current schema, and creates it if it is missing or empty. */
export async function openAppDatabase(services: StorageServices): Promise<SqlConnection> {
  const { fileSystem, sqlite } = services;
  await finishPendingDeletion(services);
  fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem));
  const database = await sqlite.openDatabase(DATABASE_NAME);
  try {
    await database.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await assertIntegrity(database);
    await migrateDatabase(database, () => registerFoundPhotos(database, fileSystem));
    await assertReadableDrafts(database);
    // A draft is committed on each keystroke, and WAL needs one sync for that where a rollback journal needs three.
    await database.executeScript('PRAGMA journal_mode = WAL');
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
