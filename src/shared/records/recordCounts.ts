import { formatRowCount } from '@/src/shared/database/RecordType';
import { mapRecordTypes, RECORD_KEYS, RECORD_TYPES, type RecordKey, type RecordLists } from './recordTypes';

export type RecordCounts = Record<RecordKey, number>;

export function countRecords(records: RecordLists): RecordCounts {
  return mapRecordTypes((key) => records[key].length);
}

/** Returns "3 entries" and the like, for each count that is not zero. */
export function formatRecordCounts(counts: RecordCounts): string[] {
  return RECORD_KEYS.filter((key) => counts[key] > 0).map((key) =>
    formatRowCount(RECORD_TYPES[key], counts[key]),
  );
}
