import { t } from '@lingui/core/macro';
import { convertToAmount, roundToDecimals, WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { formatAmount, formatStoredValue } from '@/src/shared/measures/measureText';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { formatMotherWeekLabel } from '@/src/shared/pregnancy/motherWeekLabel';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { isEstimatedWeight, type ShownWeight } from './shownWeights';
import type { WeightRecord } from './weightRecord';

type WeightValue = Pick<WeightRecord, 'subject' | 'value'>;

/** "64.8 kg", "142.9 lb", "1,250 g" or "2 lb 12.1 oz" */
export function formatWeight({ subject, value }: WeightValue, weightUnit: WeightUnit): string {
  return formatStoredValue(WEIGHT_MEASURES[subject][weightUnit], value);
}

/** "+3.5 kg", "−0.7 kg" or "0.0 kg". It subtracts the displayed amounts, so it agrees with the list. */
export function formatWeightChange(first: WeightValue, later: WeightValue, weightUnit: WeightUnit): string {
  const measure = WEIGHT_MEASURES[later.subject][weightUnit];
  const difference = convertToAmount(measure, later.value) - convertToAmount(measure, first.value);
  const magnitudeText = formatAmount(measure, roundToDecimals(Math.abs(difference), measure.decimalCount));
  if (difference === 0) return magnitudeText;
  return `${difference > 0 ? '+' : '−'}${magnitudeText}`;
}

/** "Your weight", "Pip, estimated", "Pip, at birth" or, after the birth, "Pip" */
export function formatWeightOwner(
  timeline: PregnancyTimeline,
  weight: ShownWeight,
  babyLabel: string,
): string {
  if (weight.subject === 'mother') return t`Your weight`;
  if (weight.isBirthWeight) return t`${babyLabel}, at birth`;
  return isEstimatedWeight(timeline, weight) ? t`${babyLabel}, estimated` : babyLabel;
}

export function formatWeightWeek(
  timeline: PregnancyTimeline,
  { subject, date }: Pick<ShownWeight, 'subject' | 'date'>,
  formatLabel = formatWeekLabel,
): string {
  return subject === 'baby'
    ? formatLabel(timeline, date)
    : formatMotherWeekLabel(timeline, date, formatLabel);
}
