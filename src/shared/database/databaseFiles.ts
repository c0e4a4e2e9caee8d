import type { SqlConnection, Sqlite } from '@/src/shared/services/Sqlite';
import { migrateDatabase } from './migrations';

export const DATABASE_NAME = 'tenmoon.db';

/** Holds the complete result of a restore or a recovery, before it replaces the stored records. */
export const STAGING_DATABASE_NAME = 'restore-staging.db';

/** Opens the database `name` for the duration of `operation`. */
export async function runWithDatabase<Result>(
  sqlite: Sqlite,
  name: string,
  operation: (database: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const database = await sqlite.openDatabase(name);
  try {
    return await operation(database);
  } finally {
    await database.close();
  }
}

/** Creates an empty staging database, lets `writeRows` fill it, and returns its path. */
export async function writeStagingDatabase(
  sqlite: Sqlite,
  writeRows: (database: SqlConnection) => Promise<void>,
): Promise<string> {
  await sqlite.deleteDatabase(STAGING_DATABASE_NAME);
  return runWithDatabase(sqlite, STAGING_DATABASE_NAME, async (database) => {
    await database.executeScript('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    await writeRows(database);
    return database.path;
  });
}
