import { createFakeDisk } from '@/dev/fakes/FakeDisk';
import { createFakeFileSystem } from '@/dev/fakes/fakeFileSystem';
import { createFakeSqlite } from '@/dev/fakes/fakeSqlite';
import { loadSqlJs } from '@/dev/fakes/loadSqlJs';
import { createStorage } from '@/src/shared/database/AppStorage';
import { DATABASE_NAME } from '@/src/shared/database/databaseFiles';
import { deleteUnreferencedPhotos, getPhotoUri } from '@/src/shared/diary/photoFiles';
import { upsertRecordSet } from '@/src/shared/records/recordSetRepository';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { deleteTemporaryFiles } from '@/src/shared/recovery/deleteTemporaryFiles';
import { openAppDatabase } from '@/src/shared/recovery/openAppDatabase';

let emptyDatabaseBytes;

/** Returns bytes with JPEG start and end markers around `label`, so that each photo has distinct content. */
function createPhotoBytes(label) {
  return new Uint8Array([0xff, 0xd8, 0xff, ...new TextEncoder().encode(label), 0xff, 0xd9]);
}

export function createAppStorage(services) {
  return createStorage(
    () => openAppDatabase(services),
    () => undefined,
  );
}

/** Stores `records` and one file for each photo, and returns the open storage. */
export async function seedStorage(services, records) {
  const storage = createAppStorage(services);
  await storage.runOperation((database) => upsertRecordSet(database, records));
  for (const photo of records.photos) {
    services.fileSystem.writeFile(
      getPhotoUri(services.fileSystem, photo.fileName),
      createPhotoBytes(photo.id),
    );
  }
  return storage;
}

async function createStorageServices() {
  const disk = createFakeDisk();
  return { disk, fileSystem: createFakeFileSystem(disk), sqlite: createFakeSqlite(await loadSqlJs(), disk) };
}

async function createEmptyDatabaseBytes() {
  const services = await createStorageServices();
  await openAppDatabase(services);
  return services.sqlite.exportDatabase(DATABASE_NAME);
}

/** Gives `sqlite` an empty database with the current schema. The migrations run once for each test file. */
export async function importEmptyDatabase(sqlite) {
  emptyDatabaseBytes ??= await createEmptyDatabaseBytes();
  sqlite.importDatabase(DATABASE_NAME, emptyDatabaseBytes);
}

export async function createTestStorage(records = EMPTY_RECORD_SET) {
  const services = await createStorageServices();
  await importEmptyDatabase(services.sqlite);
  return { ...services, storage: await seedStorage(services, records) };
}

/** Kills the process, starts another, and runs the cleanup of its launch. */
export async function relaunchStorage(context) {
  context.disk.beforeOperation = () => undefined;
  context.sqlite.simulateProcessKill();
  const storage = createAppStorage(context);
  await storage.runOperation(() => deleteTemporaryFiles(context));
  await storage.runOperation((database) => deleteUnreferencedPhotos(database, context.fileSystem));
  return { ...context, storage };
}
