import { v4 as createUuid } from 'uuid';
import type { PreviewOptions } from '@/dev/preview/previewOptions';
import type { StorageServices } from '@/src/shared/database/AppStorage';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { upsertRecordSet } from '@/src/shared/records/recordSetRepository';
import { EMPTY_RECORD_SET, type RecordSet } from '@/src/shared/records/recordTypes';
import { openAppDatabase } from '@/src/shared/recovery/openAppDatabase';
import type { FileSystem } from '@/src/shared/services/FileSystem';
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

export async function seedScenario(services: StorageServices, scenario: Scenario): Promise<void> {
  const database = await openAppDatabase(services);
  await upsertRecordSet(database, await createScenarioRecords(services.fileSystem, scenario));
  await database.close();
}
