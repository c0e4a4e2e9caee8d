import { t } from '@lingui/core/macro';
import { convertToAmount, roundToDecimals, WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { formatAmount, formatStoredValue } from '@/src/shared/measures/measureText';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { WeightUnit } from '@/src/shared/settings/settings';
import type { WeightRecord, WeightSubject } from './weightRecord';

export function formatSubjectName(subject: WeightSubject): string {
  return subject === 'mother' ? t`Mother` : t`Baby`;
}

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

/** A baby's weight is an estimate unless it is dated on or after the birth. */
export function isEstimatedWeight(
  timeline: PregnancyTimeline,
  { subject, date }: Pick<WeightRecord, 'subject' | 'date'>,
): boolean {
  const isBorn =
    getPregnancyPolicy(timeline).isBirthVisible && timeline.endDate !== null && date >= timeline.endDate;
  return subject === 'baby' && !isBorn;
}

/** "Mother", "Baby, estimated" or, from the birth on, "Baby" */
export function formatWeightSubject(
  timeline: PregnancyTimeline,
  weight: Pick<WeightRecord, 'subject' | 'date'>,
): string {
  return isEstimatedWeight(timeline, weight) ? t`Baby, estimated` : formatSubjectName(weight.subject);
}
