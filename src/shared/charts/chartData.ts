import type { ColorName } from '@/src/shared/theme/palette';
import type { Axis } from './chartScales';

/** `week` is fractional, and `value` is in the chart's unit. */
export interface ChartPoint {
  id: string;
  week: number;
  value: number;
}

/** Lines differ in their dashes too, so that color is not the only cue. */
export interface LineStyle {
  color: ColorName;
  dashes?: string;
}

export const FIRST_LINE_STYLE: LineStyle = { color: 'accent' };
export const SECOND_LINE_STYLE: LineStyle = { color: 'secondSeries', dashes: '5 6' };

export interface ChartLine<Point extends ChartPoint> extends LineStyle {
  /** Sorted by week. */
  points: Point[];
}

export interface ChartAxesData {
  unit: string;
  /** Null draws no today line. */
  todayWeek: number | null;
  weekAxis: Axis;
  valueAxis: Axis;
}
