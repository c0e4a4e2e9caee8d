import { useDeferredValue, type ReactElement } from 'react';
import { ChartCard } from '@/src/components/charts/ChartCard';
import { LineChart } from '@/src/components/charts/LineChart';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useRegion } from '@/src/shared/settings/useRegion';
import { useSettings } from '@/src/shared/settings/useSettings';
import { findLatestWeight, groupWeightsBySeries, type ShownWeight } from '@/src/shared/weights/shownWeights';
import { buildWeightChartData, getVisibleBand } from '@/src/shared/weights/weightChart';
import { formatWeightChartSummary } from '@/src/shared/weights/weightChartSummary';
import { formatWeight, formatWeightWeek } from '@/src/shared/weights/weightText';
import { BandLegend } from './BandLegend';
import { ChartBand } from './ChartBand';
import { getTwinLineStyle, TwinHeadline } from './TwinHeadline';
import { WeightHeadline } from './WeightHeadline';

interface WeightChartCardProps {
  /** One subject's records, sorted by date. */
  weights: ShownWeight[];
}

export function WeightChartCard(props: WeightChartCardProps): ReactElement | null {
  // A saved weight's row does not wait for the graph.
  const weights = useDeferredValue(props.weights);
  const timeline = usePregnancy();
  const { areReferencesVisible } = usePregnancyPolicy();
  const settings = useSettings();
  const region = useRegion();
  const today = useToday();
  const getBabyLabel = useBabyLabel();
  const [first, latest] = [weights[0], findLatestWeight(weights, today)];
  if (!first) return null;

  const { subject } = first;
  const { weightUnit } = settings;
  const band = getVisibleBand(subject, timeline, settings, region);
  const measure = WEIGHT_MEASURES[subject][weightUnit];
  const isTwinGraph = subject === 'baby' && hasTwins(timeline);
  const series = groupWeightsBySeries(weights);
  const data = buildWeightChartData({ weights, measure, band, timeline, today });
  const lines = series.map(([{ babyNumber } = first]) => ({
    ...getTwinLineStyle(isTwinGraph ? babyNumber : null),
    points: data.points.filter(({ weight }) => weight.babyNumber === babyNumber),
  }));
  const getName = ({ babyNumber }: ShownWeight): string | false =>
    isTwinGraph && getBabyLabel(babyNumber ?? 1);

  function formatSummary(seriesWeights: ShownWeight[]): string {
    const [start] = seriesWeights;
    if (!start) return '';
    return joinLabels(
      getName(start),
      formatWeightChartSummary({
        first: start,
        latest: findLatestWeight(seriesWeights, today),
        weightCount: seriesWeights.length,
        band,
        timeline,
        weightUnit,
      }),
    );
  }

  return (
    <ChartCard>
      {isTwinGraph ? (
        <TwinHeadline series={series} />
      ) : (
        latest && <WeightHeadline first={first} latest={latest} />
      )}
      <LineChart
        axes={data}
        lines={lines}
        renderBackground={(geometry) =>
          data.band.length > 0 && <ChartBand band={data.band} geometry={geometry} />
        }
        summary={joinSentences(series.map(formatSummary))}
        formatPointLabel={({ weight }) =>
          joinDetails(
            getName(weight),
            formatWeight(weight, weightUnit),
            formatMonthDay(weight.date),
            formatWeightWeek(timeline, weight),
          )
        }
      />
      {areReferencesVisible && <BandLegend subject={subject} hasBand={band.length > 0} />}
    </ChartCard>
  );
}
