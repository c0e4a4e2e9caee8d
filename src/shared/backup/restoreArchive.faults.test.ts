import {
  buildFullRecordSet,
  createArchiveBytes,
  createBackupContext,
  listDocumentUris,
  MERGE,
  readSnapshot,
  REPLACE,
  restoreBytes,
} from '@/tests/support/archives';
import { relaunchStorage } from '@/tests/support/testStorage';

const localRecords = buildFullRecordSet();

/** Whether the operation at `index` fails, given the index of the first failure. */
const FAULT_MODES = {
  'one failure': (index, failureIndex) => index === failureIndex,
  'two failures in a row': (index, failureIndex) => index === failureIndex || index === failureIndex + 1,
  'a kill, so no cleanup': (index, failureIndex) => index >= failureIndex,
};

async function runRestore(bytes, choice, shouldFail) {
  const context = await createBackupContext(localRecords);
  let operationCount = 0;
  context.disk.beforeOperation = () => {
    if (shouldFail(operationCount++)) throw new Error('injected failure');
  };
  const hasSucceeded = await restoreBytes(context, bytes, choice).then(
    () => true,
    () => false,
  );
  context.disk.beforeOperation = () => undefined;
  return { context, hasSucceeded, operationCount };
}

describe.each([
  ['fullBackup', REPLACE],
  ['fullBackup', MERGE],
  ['epub', REPLACE],
])('restoring a %s with %o', (type, choice) => {
  it.each(Object.keys(FAULT_MODES))(
    'leaves exactly the old or the new data after %s at any operation',
    async (faultMode) => {
      const bytes = await createArchiveBytes(buildFullRecordSet(), type);
      const oldSnapshot = await readSnapshot(await createBackupContext(localRecords));
      const faultlessRun = await runRestore(bytes, choice, () => false);
      const newSnapshot = await readSnapshot(faultlessRun.context);
      const outcomes = new Set();

      for (let failureIndex = 0; failureIndex < faultlessRun.operationCount; failureIndex++) {
        const run = await runRestore(bytes, choice, (index) => FAULT_MODES[faultMode](index, failureIndex));
        const context = await relaunchStorage(run.context);
        const expectedSnapshot = run.hasSucceeded ? newSnapshot : oldSnapshot;
        expect([failureIndex, await readSnapshot(context)]).toEqual([failureIndex, expectedSnapshot]);
        expect(listDocumentUris(context)).toHaveLength(expectedSnapshot.photos.length);
        expect(context.sqlite.listDatabases()).toEqual(['tenmoon.db']);
        outcomes.add(run.hasSucceeded);
      }

      expect(outcomes).toEqual(new Set([false, true]));
    },
  );
});

it('ignores the staged rows of a killed restore', async () => {
  const context = await createBackupContext(localRecords);
  let isKilled = false;
  context.disk.beforeOperation = ({ description }) => {
    isKilled ||= description.includes('ATTACH');
    if (isKilled) throw new Error('injected failure');
  };
  await restoreBytes(context, await createArchiveBytes(buildFullRecordSet())).catch(() => undefined);
  context.disk.beforeOperation = () => undefined;
  const records = buildFullRecordSet();

  await restoreBytes(context, await createArchiveBytes(records));

  expect((await readSnapshot(context)).entries).toEqual(records.entries);
});
