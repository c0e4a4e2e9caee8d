import { roundToDecimals, type NumberRange } from '@/src/shared/measures/measures';

export interface Axis extends NumberRange {
  ticks: number[];
}

const TARGET_VALUE_INTERVAL_COUNT = 6;
const MAX_WEEK_INTERVAL_COUNT = 7;
const MIN_WEEK_SPAN = 8;
/** The shortest value axis as a share of its highest value, so that a small change does not look steep. */
const MIN_RELATIVE_SPAN = 0.05;

export function getExtent(values: readonly number[]): NumberRange {
  return values.reduce(({ min, max }, value) => ({ min: Math.min(min, value), max: Math.max(max, value) }), {
    min: Infinity,
    max: -Infinity,
  });
}

/** Returns the linear map that takes `domain.min` to `start` and `domain.max` to `end`. */
export function createLinearScale(
  domain: NumberRange,
  start: number,
  end: number,
): (value: number) => number {
  return (value) => start + ((value - domain.min) / (domain.max - domain.min)) * (end - start);
}

/** Widens `range` around its center to at least `minSpan`, keeping its lower end at or above `floor`. */
function widenRange(range: NumberRange, minSpan: number, floor: number): NumberRange {
  const span = Math.max(range.max - range.min, minSpan);
  const min = Math.max((range.min + range.max - span) / 2, floor);
  return { min, max: min + span };
}

function listMultiples(step: number, firstIndex: number, lastIndex: number): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    roundToDecimals((firstIndex + offset) * step, 6),
  );
}

/** Returns the smallest of 1, 2 and 5 times a power of ten that is at least `minStep`. */
function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Returns an axis that covers the positive `values`, and starts and ends on round ticks at least `minStep` apart. */
export function buildValueAxis(values: readonly number[], minStep: number): Axis {
  const extent = getExtent(values);
  const { min, max } = widenRange(extent, Math.max(extent.max * MIN_RELATIVE_SPAN, 2 * minStep), 0);
  const step = getRoundStep(Math.max((max - min) / TARGET_VALUE_INTERVAL_COUNT, minStep));
  const ticks = listMultiples(step, Math.floor(min / step), Math.ceil(max / step));
  return { ...getExtent(ticks), ticks };
}

/** Returns an axis that covers `weeks` with a margin, and has a tick every 1, 2, 4 or more weeks. `minSpan` is at least 4. */
export function buildWeekAxis(weeks: readonly number[], minSpan = MIN_WEEK_SPAN): Axis {
  const extent = getExtent(weeks);
  const paddedRange = { min: Math.floor(extent.min) - 1, max: Math.ceil(extent.max) + 2 };
  const { min, max } = widenRange(paddedRange, minSpan, extent.min < 0 ? paddedRange.min : 0);
  const step = 2 ** Math.ceil(Math.log2((max - min) / MAX_WEEK_INTERVAL_COUNT));
  return { min, max, ticks: listMultiples(step, Math.ceil(min / step), Math.floor(max / step)) };
}
