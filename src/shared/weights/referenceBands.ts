import type { NumberRange } from '@/src/shared/measures/measures';
import { DAYS_PER_WEEK, DUE_GEST_DAY, SECOND_TRIMESTER_WEEK } from '@/src/shared/pregnancy/gestation';

/** The usual range at `week`, which may be fractional. */
interface BandPoint {
  week: number;
  low: number;
  high: number;
  median?: number;
}

/** Sorted by week. The band is linear between its points, and undefined outside them. */
export type ReferenceBand = readonly BandPoint[];

const DUE_WEEK = DUE_GEST_DAY / DAYS_PER_WEEK;
const FIRST_TRIMESTER_GAIN_KG: NumberRange = { min: 0.5, max: 2 };

/** The gain by 40w0d with one baby, by BMI before pregnancy. Institute of Medicine, 2009. */
function getTotalGainKg(bmi: number): NumberRange {
  if (bmi < 18.5) return { min: 12.5, max: 18 };
  if (bmi < 25) return { min: 11.5, max: 16 };
  if (bmi < 30) return { min: 7, max: 11.5 };
  return { min: 5, max: 9 };
}

function calculateBmi(heightCm: number, weightKg: number): number {
  // Dividing by squared meters would put 64 kg at 160 cm just under a BMI of 25.
  return (weightKg * 10_000) / heightCm ** 2;
}

/** The Institute of Medicine's provisional total for twins, as published in each unit. It has none below a BMI of 18.5. */
export function getTwinTotalGain(
  heightCm: number,
  prePregnancyWeightKg: number,
): Record<'kg' | 'lb', NumberRange> | null {
  const bmi = calculateBmi(heightCm, prePregnancyWeightKg);
  if (bmi < 18.5) return null;
  if (bmi < 25) return { kg: { min: 17, max: 25 }, lb: { min: 37, max: 54 } };
  if (bmi < 30) return { kg: { min: 14, max: 23 }, lb: { min: 31, max: 50 } };
  return { kg: { min: 11, max: 19 }, lb: { min: 25, max: 42 } };
}

/** The total by BMI before pregnancy, which has no lower bound from a BMI of 30. JSOG, 2021. */
export function getJapanTotalGainKg(
  heightCm: number,
  prePregnancyWeightKg: number,
): { min: number | null; max: number } {
  const bmi = calculateBmi(heightCm, prePregnancyWeightKg);
  if (bmi < 18.5) return { min: 12, max: 15 };
  if (bmi < 25) return { min: 10, max: 13 };
  if (bmi < 30) return { min: 7, max: 10 };
  return { min: null, max: 5 };
}

/** Returns a single point at 40w0d, since the guide has no weekly figures, or none without a lower bound. */
export function buildJapanWeightBand(heightCm: number, prePregnancyWeightKg: number): ReferenceBand {
  const { min, max } = getJapanTotalGainKg(heightCm, prePregnancyWeightKg);
  return min === null
    ? []
    : [{ week: DUE_WEEK, low: prePregnancyWeightKg + min, high: prePregnancyWeightKg + max }];
}

/** Returns the mother's usual weight in kilograms, from day 0 to 40w0d. */
export function buildWeightGainBand(heightCm: number, prePregnancyWeightKg: number): ReferenceBand {
  const bmi = calculateBmi(heightCm, prePregnancyWeightKg);
  const gains = [
    { week: 0, min: 0, max: 0 },
    { week: SECOND_TRIMESTER_WEEK, ...FIRST_TRIMESTER_GAIN_KG },
    { week: DUE_WEEK, ...getTotalGainKg(bmi) },
  ];
  return gains.map(({ week, min, max }) => ({
    week,
    low: prePregnancyWeightKg + min,
    high: prePregnancyWeightKg + max,
  }));
}

/** Returns null when `week` is outside the band. */
export function interpolateBand(band: ReferenceBand, week: number): BandPoint | null {
  const nextIndex = band.findIndex((point) => point.week >= week);
  const [previous, next] = [band[nextIndex - 1], band[nextIndex]];
  if (next?.week === week) return next;
  if (!previous || !next) return null;
  const fraction = (week - previous.week) / (next.week - previous.week);
  const interpolateValue = (from: number, to: number): number => from + (to - from) * fraction;
  return {
    week,
    low: interpolateValue(previous.low, next.low),
    high: interpolateValue(previous.high, next.high),
    median: previous.median && next.median && interpolateValue(previous.median, next.median),
  };
}

/** Returns the part of `band` within `weeks`. */
export function clipBand(band: ReferenceBand, weeks: NumberRange): ReferenceBand {
  if (weeks.min >= weeks.max) return [];
  const innerPoints = band.filter(({ week }) => week > weeks.min && week < weeks.max);
  return [interpolateBand(band, weeks.min), ...innerPoints, interpolateBand(band, weeks.max)].filter(
    (point) => point !== null,
  );
}
