import { Directory, File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, Sqlite } from '@/src/shared/services/Sqlite';
import { deleteFileIfPresent } from './deleteFileIfPresent';

/** expo-sqlite's directory inside the document directory, on both platforms. */
const DIRECTORY_NAME = 'SQLite';

const JOURNAL_SUFFIXES = ['-journal', '-wal', '-shm'];
const JOURNAL_SUFFIX_PATTERN = new RegExp(`(${JOURNAL_SUFFIXES.join('|')})$`);

function getDatabaseFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

function deleteJournals(name: string): void {
  for (const suffix of JOURNAL_SUFFIXES) deleteFileIfPresent(getDatabaseFile(name + suffix));
}

async function copyJournals(name: string, newName: string): Promise<void> {
  for (const suffix of JOURNAL_SUFFIXES) {
    const journal = getDatabaseFile(name + suffix);
    if (journal.exists) await journal.copy(getDatabaseFile(newName + suffix));
  }
}

async function openDatabase(name: string): Promise<SqlConnection> {
  // On Android a shared connection is closed as soon as any of its JavaScript objects is garbage collected.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    path: database.databasePath,
    executeScript: (source) => database.execAsync(source),
    async runStatement(source, parameters = []) {
      await database.runAsync(source, parameters);
    },
    selectRows: (source, parameters = []) => database.getAllAsync(source, parameters),
    close: () => database.closeAsync(),
  };
}

function listDatabases(): string[] {
  const fileNames = new Directory(Paths.document, DIRECTORY_NAME).info().files ?? [];
  return [...new Set(fileNames.map((fileName) => fileName.replace(JOURNAL_SUFFIX_PATTERN, '')))];
}

/**
 * The journals exist under both names while the main file moves, so a kill at any step leaves the database beside its
 * own journals. SQLite discards a journal that is left without its database.
 */
async function renameDatabase(name: string, newName: string): Promise<void> {
  const destination = getDatabaseFile(newName);
  if (destination.exists) throw new Error(`Database ${newName} already exists`);
  deleteJournals(newName);
  try {
    await copyJournals(name, newName);
    await getDatabaseFile(name).move(destination);
  } catch (error) {
    deleteJournals(newName);
    throw error;
  }
  deleteJournals(name);
}

/** `deleteDatabaseAsync` rejects for an open or a missing database, and leaves the journals. */
async function deleteDatabase(name: string): Promise<void> {
  if (getDatabaseFile(name).exists) await deleteDatabaseAsync(name);
  deleteJournals(name);
}

export const deviceSqlite: Sqlite = { openDatabase, listDatabases, renameDatabase, deleteDatabase };
