import { buildDiaryEntry, buildDiaryPhoto, buildPregnancy, buildRecordSet } from '@/tests/support/builders';
import { createTestStorage } from '@/tests/support/testStorage';
import { NewerDatabaseError } from './migrations';
import { DATABASE_NAME, openStorage } from './openStorage';
import { upsertPregnancy } from './pregnancyRepository';
import { selectRecordSet } from './recordSetRepository';
import { runTransaction, upsertRows } from './sql';
import { ENTRY_TABLE } from './tables';

it('returns the stored records after a restart', async () => {
  const records = buildRecordSet({
    entries: [buildDiaryEntry({ body: `'); DROP TABLE x; -- <3 & 👶 赤ちゃん` })],
  });
  const context = await createTestStorage(records);
  context.sqlite.simulateProcessKill();

  const storage = await openStorage(context);

  expect(await storage.runOperation(selectRecordSet)).toEqual(records);
});

it('leaves a database from a newer version untouched', async () => {
  const context = await createTestStorage(buildRecordSet());
  await context.storage.runOperation((database) => database.executeScript('PRAGMA user_version = 99'));
  const expectedBytes = context.sqlite.exportDatabase(DATABASE_NAME);

  await expect(openStorage(context)).rejects.toThrow(NewerDatabaseError);

  expect(context.sqlite.exportDatabase(DATABASE_NAME)).toEqual(expectedBytes);
});

it('refuses a second pregnancy', async () => {
  const { storage } = await createTestStorage(buildRecordSet());

  const result = storage.runOperation((database) => upsertPregnancy(database, buildPregnancy()));

  await expect(result).rejects.toThrow('UNIQUE');
});

it('hides a failing transaction from a read that is queued behind it', async () => {
  const { storage } = await createTestStorage();
  const write = storage.runOperation((database) =>
    runTransaction(database, async () => {
      await upsertRows(database, ENTRY_TABLE, [buildDiaryEntry()]);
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

  await storage.runOperation((database) => upsertRows(database, ENTRY_TABLE, [{ ...entry, title: 'New' }]));

  expect((await storage.runOperation(selectRecordSet)).photos).toEqual(photos);
});
