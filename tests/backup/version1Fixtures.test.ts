/** Every later version of the app must open these files. Never regenerate them. */
import fs from 'node:fs';
import path from 'node:path';
import { createFakeDisk } from '@/dev/fakes/FakeDisk';
import { createFakeFileSystem } from '@/dev/fakes/fakeFileSystem';
import { createFakeSqlite } from '@/dev/fakes/fakeSqlite';
import { loadSqlJs } from '@/dev/fakes/loadSqlJs';
import { DATABASE_NAME, runWithDatabase } from '@/src/shared/database/databaseFiles';
import { VERSION_2_MIGRATION } from '@/src/shared/database/version2';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { replaceDatabase } from '@/src/shared/recovery/replaceDatabase';
import expectedRecords from '@/tests/fixtures/version1/records.json';
import { createBackupContext, editEntryJson, readSnapshot, restoreBytes } from '@/tests/support/archives';
import {
  buildAppointment,
  buildDiaryEntry,
  buildDiaryPhoto,
  buildDraft,
  buildPregnancy,
  buildWeightRecord,
} from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { createAppStorage, relaunchStorage } from '@/tests/support/testStorage';

function readFixture(name) {
  return new Uint8Array(fs.readFileSync(path.join(__dirname, '../fixtures/version1', name)));
}

async function restoreFixture(name) {
  const context = await createBackupContext();
  await restoreBytes(context, readFixture(name));
  return readSnapshot(context);
}

async function openDatabaseFixture(prepareDatabase = async () => undefined) {
  const disk = createFakeDisk();
  const initialDatabases = { [DATABASE_NAME]: readFixture('tenmoon.db') };
  const sqlite = createFakeSqlite(await loadSqlJs(), disk, { initialDatabases });
  await runWithDatabase(sqlite, DATABASE_NAME, prepareDatabase);
  const services = { disk, sqlite, fileSystem: createFakeFileSystem(disk) };
  return { ...services, storage: createAppStorage(services) };
}

const {
  pregnancy,
  settings: { prePregnancyWeightKg, ...settings },
  ...lists
} = expectedRecords;
const pregnancyId = pregnancy.id;

/** The fixtures' records in the current version. The builders supply the later columns' defaults. */
const upgradedRecords = buildRecordSet({
  pregnancy: buildPregnancy({ ...pregnancy, prePregnancyWeightKg }),
  entries: lists.entries.map((row) => buildDiaryEntry({ ...row, pregnancyId })),
  photos: lists.photos.map((row) => buildDiaryPhoto(row)),
  weights: lists.weights.map((row) => buildWeightRecord({ ...row, pregnancyId })),
  appointments: lists.appointments.map((row) => buildAppointment({ ...row, pregnancyId })),
  settings,
});

const content = readFixture('photo.jpg').join();
const photos = upgradedRecords.photos.map(({ fileName: _fileName, ...photo }) => ({ ...photo, content }));

it('restores the whole backup', async () => {
  const lastBackupAt = '2025-06-25T09:30:05.000Z';

  expect(await restoreFixture('backup.pregbackup')).toEqual({
    ...upgradedRecords,
    photos,
    settings: { ...settings, lastBackupAt },
  });
});

it('restores the whole EPUB', async () => {
  const expectedSnapshot = buildRecordSet({
    pregnancy: buildPregnancy(pregnancy),
    entries: upgradedRecords.entries,
    photos,
  });

  expect(await restoreFixture('diary.epub')).toEqual(expectedSnapshot);
});

it('opens the whole database', async () => {
  const { storage } = await openDatabaseFixture();

  expect(await storage.runOperation(selectRecordSet)).toEqual(upgradedRecords);
});

it('salvages the whole database', async () => {
  const context = await openDatabaseFixture();

  await replaceDatabase(context, context.storage, true);

  expect(await context.storage.runOperation(selectRecordSet)).toEqual(upgradedRecords);
});

it('keeps a draft of the database', async () => {
  const { content: draftContent, updatedAt } = buildDraft();
  const { storage } = await openDatabaseFixture((database) =>
    database.runStatement("INSERT INTO diary_draft VALUES ('draft', ?, ?)", [draftContent, updatedAt]),
  );

  expect((await storage.runOperation(selectRecordSet)).drafts).toEqual([
    buildDraft({ id: 'draft', pregnancyId }),
  ]);
});

it('loses nothing after a kill at any statement of the migration', async () => {
  const statementCount = VERSION_2_MIGRATION.split(';').length;
  // The migration is one script, which the kill must be able to interrupt. Other statements surround it.
  for (let allowedCount = 0; allowedCount < statementCount + 8; allowedCount++) {
    const context = await openDatabaseFixture();
    const { openDatabase } = context.sqlite;
    context.sqlite.openDatabase = async (name) => {
      const connection = await openDatabase(name);
      const { executeScript } = connection;
      connection.executeScript = async (source) => {
        for (const statement of source.split(';')) await executeScript(statement);
      };
      return connection;
    };
    let operationCount = 0;
    context.disk.beforeOperation = () => {
      if (operationCount++ >= allowedCount) throw new Error('killed');
    };
    await context.storage.runOperation(selectRecordSet).catch(() => undefined);

    expect(await (await relaunchStorage(context)).storage.runOperation(selectRecordSet)).toEqual(
      upgradedRecords,
    );
  }
});

describe('a "Birth weight" record', () => {
  const expectedResult = {
    babies: [{ id: `${pregnancyId}:baby1`, birthWeightGrams: 3250 }],
    weights: [{ subject: 'mother' }],
  };

  it('of the database becomes the birth weight', async () => {
    const { storage } = await openDatabaseFixture((database) =>
      database.executeScript("UPDATE weight_record SET note = 'Birth weight' WHERE subject = 'baby'"),
    );

    expect(await storage.runOperation(selectRecordSet)).toMatchObject(expectedResult);
  });

  it('of a backup becomes the birth weight', async () => {
    const bytes = await editEntryJson(
      readFixture('backup.pregbackup'),
      'data.json',
      (data) => (data.weights[1].note = 'Birth weight'),
    );
    const context = await createBackupContext();

    await restoreBytes(context, bytes);

    expect(await readSnapshot(context)).toMatchObject(expectedResult);
  });
});
