import { createFakeDisk } from '@/dev/fakes/FakeDisk';
import { createFakeFileSystem } from '@/dev/fakes/fakeFileSystem';
import { createFakeSqlite } from '@/dev/fakes/fakeSqlite';
import { loadSqlJs } from '@/dev/fakes/loadSqlJs';
import { EMPTY_RECORD_SET } from '@/src/shared/domain/recordSet';
import { openStorage } from '@/src/shared/storage/openStorage';
import { getPhotoUri } from '@/src/shared/storage/photoFiles';
import { upsertRecordSet } from '@/src/shared/storage/recordSetRepository';

/** Returns bytes with JPEG start and end markers around `label`, so that each photo has distinct content. */
function createPhotoBytes(label) {
  return new Uint8Array([0xff, 0xd8, 0xff, ...new TextEncoder().encode(label), 0xff, 0xd9]);
}

/** Stores `records` and one file for each photo, and returns the open storage. */
export async function seedStorage(services, records) {
  const storage = await openStorage(services);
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
