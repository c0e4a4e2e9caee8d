import { DATABASE_NAME } from '@/src/shared/database/databaseFiles';
import { selectFoundPhotoNames } from '@/src/shared/diary/foundPhotos';
import {
  buildFullRecordSet,
  createArchiveBytes,
  createBackupContext,
  listDocumentUris,
  readSnapshot,
  restoreBytes,
} from '@/tests/support/archives';
import { buildDiaryEntry, buildDiaryPhoto } from '@/tests/support/builders';
import { createAppStorage, relaunchStorage } from '@/tests/support/testStorage';
import { deleteAllData } from './deleteAllData';
import { replaceDatabase } from './replaceDatabase';

const PAGE_SIZE = 4096;
const PAGE_COUNT = 64;
/** The pages of the schema come first, and those of the entries last. */
const ENTRY_PAGE_OFFSET = (PAGE_COUNT - 14) * PAGE_SIZE;

const entries = Array.from({ length: 40 }, () => buildDiaryEntry({ body: 'A long day. '.repeat(120) }));
const records = buildFullRecordSet({
  entries,
  photos: entries.map(({ id }) => buildDiaryPhoto({ entryId: id })),
});

const backupRecords = buildFullRecordSet();

function setHeaderField(offset, value) {
  return (bytes) => void new DataView(bytes.buffer).setUint32(offset, value);
}

/** Each function changes the file's bytes in place, or returns new ones. */
const DAMAGE_CASES = [
  ...Array.from({ length: PAGE_COUNT }, (_, index) => [
    `page ${index + 1} zeroed`,
    (bytes) => bytes.fill(0, index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
  ]),
  ['a changed magic string', setHeaderField(0, 1)],
  ['a changed page size', setHeaderField(16, 0x20000101)],
  ['a changed schema format', setHeaderField(44, 99)],
  ['user_version 0', setHeaderField(60, 0)],
  ['user_version 99', setHeaderField(60, 99)],
  ['its last page cut off', (bytes) => bytes.slice(0, -PAGE_SIZE)],
  ['its second half cut off', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['only 100 bytes', (bytes) => bytes.slice(0, 100)],
];

let backupBytes;

beforeAll(async () => {
  backupBytes = await createArchiveBytes(backupRecords);
});

async function createDamagedContext(damageBytes) {
  const context = await createBackupContext(records);
  const bytes = context.sqlite.exportDatabase(DATABASE_NAME);
  context.sqlite.simulateProcessKill();
  context.sqlite.importDatabase(DATABASE_NAME, damageBytes(bytes) ?? bytes);
  return { ...context, storage: createAppStorage(context) };
}

async function recoverContext(damageBytes, keepsRecords) {
  const context = await createDamagedContext(damageBytes);
  await replaceDatabase(context, context.storage, keepsRecords);
  return relaunchStorage(context);
}

it('has a case for every page', async () => {
  const { sqlite } = await createBackupContext(records);

  expect(sqlite.exportDatabase(DATABASE_NAME).length / PAGE_SIZE).toBe(PAGE_COUNT);
});

describe.each(DAMAGE_CASES)('a database with %s', (_, damageBytes) => {
  it('is refused at launch', async () => {
    await expect(relaunchStorage(await createDamagedContext(damageBytes))).rejects.toThrow();
  });

  it.each([true, false])(
    'keeps every photo, in an entry or as found, when keepsRecords is %s',
    async (keepsRecords) => {
      const context = await recoverContext(damageBytes, keepsRecords);

      const { photos } = await readSnapshot(context);
      const foundNames = await context.storage.runOperation(selectFoundPhotoNames);
      expect([photos.length + foundNames.length, listDocumentUris(context).length]).toEqual([40, 40]);
    },
  );

  it('is replaced by a backup', async () => {
    const context = await recoverContext(damageBytes, true);

    await restoreBytes(context, backupBytes);

    expect((await readSnapshot(context)).entries).toEqual(backupRecords.entries);
  });

  it('is deleted by Delete all', async () => {
    const context = await createDamagedContext(damageBytes);

    await deleteAllData(context, context.storage);

    expect([context.sqlite.listDatabases(), listDocumentUris(context)]).toEqual([[], []]);
  });
});

it('keeps the entries on both sides of a zeroed page', async () => {
  const context = await recoverContext(
    (bytes) => bytes.fill(0, ENTRY_PAGE_OFFSET, ENTRY_PAGE_OFFSET + PAGE_SIZE),
    true,
  );

  expect((await readSnapshot(context)).entries).toHaveLength(38);
});

it('keeps the entries before the cut of a truncated file', async () => {
  const context = await recoverContext((bytes) => bytes.slice(0, ENTRY_PAGE_OFFSET), true);

  expect((await readSnapshot(context)).entries.slice(0, 2)).toEqual(entries.slice(0, 2));
});

it('sets the damaged file aside', async () => {
  const context = await recoverContext(setHeaderField(0, 1), false);

  expect(context.sqlite.listDatabases().sort()).toEqual([expect.stringMatching(/^damaged-/), 'tenmoon.db']);
});

it('leaves the database in place if the new one cannot be written', async () => {
  const context = await createBackupContext(records);
  context.disk.availableByteCount = 0;

  await replaceDatabase(context, context.storage, false).catch(() => undefined);

  expect((await readSnapshot(context)).entries).toEqual(entries);
});
