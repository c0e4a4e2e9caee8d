import type { ClinicAppointment, DiaryEntry, DiaryPhoto, Pregnancy, WeightRecord } from './records';
import type { Settings } from './settings';

/** Every stored row except drafts. `settings` holds only the keys that are stored. */
export interface RecordSet {
  pregnancy: Pregnancy | null;
  entries: DiaryEntry[];
  photos: DiaryPhoto[];
  weights: WeightRecord[];
  appointments: ClinicAppointment[];
  settings: Partial<Settings>;
}

export const EMPTY_RECORD_SET: RecordSet = {
  pregnancy: null,
  entries: [],
  photos: [],
  weights: [],
  appointments: [],
  settings: {},
};
