import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { buildPregnancy } from './builders';

/** A pregnancy with no other records. */
export function buildRecordSet(overrides = {}) {
  return { ...EMPTY_RECORD_SET, pregnancy: buildPregnancy(), ...overrides };
}
