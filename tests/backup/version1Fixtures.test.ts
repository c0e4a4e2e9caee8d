/** Every later version of the app must open these files. Never regenerate them. */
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
import { openDatabaseFixture, readFixture, restoreFixture } from '@/tests/support/fixtures';
import { relaunchStorage } from '@/tests/support/testStorage';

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

const content = readFixture(1, 'photo.jpg').join();
const photos = upgradedRecords.photos.map(({ fileName: _fileName, ...photo }) => ({ ...photo, content }));

it('restores the whole backup', async () => {
  const lastBackupAt = '2025-06-25T09:30:05.000Z';

  expect(await restoreFixture(1, 'backup.pregbackup')).toEqual({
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

  expect(await restoreFixture(1, 'diary.epub')).toEqual(expectedSnapshot);
});

it('opens the whole database', async () => {
  const { storage } = await openDatabaseFixture(1);

  expect(await storage.runOperation(selectRecordSet)).toEqual(upgradedRecords);
});

it('salvages the whole database', async () => {
  const context = await openDatabaseFixture(1);

  await replaceDatabase(context, context.storage, true);

  expect(await context.storage.runOperation(selectRecordSet)).toEqual(upgradedRecords);
});

it('keeps a draft of the database', async () => {
  const { content: draftContent, updatedAt } = buildDraft();
  const { storage } = await openDatabaseFixture(1, (database) =>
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
    const context = await openDatabaseFixture(1);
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
    const { storage } = await openDatabaseFixture(1, (database) =>
      database.executeScript("UPDATE weight_record SET note = 'Birth weight' WHERE subject = 'baby'"),
    );

    expect(await storage.runOperation(selectRecordSet)).toMatchObject(expectedResult);
  });

  it('of a backup becomes the birth weight', async () => {
    const bytes = await editEntryJson(
      readFixture(1, 'backup.pregbackup'),
      'data.json',
      (data) => (data.weights[1].note = 'Birth weight'),
    );
    const context = await createBackupContext();

    await restoreBytes(context, bytes);

    expect(await readSnapshot(context)).toMatchObject(expectedResult);
  });
});
