import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection, Sqlite } from '@/src/shared/services/Sqlite';
import { migrateDatabase } from './migrations';
import { getPhotoDirectoryUri } from './photoFiles';

export const DATABASE_NAME = 'tenmoon.db';

export interface StorageServices {
  sqlite: Sqlite;
  fileSystem: FileSystem;
}

/** The single database connection, behind a queue. */
export interface AppStorage {
  /**
   * Runs `operation` after every earlier one has settled, so no query joins another operation's transaction.
   * An operation that awaits a nested `runOperation` deadlocks.
   */
  runOperation<Result>(operation: (database: SqlConnection) => Promise<Result>): Promise<Result>;
}

/** Opens the database `name` with foreign keys on and the current schema. */
export async function openMigratedDatabase(sqlite: Sqlite, name: string): Promise<SqlConnection> {
  const database = await sqlite.openDatabase(name);
  try {
    await database.executeScript('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function openStorage({ sqlite, fileSystem }: StorageServices): Promise<AppStorage> {
  fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem));
  const database = await openMigratedDatabase(sqlite, DATABASE_NAME);
  let queueTail: Promise<unknown> = Promise.resolve();
  return {
    runOperation(operation) {
      const result = queueTail.then(() => operation(database));
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
}
