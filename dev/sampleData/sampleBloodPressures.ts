import { v4 as createUuid } from 'uuid';
import type { BloodPressure } from '@/src/shared/bloodPressure/bloodPressureRecord';
import { getDateOfGestDay } from '@/src/shared/pregnancy/gestation';
import { buildSampleTimestamps, SAMPLE_DUE_DATE } from './sampleDates';

const RECORD_COUNT = 14;
const FIRST_GEST_DAY = 120;
const LAST_GEST_DAY = 172;

/** Keyed by the record's offset from the latest one. */
const NOTES: Record<number, string> = { 1: 'After a walk', 4: 'At the clinic' };

/** `scale` is 1 for `sample` and 10 for `large`. */
export function buildSampleBloodPressures(pregnancyId: string, scale: number): BloodPressure[] {
  const recordCount = RECORD_COUNT * scale;
  return Array.from({ length: recordCount }, (_, offset) => {
    const gestDay = LAST_GEST_DAY - (offset * (LAST_GEST_DAY - FIRST_GEST_DAY)) / (recordCount - 1);
    const date = getDateOfGestDay(SAMPLE_DUE_DATE, Math.round(gestDay));
    const trend = (gestDay - LAST_GEST_DAY) * 0.15;
    return {
      id: createUuid(),
      pregnancyId,
      date,
      time: offset % 3 === 1 ? '19:40' : '08:05',
      systolic: Math.round(124 + trend + 4 * Math.sin(offset * 1.9)),
      diastolic: Math.round(78 + trend / 2 + 3 * Math.sin(offset * 1.3)),
      note: NOTES[offset] ?? '',
      ...buildSampleTimestamps(date),
    };
  });
}
