import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { buildWeightChartData, getVisibleBand } from '@/src/shared/weights/weightChart';
import { formatWeightChartSummary } from '@/src/shared/weights/weightChartSummary';
import type { WeightRecord } from '@/src/shared/weights/weightRecord';
import { formatWeight } from '@/src/shared/weights/weightText';
import { BandLegend } from './BandLegend';
import { WeightChart } from './WeightChart';
import { WeightHeadline } from './WeightHeadline';

const CARD_PADDING = SPACING.lg;

interface WeightChartCardProps {
  /** One subject's records, sorted by date. */
  weights: WeightRecord[];
  width: number;
}

export function WeightChartCard({ weights, width }: WeightChartCardProps): ReactElement | null {
  const timeline = usePregnancy();
  const { areReferencesVisible } = usePregnancyPolicy();
  const settings = useSettings();
  const today = useToday();
  const [first, latest] = [weights[0], weights.at(-1)];
  if (!first || !latest) return null;

  const { subject } = latest;
  const { weightUnit } = settings;
  const band = getVisibleBand(subject, timeline, settings);
  const measure = WEIGHT_MEASURES[subject][weightUnit];
  return (
    <Card style={styles.card}>
      <WeightHeadline first={first} latest={latest} />
      <WeightChart
        data={buildWeightChartData({ weights, measure, band, timeline, today })}
        width={width - 2 * CARD_PADDING}
        summary={formatWeightChartSummary({
          first,
          latest,
          weightCount: weights.length,
          band,
          timeline,
          weightUnit,
        })}
        formatPointLabel={(weight) =>
          joinDetails(
            formatWeight(weight, weightUnit),
            formatMonthDay(weight.date),
            formatWeekLabel(timeline, weight.date),
          )
        }
      />
      {areReferencesVisible && <BandLegend subject={subject} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
    marginBottom: SPACING.md,
  },
});
