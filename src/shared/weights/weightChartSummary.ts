import { t } from '@lingui/core/macro';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { formatStoredValue } from '@/src/shared/measures/measureText';
import { getFractionalWeek } from '@/src/shared/pregnancy/chartWeeks';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { interpolateBand, type ReferenceBand } from './referenceBands';
import type { ShownWeight } from './shownWeights';
import { WEIGHT_TYPE } from './weightRecord';
import { formatWeight, formatWeightWeek } from './weightText';

interface SummaryOptions {
  first: ShownWeight;
  /** Undefined if every weight is dated after today. */
  latest: ShownWeight | undefined;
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
  const measure = WEIGHT_MEASURES[first.subject][weightUnit];
  const formatPoint = (weight: ShownWeight): string =>
    joinLabels(formatWeight(weight, weightUnit), formatWeightWeek(timeline, weight, formatSpokenWeekLabel));
  const weights = WEIGHT_TYPE.formatCount(weightCount);
  const firstPoint = formatPoint(first);

  const sentences = [t`Graph of ${weights} by week.`];
  if (first !== latest) sentences.push(t`First: ${firstPoint}.`);
  if (!latest) return joinSentences(sentences);

  const latestPoint = formatPoint(latest);
  const range = interpolateBand(band, getFractionalWeek(timeline.dueDate, latest.date));
  sentences.push(t`Latest: ${latestPoint}.`);
  if (range) {
    const low = formatStoredValue(measure, range.low);
    const high = formatStoredValue(measure, range.high);
    sentences.push(t`Usual range then: ${low} to ${high}.`);
  }
  return joinSentences(sentences);
}
