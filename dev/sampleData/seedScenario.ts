import type { PreviewOptions } from '@/dev/preview/previewOptions';
import type { StorageServices } from '@/src/shared/database/AppStorage';
import type { RecordRow } from '@/src/shared/database/RecordType';
import { addCalendarDays, type IsoDate } from '@/src/shared/dates/calendarDate';
import { upsertRecordSet } from '@/src/shared/records/recordSetRepository';
import {
  buildRecordLists,
  EMPTY_RECORD_SET,
  type RecordLists,
  type RecordSet,
} from '@/src/shared/records/recordTypes';
import { openAppDatabase } from '@/src/shared/recovery/openAppDatabase';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { SAMPLE_TODAY } from './sampleDates';
import {
  buildSamplePregnancy,
  createBornRecords,
  createSampleRecords,
  createTwinRecords,
  shiftIntoPast,
} from './samplePregnancies';

type Scenario = NonNullable<PreviewOptions['scenario']>;

const LOSS = { outcome: 'ended', endDate: '2025-06-24' } as const;

/** Returns the records of each of the scenario's pregnancies. */
async function createPregnancyRecords(
  fileSystem: FileSystem,
  scenario: Exclude<Scenario, 'empty'>,
): Promise<RecordLists[]> {
  switch (scenario) {
    case 'sample':
      return [await createSampleRecords(fileSystem, 1)];
    case 'large':
      return [await createSampleRecords(fileSystem, 10)];
    case 'twins':
      return [await createTwinRecords(fileSystem)];
    case 'born':
      return [await createBornRecords(fileSystem)];
    case 'ended':
      return [await createSampleRecords(fileSystem, 1, LOSS)];
    case 'second':
      return [
        shiftIntoPast(await createBornRecords(fileSystem), 980),
        shiftIntoPast(await createSampleRecords(fileSystem, 1, LOSS), 385),
        await createSampleRecords(fileSystem, 1),
      ];
    case 'large-three':
      return [
        shiftIntoPast(await createBornRecords(fileSystem, 10), 1400),
        shiftIntoPast(await createBornRecords(fileSystem, 10), 700),
        await createSampleRecords(fileSystem, 10),
      ];
  }
}

async function createScenarioRecords(fileSystem: FileSystem, scenario: Scenario): Promise<RecordSet> {
  if (scenario === 'empty') return { ...EMPTY_RECORD_SET, pregnancies: [buildSamplePregnancy()] };
  const pregnancies = await createPregnancyRecords(fileSystem, scenario);
  const lastBackupAt = `${addCalendarDays(getScenarioToday(scenario), -12)}T09:00:00.000Z`;
  return {
    ...buildRecordLists((key) => pregnancies.flatMap((records): RecordRow[] => records[key])),
    settings: { heightCm: 166, lastBackupAt },
  };
}

export function getScenarioToday(scenario: Scenario): IsoDate {
  return scenario === 'born' ? '2025-10-06' : SAMPLE_TODAY;
}

export async function seedScenario(services: StorageServices, scenario: Scenario): Promise<void> {
  const database = await openAppDatabase(services);
  await upsertRecordSet(database, await createScenarioRecords(services.fileSystem, scenario));
  await database.close();
}
