import { mapRecordTypes, RECORD_KEYS, RECORD_TYPES, type RecordKey, type RecordLists } from './recordTypes';

export type RecordCounts = Record<RecordKey, number>;

export function countRecords(records: RecordLists): RecordCounts {
  return mapRecordTypes((key) => records[key].length);
}

/** The types that the user thinks of as collections. */
export const COLLECTION_KEYS = RECORD_KEYS.filter((key) => !RECORD_TYPES[key].isDetail);

/** Returns "3 entries" and the like, for each count that is not zero. */
export function formatRecordCounts(counts: RecordCounts, keys = COLLECTION_KEYS): string[] {
  return keys.filter((key) => counts[key] > 0).map((key) => RECORD_TYPES[key].formatCount(counts[key]));
}
