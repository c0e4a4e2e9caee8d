import { v4 as createUuid } from 'uuid';
import { getBabyFields, type Baby, type BabyNumber } from '@/src/shared/babies/babyRecord';
import type { RecordRow } from '@/src/shared/database/RecordType';
import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import { getBirthEntryId } from '@/src/shared/diary/birthEntry';
import { createPregnancy, type Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { buildRecordLists, EMPTY_RECORD_SET, type RecordLists } from '@/src/shared/records/recordTypes';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlValue } from '@/src/shared/services/Sqlite';
import type { WeightRecord } from '@/src/shared/weights/weightRecord';
import { buildSampleAppointments, buildSampleSavedDates } from './sampleAppointments';
import { buildSampleBloodPressures } from './sampleBloodPressures';
import { buildSampleTimestamps, SAMPLE_DUE_DATE } from './sampleDates';
import { createSampleDiary, createSampleEntry } from './sampleDiary';
import { buildSampleWeights } from './sampleWeights';

export function buildSamplePregnancy(fields: Partial<Pregnancy> = {}): Pregnancy {
  return createPregnancy({
    id: createUuid(),
    dueDate: SAMPLE_DUE_DATE,
    ...buildSampleTimestamps('2025-02-08'),
    ...fields,
  });
}

function buildSampleBaby(pregnancyId: string, babyNumber: BabyNumber, fields: Partial<Baby>): Baby {
  return { ...getBabyFields([], pregnancyId, babyNumber), ...buildSampleTimestamps('2025-05-26'), ...fields };
}

/** A pregnancy in week 24, with `scale` times the records of `sample`. */
export async function createSampleRecords(
  fileSystem: FileSystem,
  scale: number,
  fields: Partial<Pregnancy> = {},
): Promise<RecordLists> {
  const pregnancy = buildSamplePregnancy({
    basis: 'lmp',
    lmpDate: '2025-01-03',
    prePregnancyWeightKg: 59,
    ...fields,
  });
  return {
    ...EMPTY_RECORD_SET,
    ...(await createSampleDiary(fileSystem, pregnancy.id, scale)),
    pregnancies: [pregnancy],
    weights: buildSampleWeights(pregnancy.id, scale),
    bloodPressures: buildSampleBloodPressures(pregnancy.id, scale),
    appointments: buildSampleAppointments(pregnancy.id),
    savedDates: buildSampleSavedDates(pregnancy.id),
  };
}

export async function createTwinRecords(fileSystem: FileSystem): Promise<RecordLists> {
  const id = createUuid();
  const records = await createSampleRecords(fileSystem, 1, { id, activeBabies: 'both' });
  const secondWeights = records.weights
    .filter(({ subject }) => subject === 'baby')
    .map((weight): WeightRecord => ({
      ...weight,
      id: createUuid(),
      babyNumber: 2,
      value: Math.round(weight.value * 0.87),
    }));
  return {
    ...records,
    babies: [buildSampleBaby(id, 1, { name: 'Pip' }), buildSampleBaby(id, 2, { name: 'Dot' })],
    weights: [...records.weights, ...secondWeights],
  };
}

export async function createBornRecords(fileSystem: FileSystem, scale = 1): Promise<RecordLists> {
  const id = createUuid();
  const records = await createSampleRecords(fileSystem, scale, {
    id,
    outcome: 'birth',
    endDate: '2025-10-03',
  });
  const { entry, photos } = await createSampleEntry(fileSystem, id, ['2025-10-03', '', '', ['sea']], 0);
  const entryId = getBirthEntryId(id);
  return {
    ...records,
    babies: [
      buildSampleBaby(id, 1, { name: 'Hana', birthTime: '04:12', birthWeightGrams: 3240, birthLengthCm: 50 }),
    ],
    entries: [...records.entries, { ...entry, id: entryId }],
    photos: [...records.photos, ...photos.map((photo) => ({ ...photo, entryId }))],
  };
}

/** Moves every calendar date of `records` back by `dayCount`. */
export function shiftIntoPast(records: RecordLists, dayCount: number): RecordLists {
  const shiftValue = (value: SqlValue): SqlValue =>
    typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) ? addCalendarDays(value, -dayCount) : value;
  const shiftRow = (row: RecordRow): RecordRow =>
    Object.fromEntries(
      Object.entries(row).map(([column, value]) => [column, shiftValue(value)]),
    ) as RecordRow;
  return buildRecordLists((key) => records[key].map(shiftRow));
}
