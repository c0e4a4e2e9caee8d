import { t } from '@lingui/core/macro';
import { formatTime } from '@/src/shared/dates/dateText';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { formatLength, formatStoredValue } from '@/src/shared/measures/measureText';
import type { WeightUnit } from '@/src/shared/settings/settings';
import type { BabyFields } from './babyRecord';
import { formatBabyNames } from './babyText';

export interface BirthFigure {
  value: string;
  label: string;
}

export interface BirthFormatOptions {
  weightUnit: WeightUnit;
  uses24HourClock: boolean;
}

export function formatBirthHeading(babies: readonly BabyFields[]): string {
  return formatBabyNames(babies) || (babies.length > 1 ? t`Little ones` : t`Little one`);
}

/** Returns those of the time, the weight and the length that are known. */
export function listBirthFigures(
  { birthTime, birthWeightGrams, birthLengthCm }: BabyFields,
  { weightUnit, uses24HourClock }: BirthFormatOptions,
): BirthFigure[] {
  return [
    { value: birthTime && formatTime(birthTime, uses24HourClock), label: t`time` },
    {
      value: birthWeightGrams && formatStoredValue(WEIGHT_MEASURES.baby[weightUnit], birthWeightGrams),
      label: t`weight`,
    },
    { value: birthLengthCm && formatLength(birthLengthCm, weightUnit), label: t`length` },
  ].flatMap(({ value, label }) => (value ? { value, label } : []));
}
