import { APPOINTMENT_TYPE, type ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { BABY_TYPE, type Baby } from '@/src/shared/babies/babyRecord';
import type { RecordRow, RecordType } from '@/src/shared/database/RecordType';
import { ENTRY_TYPE, PHOTO_TYPE, type DiaryEntry, type DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { DRAFT_TYPE, type DraftRow } from '@/src/shared/diary/draftRecord';
import { PREGNANCY_TYPE, type Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { Settings } from '@/src/shared/settings/settings';
import { WEIGHT_TYPE, type WeightRecord } from '@/src/shared/weights/weightRecord';

export interface RecordLists {
  pregnancies: Pregnancy[];
  babies: Baby[];
  entries: DiaryEntry[];
  photos: DiaryPhoto[];
  drafts: DraftRow[];
  weights: WeightRecord[];
  appointments: ClinicAppointment[];
}

/** Everything that a full backup holds. `settings` has only the keys that are stored. */
export interface RecordSet extends RecordLists {
  settings: Partial<Settings>;
}

export type RecordKey = keyof RecordLists;

/** Each type follows the types that it references. */
export const RECORD_TYPES: Record<RecordKey, RecordType> = {
  pregnancies: PREGNANCY_TYPE,
  babies: BABY_TYPE,
  entries: ENTRY_TYPE,
  photos: PHOTO_TYPE,
  drafts: DRAFT_TYPE,
  weights: WEIGHT_TYPE,
  appointments: APPOINTMENT_TYPE,
} satisfies { [Key in RecordKey]: RecordType<RecordLists[Key][number]> };

export const RECORD_KEYS = Object.keys(RECORD_TYPES) as RecordKey[];

/** Returns an object with the result of `getValue` for each record type. */
export function mapRecordTypes<Value>(getValue: (key: RecordKey) => Value): Record<RecordKey, Value> {
  return Object.fromEntries(RECORD_KEYS.map((key) => [key, getValue(key)])) as Record<RecordKey, Value>;
}

/** `getRows` must return rows of the type that `key` names. */
export function buildRecordLists(getRows: (key: RecordKey) => RecordRow[]): RecordLists {
  return mapRecordTypes(getRows) as RecordLists;
}

/** As `buildRecordLists`, for one type at a time. */
export async function readRecordLists(
  readRows: (key: RecordKey) => Promise<RecordRow[]>,
): Promise<RecordLists> {
  const lists = mapRecordTypes((): RecordRow[] => []);
  for (const key of RECORD_KEYS) lists[key] = await readRows(key);
  return lists as RecordLists;
}

export const EMPTY_RECORD_SET: RecordSet = { ...buildRecordLists(() => []), settings: {} };
