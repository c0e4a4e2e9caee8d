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
