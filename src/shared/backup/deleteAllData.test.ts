import { EMPTY_RECORD_SET } from '@/src/shared/domain/recordSet';
import { DATABASE_NAME } from '@/src/shared/storage/openStorage';
import {
  buildFullRecordSet,
  createBackupContext,
  exportBytes,
  readSnapshot,
  stageBytes,
} from '@/tests/support/archives';
import { deleteAllData } from './deleteAllData';

function failOperation(context, text) {
  context.disk.beforeOperation = ({ description }) => {
    if (description.includes(text)) throw new Error('injected failure');
  };
}

it('deletes every record', async () => {
  const context = await createBackupContext(buildFullRecordSet());

  await deleteAllData(context, []);

  expect(await readSnapshot(context)).toEqual(EMPTY_RECORD_SET);
});

it('deletes photos, staged photos and the cache', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  await stageBytes(context, await exportBytes(context));

  await deleteAllData(context, []);

  expect([...context.fileSystem.files.keys()]).toEqual([]);
});

it('leaves no text of an entry or a draft in the database file', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  await context.storage.runOperation((database) =>
    database.runStatement(`INSERT INTO diary_draft VALUES ('new', '{"body":"Unsaved words"}', '')`),
  );

  await deleteAllData(context, []);

  expect(Buffer.from(context.sqlite.exportDatabase(DATABASE_NAME)).toString()).not.toMatch(
    /First scan|Unsaved words/,
  );
});

it('keeps every record and photo if the transaction fails', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  const expectedSnapshot = await readSnapshot(context);
  failOperation(context, 'COMMIT');

  await expect(deleteAllData(context, [])).rejects.toThrow('injected failure');

  expect(await readSnapshot(context)).toEqual(expectedSnapshot);
});

it('deletes the rest and returns the error if one cache file cannot be deleted', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  context.fileSystem.writeFile('file:///cache/locked', new Uint8Array(1));
  await exportBytes(context);
  failOperation(context, 'locked');

  const errors = await deleteAllData(context, []);

  expect(errors).toEqual([new Error('injected failure')]);
  expect([...context.fileSystem.files.keys()]).toEqual(['file:///cache/locked']);
});
