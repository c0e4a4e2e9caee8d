import { v4 as createUuid } from 'uuid';
import type { PreviewOptions } from '@/dev/preview/previewOptions';
import type { Pregnancy } from '@/src/shared/domain/records';
import { EMPTY_RECORD_SET, type RecordSet } from '@/src/shared/domain/recordSet';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { DATABASE_NAME, openMigratedDatabase, type StorageServices } from '@/src/shared/storage/openStorage';
import { getPhotoDirectoryUri } from '@/src/shared/storage/photoFiles';
import { upsertRecordSet } from '@/src/shared/storage/recordSetRepository';
import { buildSampleAppointments } from './sampleAppointments';
import { buildSampleTimestamps, SAMPLE_DUE_DATE } from './sampleDates';
import { createSampleDiary } from './sampleDiary';
import { buildSampleWeights, SAMPLE_PREFERENCES } from './sampleWeights';

type Scenario = NonNullable<PreviewOptions['scenario']>;

async function createScenarioRecords(fileSystem: FileSystem, scenario: Scenario): Promise<RecordSet> {
  const pregnancy: Pregnancy = {
    id: createUuid(),
    dueDate: SAMPLE_DUE_DATE,
    basis: 'dueDate',
    lmpDate: null,
    endDate: null,
    outcome: null,
    ...buildSampleTimestamps('2025-02-08'),
  };
  if (scenario === 'empty') return { ...EMPTY_RECORD_SET, pregnancy };
  const scale = scenario === 'large' ? 10 : 1;
  return {
    ...(await createSampleDiary(fileSystem, scale)),
    pregnancy: { ...pregnancy, basis: 'lmp', lmpDate: '2025-01-03' },
    weights: buildSampleWeights(scale),
    appointments: buildSampleAppointments(),
    settings: { ...SAMPLE_PREFERENCES, lastBackupAt: '2025-06-13T09:00:00.000Z' },
  };
}

export async function seedScenario(
  { sqlite, fileSystem }: StorageServices,
  scenario: Scenario,
): Promise<void> {
  fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem));
  const records = await createScenarioRecords(fileSystem, scenario);
  const database = await openMigratedDatabase(sqlite, DATABASE_NAME);
  await upsertRecordSet(database, records);
  await database.close();
}
