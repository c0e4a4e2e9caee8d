import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { WEIGHT_TYPE } from '@/src/shared/weights/weightRecord';
import { buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { createTestStorage } from '@/tests/support/testStorage';
import { saveVersionedRow } from './versionedRows';

const weight = buildWeightRecord({ updatedAt: '2025-06-25T10:00:00.000Z' });

async function saveWeight(changes, now) {
  const { storage } = await createTestStorage(buildRecordSet({ weights: [weight] }));
  await storage.runOperation((database) =>
    saveVersionedRow(database, WEIGHT_TYPE, { ...weight, ...changes }, new Date(now)),
  );
  return (await storage.runOperation(selectRecordSet)).weights[0];
}

it('sets updatedAt of a changed row to the current time', async () => {
  expect(await saveWeight({ value: 61 }, '2025-06-25T11:00:00Z')).toMatchObject({
    createdAt: weight.createdAt,
    updatedAt: '2025-06-25T11:00:00.000Z',
  });
});

it('advances updatedAt after the clock was set back', async () => {
  expect((await saveWeight({ value: 61 }, '2025-06-25T09:30:00Z')).updatedAt).toBe(
    '2025-06-25T10:00:00.001Z',
  );
});

it('keeps updatedAt of an unchanged row', async () => {
  expect((await saveWeight({}, '2025-06-25T11:00:00Z')).updatedAt).toBe('2025-06-25T10:00:00.000Z');
});
