import {
  FIRST_LINE_STYLE,
  SECOND_LINE_STYLE,
  type ChartAxesData,
  type ChartLine,
  type ChartPoint,
  type LineStyle,
} from '@/src/shared/charts/chartData';
import { buildValueAxis, buildWeekAxis, getExtent } from '@/src/shared/charts/chartScales';
import { DAY_MS, type IsoDate } from '@/src/shared/dates/calendarDate';
import { getFractionalWeek, getTodayWeek } from '@/src/shared/pregnancy/chartWeeks';
import { DAYS_PER_WEEK } from '@/src/shared/pregnancy/gestation';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { PRESSURE_THRESHOLDS, type PressureValues } from './bloodPressureLevel';
import type { BloodPressure } from './bloodPressureRecord';

/** Readings are often daily, and need more room than weights. */
const MIN_WEEK_SPAN = 4;
/** In mmHg. It keeps the points and the threshold lines off the plot's edges. */
const VALUE_MARGIN = 4;

export const PRESSURE_UNIT = 'mmHg';
export const PRESSURE_NAMES = ['systolic', 'diastolic'] as const;
export const PRESSURE_LINE_STYLES: Record<keyof PressureValues, LineStyle> = {
  systolic: FIRST_LINE_STYLE,
  diastolic: SECOND_LINE_STYLE,
};

interface PressureChartData {
  axes: ChartAxesData;
  lines: ChartLine<ChartPoint & { reading: BloodPressure }>[];
}

/** Includes the time of day, so that the readings of one date do not overlap. */
function getReadingWeek(dueDate: IsoDate, { date, time }: BloodPressure): number {
  return getFractionalWeek(dueDate, date) + Date.parse(`1970-01-01T${time}:00Z`) / (DAYS_PER_WEEK * DAY_MS);
}

/** `readings` holds at least one, earliest first. The value axis always includes both thresholds of `high`. */
export function buildPressureChartData(
  readings: readonly BloodPressure[],
  timeline: PregnancyTimeline,
  today: IsoDate,
): PressureChartData {
  const lines = PRESSURE_NAMES.map((name) => ({
    ...PRESSURE_LINE_STYLES[name],
    points: readings.map((reading) => ({
      id: `${reading.id}:${name}`,
      reading,
      week: getReadingWeek(timeline.dueDate, reading),
      value: reading[name],
    })),
  }));
  const points = lines.flatMap((line) => line.points);
  const weeks = points.map(({ week }) => week);
  const { min, max } = getExtent([
    ...points.map(({ value }) => value),
    ...Object.values(PRESSURE_THRESHOLDS.high),
  ]);
  const todayWeek = getTodayWeek(timeline, today);
  return {
    lines,
    axes: {
      unit: PRESSURE_UNIT,
      todayWeek,
      weekAxis: buildWeekAxis(todayWeek === null ? weeks : [...weeks, todayWeek], MIN_WEEK_SPAN),
      valueAxis: buildValueAxis([min - VALUE_MARGIN, max + VALUE_MARGIN], 1),
    },
  };
}
