import { formatCount } from '@/src/shared/i18n/numbers';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { formatStoredValue } from '@/src/shared/measures/measureText';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { interpolateBand, type ReferenceBand } from './referenceBands';
import { getFractionalWeek } from './weightChart';
import type { WeightRecord } from './weightRecord';
import { formatWeight } from './weightText';

interface SummaryOptions {
  first: WeightRecord;
  latest: WeightRecord;
  weightCount: number;
  band: ReferenceBand;
  timeline: PregnancyTimeline;
  weightUnit: WeightUnit;
}

/** The graph for a screen reader: its size, both ends, and the usual range at the latest record. */
export function formatWeightChartSummary({
  first,
  latest,
  weightCount,
  band,
  timeline,
  weightUnit,
}: SummaryOptions): string {
  const measure = WEIGHT_MEASURES[latest.subject][weightUnit];
  const range = interpolateBand(band, getFractionalWeek(timeline.dueDate, latest.date));
  const formatPoint = (weight: WeightRecord): string =>
    `${formatWeight(weight, weightUnit)}, ${formatSpokenWeekLabel(timeline, weight.date)}`;
  return [
    `Graph of ${formatCount(weightCount, 'weight')} by week.`,
    weightCount > 1 && `First: ${formatPoint(first)}.`,
    `Latest: ${formatPoint(latest)}.`,
    range &&
      `Usual range then: ${formatStoredValue(measure, range.low)} to ${formatStoredValue(measure, range.high)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
