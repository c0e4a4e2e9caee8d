import { buildWeightRecord, PREGNANCY_ID } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { createTestStorage } from '@/tests/support/testStorage';
import { selectLatestMotherWeight, selectWeights } from './weightRepository';

const WEIGHTS = [
  buildWeightRecord({ value: 63, date: '2025-06-23', createdAt: '2025-06-23T20:00:00.000Z' }),
  buildWeightRecord({ value: 62, date: '2025-06-23', createdAt: '2025-06-23T08:00:00.000Z' }),
  buildWeightRecord({ value: 61, date: '2025-03-01', createdAt: '2025-06-24T08:00:00.000Z' }),
  buildWeightRecord({ value: 702, date: '2025-06-25', subject: 'baby' }),
];

async function runQuery(selectData, parameter) {
  const { storage } = await createTestStorage(buildRecordSet({ weights: WEIGHTS }));
  return storage.runOperation((database) => selectData(database, PREGNANCY_ID, parameter));
}

it('sorts one subject by date, then by creation', async () => {
  expect((await runQuery(selectWeights, 'mother')).map(({ value }) => value)).toEqual([61, 62, 63]);
});

it('selects the last record of the latest date', async () => {
  expect(await runQuery(selectLatestMotherWeight, '2025-06-25')).toMatchObject({ value: 63 });
});

it('selects null when every record is in the future', async () => {
  expect(await runQuery(selectLatestMotherWeight, '2025-02-01')).toBeNull();
});
