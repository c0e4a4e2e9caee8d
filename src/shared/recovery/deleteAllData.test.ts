import { upsertRecordSet } from '@/src/shared/records/recordSetRepository';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import {
  buildFullRecordSet,
  createBackupContext,
  exportBytes,
  readSnapshot,
  stageBytes,
} from '@/tests/support/archives';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { relaunchStorage } from '@/tests/support/testStorage';
import { deleteAllData } from './deleteAllData';
import { replaceDatabase } from './replaceDatabase';

function failOperation(context, text) {
  context.disk.beforeOperation = ({ description }) => {
    if (description.includes(text)) throw new Error('injected failure');
  };
}

/** Returns the content of every file and database, as text. */
function readDiskText({ fileSystem, sqlite }) {
  const contents = [
    ...fileSystem.files.values(),
    ...sqlite.listDatabases().map((name) => sqlite.exportDatabase(name)),
  ];
  return Buffer.concat(contents).toString();
}

it('deletes every record', async () => {
  const context = await createBackupContext(buildFullRecordSet());

  await deleteAllData(context, context.storage);

  expect(await readSnapshot(context)).toEqual(EMPTY_RECORD_SET);
});

it('deletes photos, staged photos and the cache', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  await stageBytes(context, await exportBytes(context));

  await deleteAllData(context, context.storage);

  expect([...context.fileSystem.files.keys()]).toEqual([]);
});

it('deletes a database that was set aside', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  await replaceDatabase(context, context.storage, true);

  await deleteAllData(context, context.storage);

  expect(context.sqlite.listDatabases()).toEqual([]);
});

it('works on a full disk', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  context.disk.availableByteCount = 0;

  await deleteAllData(context, context.storage);

  expect(readDiskText(context)).toBe('');
});

it('leaves everything or nothing after a kill at any operation and a launch', async () => {
  const records = buildFullRecordSet();
  const expectedSnapshot = await readSnapshot(await createBackupContext(records));
  const outcomes = [];

  for (let allowedCount = 0; outcomes.at(-1) !== 'completed'; allowedCount++) {
    const context = await createBackupContext(records);
    await exportBytes(context);
    let operationCount = 0;
    context.disk.beforeOperation = () => {
      if (operationCount++ >= allowedCount) throw new Error('killed');
    };
    const errors = await deleteAllData(context, context.storage).catch(() => null);
    const relaunched = await relaunchStorage(context);

    if (errors === null) expect(await readSnapshot(relaunched)).toEqual(expectedSnapshot);
    else
      expect([relaunched.fileSystem.files.size, readDiskText(relaunched).includes('First scan')]).toEqual([
        0,
        false,
      ]);
    outcomes.push(errors === null ? 'refused' : errors.length > 0 ? 'interrupted' : 'completed');
  }

  expect(new Set(outcomes)).toEqual(new Set(['refused', 'interrupted', 'completed']));
});

it('deletes the rest and returns the error if one cache file cannot be deleted', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  context.fileSystem.writeFile('file:///cache/locked', new Uint8Array(1));
  await exportBytes(context);
  failOperation(context, 'locked');

  const errors = await deleteAllData(context, context.storage);

  expect([errors, [...context.fileSystem.files.keys()]]).toEqual([
    [new Error('injected failure')],
    ['file:///cache/locked'],
  ]);
});

it('keeps records that were added after old photos could not be deleted', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  failOperation(context, 'deletePath');
  await deleteAllData(context, context.storage);
  const records = buildRecordSet();
  await context.storage.runOperation((database) => upsertRecordSet(database, records));

  expect(await readSnapshot(await relaunchStorage(context))).toEqual(records);
});
