import type { WeightRecord } from '@/src/shared/domain/records';
import type { Preferences } from '@/src/shared/domain/settings';

export const SAMPLE_PREFERENCES: Partial<Preferences> = { heightCm: 166, prePregnancyWeightKg: 59 };

/** `scale` is 1 for `sample` and 10 for `large`. */
export function buildSampleWeights(scale: number): WeightRecord[] {
  void scale;
  return [];
}
