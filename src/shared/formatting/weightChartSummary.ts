import { WEIGHT_MEASURES } from '@/src/shared/domain/measures';
import type { PregnancyTimeline } from '@/src/shared/domain/pregnancyPeriod';
import { interpolateBand, type ReferenceBand } from '@/src/shared/domain/referenceBands';
import type { WeightUnit } from '@/src/shared/domain/settings';
import { getFractionalWeek } from '@/src/shared/domain/weightChart';
import type { WeightRecord } from '@/src/shared/weights/weightRecord';
import { formatSpokenWeekLabel } from './gestationLabels';
import { formatStoredValue } from './measures';
import { formatCount } from './numbers';
import { formatWeight } from './weights';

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
