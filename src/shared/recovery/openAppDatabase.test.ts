import { DATABASE_NAME } from '@/src/shared/database/databaseFiles';
import { NewerDatabaseError } from '@/src/shared/database/migrations';
import { runTransaction, upsertRows } from '@/src/shared/database/sql';
import { ENTRY_TYPE } from '@/src/shared/diary/diaryRecords';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { buildDiaryEntry, buildDiaryPhoto } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { createAppStorage, createTestStorage } from '@/tests/support/testStorage';
import { openAppDatabase } from './openAppDatabase';

it('returns the stored records after a restart', async () => {
  const records = buildRecordSet({
    entries: [buildDiaryEntry({ body: `'); DROP TABLE x; -- <3 & 👶 赤ちゃん` })],
  });
  const context = await createTestStorage(records);
  context.sqlite.simulateProcessKill();

  const storage = createAppStorage(context);

  expect(await storage.runOperation(selectRecordSet)).toEqual(records);
});

it('leaves a database from a newer version untouched', async () => {
  const context = await createTestStorage(buildRecordSet());
  await context.storage.runOperation((database) => database.executeScript('PRAGMA user_version = 99'));
  const expectedBytes = context.sqlite.exportDatabase(DATABASE_NAME);

  await expect(openAppDatabase(context)).rejects.toThrow(NewerDatabaseError);

  expect(context.sqlite.exportDatabase(DATABASE_NAME)).toEqual(expectedBytes);
});

it('hides a failing transaction from a read that is queued behind it', async () => {
  const { storage } = await createTestStorage(buildRecordSet());
  const write = storage.runOperation((database) =>
    runTransaction(database, async () => {
      await upsertRows(database, ENTRY_TYPE, [buildDiaryEntry()]);
      throw new Error('injected failure');
    }),
  );
  const read = storage.runOperation(selectRecordSet);

  await expect(write).rejects.toThrow('injected failure');
  expect((await read).entries).toEqual([]);
});

it('keeps the photos of an updated entry', async () => {
  const entry = buildDiaryEntry();
  const photos = [buildDiaryPhoto({ entryId: entry.id })];
  const { storage } = await createTestStorage(buildRecordSet({ entries: [entry], photos }));

  await storage.runOperation((database) => upsertRows(database, ENTRY_TYPE, [{ ...entry, title: 'New' }]));

  expect((await storage.runOperation(selectRecordSet)).photos).toEqual(photos);
});

it('uses a write-ahead log', async () => {
  const { storage } = await createTestStorage();

  expect(await storage.runOperation((database) => database.selectRows('PRAGMA journal_mode'))).toEqual([
    { journal_mode: 'wal' },
  ]);
});
