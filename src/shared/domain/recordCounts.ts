import type { RecordSet } from './recordSet';

export const RECORD_TABLES = ['entries', 'photos', 'weights', 'appointments'] as const;

export type RecordTable = (typeof RECORD_TABLES)[number];
export type RecordCounts = Record<RecordTable, number>;

export function countRecords({ entries, photos, weights, appointments }: RecordSet): RecordCounts {
  return {
    entries: entries.length,
    photos: photos.length,
    weights: weights.length,
    appointments: appointments.length,
  };
}
