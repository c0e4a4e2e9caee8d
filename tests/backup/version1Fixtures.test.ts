/** Every later version of the app must open these files. Never regenerate them. */
import fs from 'node:fs';
import path from 'node:path';
import { createFakeDisk } from '@/dev/fakes/FakeDisk';
import { createFakeFileSystem } from '@/dev/fakes/fakeFileSystem';
import { createFakeSqlite } from '@/dev/fakes/fakeSqlite';
import { loadSqlJs } from '@/dev/fakes/loadSqlJs';
import { DATABASE_NAME } from '@/src/shared/database/databaseFiles';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import expectedRecords from '@/tests/fixtures/version1/records.json';
import { createBackupContext, readSnapshot, restoreBytes } from '@/tests/support/archives';
import { createAppStorage } from '@/tests/support/testStorage';

function readFixture(name) {
  return new Uint8Array(fs.readFileSync(path.join(__dirname, '../fixtures/version1', name)));
}

async function restoreFixture(name) {
  const context = await createBackupContext();
  await restoreBytes(context, readFixture(name));
  return readSnapshot(context);
}

const content = readFixture('photo.jpg').join();
const photos = expectedRecords.photos.map(({ fileName: _fileName, ...photo }) => ({ ...photo, content }));

it('restores the whole backup', async () => {
  const settings = { ...expectedRecords.settings, lastBackupAt: '2025-06-25T09:30:05.000Z' };

  expect(await restoreFixture('backup.pregbackup')).toEqual({ ...expectedRecords, photos, settings });
});

it('restores the whole EPUB', async () => {
  expect(await restoreFixture('diary.epub')).toEqual({
    ...expectedRecords,
    photos,
    weights: [],
    appointments: [],
    settings: {},
  });
});

it('opens the whole database', async () => {
  const disk = createFakeDisk();
  const initialDatabases = { [DATABASE_NAME]: readFixture('tenmoon.db') };
  const sqlite = createFakeSqlite(await loadSqlJs(), disk, { initialDatabases });

  const storage = createAppStorage({ sqlite, fileSystem: createFakeFileSystem(disk) });

  expect(await storage.runOperation(selectRecordSet)).toEqual(expectedRecords);
});
