import { replacePregnancyId } from '@/src/shared/records/recordReferences';
import { buildRecordLists, EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { buildPregnancy } from './builders';

/** One pregnancy, or `pregnancies`, with no other records than those given. */
export function buildRecordSet({ pregnancy = buildPregnancy(), ...overrides } = {}) {
  return { ...EMPTY_RECORD_SET, pregnancies: [pregnancy], ...overrides };
}

/** Returns one record set that holds the records of all `recordSets`. */
export function combineRecordSets(...recordSets) {
  return { ...buildRecordLists((key) => recordSets.flatMap((records) => records[key])), settings: {} };
}

/** Gives the pregnancy of `records` the id `pregnancyId`, in its records too. */
export function assignPregnancyId(records, pregnancyId) {
  return { ...records, ...replacePregnancyId(records, records.pregnancies[0].id, pregnancyId) };
}
