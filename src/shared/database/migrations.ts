import { ExpectedError } from '@/src/shared/errors/failureCause';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { runTransaction } from './sql';
import { VERSION_2_MIGRATION } from './version2';

/**
 * Migration N is at index N − 1, and `user_version` counts the applied ones. A released migration never changes.
 * Columns have the names of the record fields, so a row is a record.
 */
const MIGRATIONS = [
  `CREATE TABLE pregnancy (
     id TEXT PRIMARY KEY NOT NULL,
     dueDate TEXT NOT NULL,
     basis TEXT NOT NULL,
     lmpDate TEXT,
     endDate TEXT,
     outcome TEXT,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE UNIQUE INDEX pregnancy_single_row ON pregnancy ((1));

   CREATE TABLE diary_entry (
     id TEXT PRIMARY KEY NOT NULL,
     date TEXT NOT NULL,
     title TEXT NOT NULL,
     body TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE INDEX diary_entry_by_date ON diary_entry (date, createdAt);

   CREATE TABLE diary_photo (
     id TEXT PRIMARY KEY NOT NULL,
     entryId TEXT NOT NULL REFERENCES diary_entry (id) ON DELETE CASCADE,
     kind TEXT NOT NULL,
     fileName TEXT NOT NULL,
     width INTEGER NOT NULL,
     height INTEGER NOT NULL,
     "order" INTEGER NOT NULL
   );
   CREATE INDEX diary_photo_by_entry ON diary_photo (entryId, "order");

   CREATE TABLE diary_draft (
     id TEXT PRIMARY KEY NOT NULL,
     content TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );

   CREATE TABLE weight_record (
     id TEXT PRIMARY KEY NOT NULL,
     subject TEXT NOT NULL,
     date TEXT NOT NULL,
     value REAL NOT NULL,
     note TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE INDEX weight_record_by_date ON weight_record (subject, date, createdAt);

   CREATE TABLE clinic_appointment (
     id TEXT PRIMARY KEY NOT NULL,
     date TEXT NOT NULL,
     time TEXT,
     title TEXT NOT NULL,
     note TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );

   CREATE TABLE settings (
     key TEXT PRIMARY KEY NOT NULL,
     value TEXT NOT NULL
  );`,

  VERSION_2_MIGRATION,
];

export class NewerDatabaseError extends ExpectedError {
  override name = 'NewerDatabaseError';
}

/**
 * Applies the missing migrations in one transaction, and for a new database `initializeDatabase` too. Writes
 * nothing to a database from a newer app.
 */
export async function migrateDatabase(
  database: SqlConnection,
  initializeDatabase?: (database: SqlConnection) => Promise<void>,
): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} exceeds supported version ${MIGRATIONS.length}`,
    );
  }
  if (storedVersion === MIGRATIONS.length) return;
  await runTransaction(database, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await database.executeScript(migration);
    await database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
    if (storedVersion === 0) await initializeDatabase?.(database);
  });
}
