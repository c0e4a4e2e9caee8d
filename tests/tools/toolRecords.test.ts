import { deleteRow } from '@/src/shared/database/sql';
import { PREGNANCY_TYPE } from '@/src/shared/pregnancy/pregnancyRecord';
import { listRows } from '@/src/shared/records/recordReferences';
import {
  createArchiveBytes,
  createBackupContext,
  MERGE,
  readSnapshot,
  REPLACE,
  restoreBytes,
} from '@/tests/support/archives';
import { PREGNANCY_ID } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { buildToolRecords } from '@/tests/support/buildToolRecords';

const toolRecords = buildToolRecords(PREGNANCY_ID);
const records = buildRecordSet(toolRecords);

it.each([
  ['Replace all', REPLACE],
  ['Merge', MERGE],
])('come back from a full backup through %s', async (_, choice) => {
  const context = await createBackupContext(buildRecordSet());

  await restoreBytes(context, await createArchiveBytes(records), choice);

  expect(await readSnapshot(context)).toMatchObject(toolRecords);
});

it('are deleted with their pregnancy', async () => {
  const context = await createBackupContext(records);

  await context.storage.runOperation((database) => deleteRow(database, PREGNANCY_TYPE, PREGNANCY_ID));

  expect(listRows(await readSnapshot(context))).toEqual([]);
});
