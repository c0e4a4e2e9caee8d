import fs from 'node:fs';
import path from 'node:path';
import { createFakeDisk } from '@/dev/fakes/FakeDisk';
import { createFakeFileSystem } from '@/dev/fakes/fakeFileSystem';
import { createFakeSqlite } from '@/dev/fakes/fakeSqlite';
import { loadSqlJs } from '@/dev/fakes/loadSqlJs';
import { DATABASE_NAME, runWithDatabase } from '@/src/shared/database/databaseFiles';
import { createBackupContext, readSnapshot, restoreBytes } from './archives';
import { createAppStorage } from './testStorage';

export function readFixture(version, name) {
  return new Uint8Array(fs.readFileSync(path.join(__dirname, `../fixtures/version${version}`, name)));
}

/** Restores the file onto an empty phone, and returns the phone's snapshot. */
export async function restoreFixture(version, name) {
  const context = await createBackupContext();
  await restoreBytes(context, readFixture(version, name));
  return readSnapshot(context);
}

/** `prepareDatabase` runs before the app opens the database. */
export async function openDatabaseFixture(version, prepareDatabase = async () => undefined) {
  const disk = createFakeDisk();
  const initialDatabases = { [DATABASE_NAME]: readFixture(version, 'tenmoon.db') };
  const sqlite = createFakeSqlite(await loadSqlJs(), disk, { initialDatabases });
  await runWithDatabase(sqlite, DATABASE_NAME, prepareDatabase);
  const services = { disk, sqlite, fileSystem: createFakeFileSystem(disk) };
  return { ...services, storage: createAppStorage(services) };
}
