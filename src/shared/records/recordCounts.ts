import { t } from '@lingui/core/macro';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { mapRecordTypes, RECORD_KEYS, RECORD_TYPES, type RecordKey, type RecordLists } from './recordTypes';

export type RecordCounts = Record<RecordKey, number>;

export function countRecords(records: RecordLists): RecordCounts {
  return mapRecordTypes((key) => records[key].length);
}

/** "3 entries" */
export function formatRecordCount(key: RecordKey, count: number): string {
  const countText = formatInteger(count);
  const noun = RECORD_TYPES[key].formatNoun(count);
  return t`${countText} ${noun}`;
}

/** Returns "3 entries" and the like, for each count that is not zero. */
export function formatRecordCounts(counts: RecordCounts): string[] {
  return RECORD_KEYS.filter((key) => counts[key] > 0).map((key) => formatRecordCount(key, counts[key]));
}
