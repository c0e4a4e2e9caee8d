import type {
  ClinicAppointment,
  DiaryEntry,
  DiaryPhoto,
  Pregnancy,
  WeightRecord,
} from '@/src/shared/domain/records';
import type { Table } from './sql';

export interface SettingRow {
  key: string;
  /** JSON. */
  value: string;
}

export const PREGNANCY_TABLE: Table<Pregnancy> = {
  name: 'pregnancy',
  columns: ['id', 'dueDate', 'basis', 'lmpDate', 'endDate', 'outcome', 'createdAt', 'updatedAt'],
};

export const ENTRY_TABLE: Table<DiaryEntry> = {
  name: 'diary_entry',
  columns: ['id', 'date', 'title', 'body', 'createdAt', 'updatedAt'],
};

export const PHOTO_TABLE: Table<DiaryPhoto> = {
  name: 'diary_photo',
  columns: ['id', 'entryId', 'kind', 'fileName', 'width', 'height', 'order'],
};

export const WEIGHT_TABLE: Table<WeightRecord> = {
  name: 'weight_record',
  columns: ['id', 'subject', 'date', 'value', 'note', 'createdAt', 'updatedAt'],
};

export const APPOINTMENT_TABLE: Table<ClinicAppointment> = {
  name: 'clinic_appointment',
  columns: ['id', 'date', 'time', 'title', 'note', 'createdAt', 'updatedAt'],
};

export const SETTINGS_TABLE: Table<SettingRow> = { name: 'settings', columns: ['key', 'value'] };
