import { APPOINTMENT_TYPE, type ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { BABY_TYPE, type Baby } from '@/src/shared/babies/babyRecord';
import { BLOOD_PRESSURE_TYPE, type BloodPressure } from '@/src/shared/bloodPressure/bloodPressureRecord';
import { BOOK_DESIGN_TYPE, type BookDesign } from '@/src/shared/bookDesign/bookDesignRecord';
import { CLINIC_CONTACT_TYPE, type ClinicContact } from '@/src/shared/clinicContact/clinicContactRecord';
import { CONTRACTION_TYPE, type Contraction } from '@/src/shared/contractions/contractionRecord';
import { WATER_BREAK_TYPE, type WaterBreak } from '@/src/shared/contractions/waterBreakRecord';
import type { RecordRow, RecordType } from '@/src/shared/database/RecordType';
import { ENTRY_TYPE, PHOTO_TYPE, type DiaryEntry, type DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { DRAFT_TYPE, type DraftRow } from '@/src/shared/diary/draftRecord';
import { BAG_ITEM_TYPE, type BagItem } from '@/src/shared/hospitalBag/bagItemRecord';
import { SAVED_DATE_TYPE, type SavedDate } from '@/src/shared/keyDates/savedDateRecord';
import { MOVEMENT_SESSION_TYPE, type MovementSession } from '@/src/shared/movements/movementSessionRecord';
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
  savedDates: SavedDate[];
  bloodPressures: BloodPressure[];
  contractions: Contraction[];
  waterBreaks: WaterBreak[];
  movementSessions: MovementSession[];
  bagItems: BagItem[];
  clinicContacts: ClinicContact[];
  bookDesigns: BookDesign[];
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
  savedDates: SAVED_DATE_TYPE,
  bloodPressures: BLOOD_PRESSURE_TYPE,
  contractions: CONTRACTION_TYPE,
  waterBreaks: WATER_BREAK_TYPE,
  movementSessions: MOVEMENT_SESSION_TYPE,
  bagItems: BAG_ITEM_TYPE,
  clinicContacts: CLINIC_CONTACT_TYPE,
  bookDesigns: BOOK_DESIGN_TYPE,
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
