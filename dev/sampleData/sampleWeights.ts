import { v4 as createUuid } from 'uuid';
import { roundToDecimals } from '@/src/shared/measures/measures';
import { getDateOfGestDay } from '@/src/shared/pregnancy/gestation';
import type { WeightRecord, WeightSubject } from '@/src/shared/weights/weightRecord';
import { buildSampleTimestamps, SAMPLE_DUE_DATE } from './sampleDates';

const RECORD_COUNT = 60;
const FIRST_GEST_DAY = 36;
const LAST_GEST_DAY = 171;

const SCANS = [
  { gestDay: 113, value: 150, note: 'Private scan' },
  { gestDay: 143, value: 358, note: 'Anatomy scan' },
  { gestDay: 157, value: 507, note: 'Second look at the heart' },
  { gestDay: 171, value: 702, note: 'Growth scan' },
];

/** Keyed by the record's offset from the latest one. */
const MOTHER_NOTES: Record<number, string> = {
  0: 'At the clinic',
  3: 'After breakfast',
  9: 'New scales',
  30: 'Appetite is back',
};

function buildWeight(
  subject: WeightSubject,
  gestDay: number,
  value: number,
  note = '',
): Omit<WeightRecord, 'pregnancyId'> {
  const date = getDateOfGestDay(SAMPLE_DUE_DATE, gestDay);
  return {
    id: createUuid(),
    subject,
    babyNumber: subject === 'baby' ? 1 : null,
    date,
    value,
    note,
    ...buildSampleTimestamps(date),
  };
}

/** Nearly level through the first trimester, then about 0.4 kg a week, with a daily fluctuation. */
function estimateMotherWeight(gestDay: number): number {
  const trend = 59.2 + (gestDay - FIRST_GEST_DAY) * 0.014 + Math.max(gestDay - 91, 0) * 0.045;
  return trend + 0.05 * Math.sin(gestDay * 0.7) + 0.14 * Math.sin(gestDay * 0.19);
}

/** `scale` is 1 for `sample` and 10 for `large`. */
export function buildSampleWeights(pregnancyId: string, scale: number): WeightRecord[] {
  const motherCount = RECORD_COUNT * scale - SCANS.length;
  const motherWeights = Array.from({ length: motherCount }, (_, offset) => {
    const gestDay = LAST_GEST_DAY - (offset * (LAST_GEST_DAY - FIRST_GEST_DAY)) / (motherCount - 1);
    const value = roundToDecimals(estimateMotherWeight(gestDay), 1);
    return buildWeight('mother', Math.round(gestDay), value, MOTHER_NOTES[offset]);
  });
  return [
    ...motherWeights,
    ...SCANS.map(({ gestDay, value, note }) => buildWeight('baby', gestDay, value, note)),
  ].map((weight) => ({ ...weight, pregnancyId }));
}
