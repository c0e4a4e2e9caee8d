import { createFakeDisk } from '@/dev/fakes/FakeDisk';
import { createFakeFileSystem } from '@/dev/fakes/fakeFileSystem';
import { createFakeSqlite } from '@/dev/fakes/fakeSqlite';
import { loadSqlJs } from '@/dev/fakes/loadSqlJs';
import { createStorage } from '@/src/shared/database/AppStorage';
import { deleteUnreferencedPhotos, getPhotoUri } from '@/src/shared/diary/photoFiles';
import { upsertRecordSet } from '@/src/shared/records/recordSetRepository';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { deleteTemporaryFiles } from '@/src/shared/recovery/deleteTemporaryFiles';
import { openAppDatabase } from '@/src/shared/recovery/openAppDatabase';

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

export async function createTestStorage(records = EMPTY_RECORD_SET) {
  const disk = createFakeDisk();
  const services = {
    fileSystem: createFakeFileSystem(disk),
    sqlite: createFakeSqlite(await loadSqlJs(), disk),
  };
  return { ...services, disk, storage: await seedStorage(services, records) };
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
