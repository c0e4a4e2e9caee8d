import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import type { BloodPressure } from './bloodPressureRecord';

export type PressureValues = Pick<BloodPressure, 'systolic' | 'diastolic'>;

export type PressureLevel = 'high' | 'severe';

/** In mmHg; either number suffices. ACOG, 2019. */
export const PRESSURE_THRESHOLDS: Record<PressureLevel, PressureValues> = {
  high: { systolic: 140, diastolic: 90 },
  severe: { systolic: 160, diastolic: 110 },
};

/** Returns null below both thresholds. Such a reading gets no label, since symptoms matter at any reading. */
export function getPressureLevel({ systolic, diastolic }: PressureValues): PressureLevel | null {
  const reachesThreshold = (level: PressureLevel): boolean =>
    systolic >= PRESSURE_THRESHOLDS[level].systolic || diastolic >= PRESSURE_THRESHOLDS[level].diastolic;
  return (['severe', 'high'] as const).find(reachesThreshold) ?? null;
}

/** Returns the reading that is furthest above, or nearest below, either `severe` threshold; the later on a tie. */
export function findHighestReading(readings: readonly BloodPressure[]): BloodPressure | undefined {
  const { severe } = PRESSURE_THRESHOLDS;
  const getExcess = ({ systolic, diastolic }: PressureValues): number =>
    Math.max(systolic - severe.systolic, diastolic - severe.diastolic);
  return [...readings].sort((first, second) => getExcess(first) - getExcess(second)).at(-1);
}

/** Returns whether `date` is within a day of `today`. */
export function isRecentDate(date: IsoDate, today: IsoDate): boolean {
  return Math.abs(countDaysBetween(date, today)) <= 1;
}

/** Returns the highest recent reading, so that a lower repeat does not withdraw its advice, or else the last one. */
export function findAdvisedReading(
  readings: readonly BloodPressure[],
  today: IsoDate,
): BloodPressure | undefined {
  return findHighestReading(readings.filter(({ date }) => isRecentDate(date, today))) ?? readings.at(-1);
}
