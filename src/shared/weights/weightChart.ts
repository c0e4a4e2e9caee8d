import { hasTwins } from '@/src/shared/babies/babyRecord';
import type { ChartAxesData, ChartPoint } from '@/src/shared/charts/chartData';
import { buildValueAxis, buildWeekAxis, getExtent } from '@/src/shared/charts/chartScales';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { convertToAmount, type Measure, type UnitSymbol } from '@/src/shared/measures/measures';
import { getFractionalWeek, getTodayWeek } from '@/src/shared/pregnancy/chartWeeks';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { Preferences, Region } from '@/src/shared/settings/settings';
import { FETAL_WEIGHT_BAND } from './fetalWeightBand';
import { buildJapanWeightBand, buildWeightGainBand, clipBand, type ReferenceBand } from './referenceBands';
import type { ShownWeight } from './shownWeights';
import type { WeightSubject } from './weightRecord';

/** The value axis covers the band for this long after the last record. Later weeks would flatten early points. */
const BAND_LOOKAHEAD_WEEKS = 4;

/** Everything that the graph draws. Values are in `unit`. */
interface WeightChartData extends ChartAxesData {
  points: (ChartPoint & { weight: ShownWeight })[];
  band: ReferenceBand;
}

interface WeightChartOptions {
  /** At least one, sorted by date. */
  weights: readonly ShownWeight[];
  measure: Measure;
  /** In stored values. */
  band: ReferenceBand;
  timeline: PregnancyTimeline;
  today: IsoDate;
}

/** Returns the band in stored values, up to `endDate`. It is empty when hidden or unknown, for twins, and after a loss. */
export function getVisibleBand(
  subject: WeightSubject,
  pregnancy: Pregnancy,
  { heightCm, referenceBandsVisible }: Preferences,
  region: Region,
): ReferenceBand {
  const { dueDate, endDate, prePregnancyWeightKg } = pregnancy;
  if (!referenceBandsVisible || hasTwins(pregnancy) || !getPregnancyPolicy(pregnancy).areReferencesVisible)
    return [];
  const weeks = { min: 0, max: endDate === null ? Infinity : getFractionalWeek(dueDate, endDate) };
  if (subject === 'baby') return clipBand(FETAL_WEIGHT_BAND, weeks);
  if (heightCm === null || prePregnancyWeightKg === null) return [];
  const buildBand = region === 'JP' ? buildJapanWeightBand : buildWeightGainBand;
  return clipBand(buildBand(heightCm, prePregnancyWeightKg), weeks);
}

/** Returns pounds in place of ounces once a record reaches one. `size` is the count of `measure.unit` in it. */
function getAxisUnit(
  measure: Measure,
  weights: readonly ShownWeight[],
): { symbol: UnitSymbol; size: number } {
  const { majorUnit, unit } = measure;
  const maxAmount = convertToAmount(measure, getExtent(weights.map(({ value }) => value)).max);
  return majorUnit && maxAmount >= majorUnit.size ? majorUnit : { symbol: unit, size: 1 };
}

export function buildWeightChartData({
  weights,
  measure,
  band,
  timeline,
  today,
}: WeightChartOptions): WeightChartData {
  const { dueDate } = timeline;
  const axisUnit = getAxisUnit(measure, weights);
  const convertToAxisValue = (value: number): number => convertToAmount(measure, value) / axisUnit.size;

  const points = weights.map((weight) => ({
    id: weight.id,
    weight,
    week: getFractionalWeek(dueDate, weight.date),
    value: convertToAxisValue(weight.value),
  }));
  // A band of one point is a total, which both axes must reach.
  const weeks = [...points, ...(band.length === 1 ? band : [])].map(({ week }) => week);
  const todayWeek = getTodayWeek(timeline, today);
  const weekAxis = buildWeekAxis(todayWeek === null ? weeks : [...weeks, todayWeek]);

  const axisBand = clipBand(band, weekAxis).map(({ week, low, high, median }) => ({
    week,
    low: convertToAxisValue(low),
    high: convertToAxisValue(high),
    median: median && convertToAxisValue(median),
  }));
  const nearbyBand = clipBand(axisBand, {
    min: weekAxis.min,
    max: getExtent(weeks).max + BAND_LOOKAHEAD_WEEKS,
  });
  const values = [...points.map(({ value }) => value), ...nearbyBand.flatMap(({ low, high }) => [low, high])];
  const valueAxis = buildValueAxis(values, 1 / 10 ** measure.decimalCount);

  return { unit: axisUnit.symbol, points, band: axisBand, todayWeek, weekAxis, valueAxis };
}
