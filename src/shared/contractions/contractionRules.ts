import { EARLY_TERM_WEEK } from '@/src/shared/pregnancy/gestation';
import type { Contraction } from './contractionRecord';

const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
/** A longer contraction is a reason to call at once. */
export const LONG_CONTRACTION_SECONDS = 2 * MINUTE_SECONDS;
/** The earliest of the sources' thresholds, which run from 5 to 10 minutes. */
const CALL_INTERVAL_SECONDS = 10 * MINUTE_SECONDS;
const CALL_HOURLY_COUNT = 6;

type Timing = Pick<Contraction, 'startedAt' | 'durationSeconds'>;

export interface ContractionSummary {
  count: number;
  /** Null with fewer than two contractions. */
  meanIntervalSeconds: number | null;
  /** Null when none has a known duration. */
  meanDurationSeconds: number | null;
}

export type ContractionAdvice = 'watersBroke' | 'longContraction' | 'frequent' | 'preterm' | 'term';

function getRoundedMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : Math.round(values.reduce((sum, value) => sum + value) / values.length);
}

/** Returns the seconds from start to start, or null without a `previous` one in the hour before. */
export function getIntervalSeconds(contraction: Timing, previous: Timing | undefined): number | null {
  if (!previous) return null;
  const seconds = Math.round((Date.parse(contraction.startedAt) - Date.parse(previous.startedAt)) / 1000);
  return seconds >= 0 && seconds <= HOUR_SECONDS ? seconds : null;
}

/** Every list here is sorted by `startedAt`, earliest first. */
function listIntervals(contractions: readonly Timing[]): number[] {
  return contractions.flatMap(
    (contraction, index) => getIntervalSeconds(contraction, contractions[index - 1]) ?? [],
  );
}

export function filterLastHour<Row extends Timing>(contractions: readonly Row[], nowMs: number): Row[] {
  const hourStart = new Date(nowMs - HOUR_SECONDS * 1000).toISOString();
  return contractions.filter(({ startedAt }) => startedAt >= hourStart);
}

export function summarizeContractions(contractions: readonly Timing[]): ContractionSummary {
  return {
    count: contractions.length,
    meanIntervalSeconds: getRoundedMean(listIntervals(contractions)),
    meanDurationSeconds: getRoundedMean(contractions.flatMap(({ durationSeconds }) => durationSeconds ?? [])),
  };
}

/** Returns whether a timer that shows `elapsedSeconds` may have been left running, or the clock set back. */
export function isTimerInDoubt(elapsedSeconds: number): boolean {
  return elapsedSeconds < 0 || elapsedSeconds > LONG_CONTRACTION_SECONDS;
}

/** Every result is a reason to call. None says that it is too early. */
export function getContractionAdvice(
  lastHour: readonly Timing[],
  week: number,
  hasWatersBroken: boolean,
): ContractionAdvice {
  const lastIntervals = listIntervals(lastHour).slice(-2);
  const isRegular =
    lastIntervals.length === 2 && (getRoundedMean(lastIntervals) ?? Infinity) <= CALL_INTERVAL_SECONDS;
  if (hasWatersBroken) return 'watersBroke';
  if (lastHour.some(({ durationSeconds }) => (durationSeconds ?? 0) > LONG_CONTRACTION_SECONDS))
    return 'longContraction';
  if (isRegular || lastHour.length >= CALL_HOURLY_COUNT) return 'frequent';
  return week < EARLY_TERM_WEEK ? 'preterm' : 'term';
}
