import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { groupWeightsBySeries, type ShownWeight } from '@/src/shared/weights/shownWeights';
import { buildWeightChartData, getVisibleBand } from '@/src/shared/weights/weightChart';
import { formatWeightChartSummary } from '@/src/shared/weights/weightChartSummary';
import { formatWeight, formatWeightWeek } from '@/src/shared/weights/weightText';
import { BandLegend } from './BandLegend';
import { TwinHeadline } from './TwinHeadline';
import { WeightChart } from './WeightChart';
import { WeightHeadline } from './WeightHeadline';

const CARD_PADDING = SPACING.lg;

interface WeightChartCardProps {
  /** One subject's records, sorted by date. */
  weights: ShownWeight[];
  width: number;
}

export function WeightChartCard({ weights, width }: WeightChartCardProps): ReactElement | null {
  const timeline = usePregnancy();
  const { areReferencesVisible } = usePregnancyPolicy();
  const settings = useSettings();
  const today = useToday();
  const getBabyLabel = useBabyLabel();
  const [first, latest] = [weights[0], weights.findLast(({ date }) => date <= today) ?? weights[0]];
  if (!first || !latest) return null;

  const { subject } = latest;
  const { weightUnit } = settings;
  const band = getVisibleBand(subject, timeline, settings);
  const measure = WEIGHT_MEASURES[subject][weightUnit];
  const isTwinGraph = subject === 'baby' && hasTwins(timeline);
  const series = groupWeightsBySeries(weights);
  const getName = ({ babyNumber }: ShownWeight): string | false =>
    isTwinGraph && getBabyLabel(babyNumber ?? 1);

  function formatSummary(seriesWeights: ShownWeight[]): string {
    const [start, end] = [seriesWeights[0], seriesWeights.at(-1)];
    if (!start || !end) return '';
    return joinLabels(
      getName(start),
      formatWeightChartSummary({
        first: start,
        latest: end,
        weightCount: seriesWeights.length,
        band,
        timeline,
        weightUnit,
      }),
    );
  }

  return (
    <Card style={styles.card}>
      {isTwinGraph ? <TwinHeadline series={series} /> : <WeightHeadline first={first} latest={latest} />}
      <WeightChart
        data={buildWeightChartData({ weights, measure, band, timeline, today })}
        width={width - 2 * CARD_PADDING}
        summary={joinSentences(series.map(formatSummary))}
        formatPointLabel={(weight) =>
          joinDetails(
            getName(weight),
            formatWeight(weight, weightUnit),
            formatMonthDay(weight.date),
            formatWeightWeek(timeline, weight),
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
