import type { ChartAxesData } from '@/src/shared/charts/chartData';
import { createLinearScale } from '@/src/shared/charts/chartScales';
import { formatDecimal } from '@/src/shared/measures/measureText';

/** The approximate width of a digit, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.6;
/** The width that a label such as "24w" needs, as a multiple of the font size. */
const WEEK_LABEL_WIDTH_RATIO = 2.5;
const PLOT_HEIGHT = 190;
const RIGHT_MARGIN = 12;

export const LABEL_GAP = 8;

export interface Position {
  x: number;
  y: number;
}

/** Pixel positions within the SVG. */
export interface ChartGeometry {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  getX: (week: number) => number;
  getY: (value: number) => number;
  /** Every week tick, or every second one where the labels would touch. */
  labeledWeeks: number[];
}

/** Leaves margins around the plot for axis labels of `fontSize`. */
export function buildChartGeometry(data: ChartAxesData, width: number, fontSize: number): ChartGeometry {
  const labelLength = Math.max(...data.valueAxis.ticks.map((tick) => formatDecimal(tick).length));
  const top = 2 * fontSize + LABEL_GAP;
  const plot = {
    left: labelLength * fontSize * DIGIT_WIDTH_RATIO + LABEL_GAP,
    right: width - RIGHT_MARGIN,
    top,
    bottom: top + PLOT_HEIGHT,
  };
  const getX = createLinearScale(data.weekAxis, plot.left, plot.right);
  const getY = createLinearScale(data.valueAxis, plot.bottom, plot.top);
  const { ticks } = data.weekAxis;
  const hasLabelOverlap = ticks.length * fontSize * WEEK_LABEL_WIDTH_RATIO > plot.right - plot.left;
  const labeledWeeks = hasLabelOverlap ? ticks.filter((_tick, index) => index % 2 === 0) : ticks;
  return { width, height: plot.bottom + fontSize + 1.5 * LABEL_GAP, plot, getX, getY, labeledWeeks };
}

export function buildLinePath(positions: readonly Position[]): string {
  return positions
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** Returns the point nearest to `touch` along x. Of several on one date, it returns the nearest along y. */
export function findNearestPoint<Point extends Position>(points: readonly Point[], touch: Position): Point {
  return points.reduce((nearest, point) => {
    const axis = point.x === nearest.x ? 'y' : 'x';
    return Math.abs(point[axis] - touch[axis]) <= Math.abs(nearest[axis] - touch[axis]) ? point : nearest;
  });
}
