import { countDaysBetween } from '@/src/shared/dates/calendarDate';
import { getFractionalWeek } from '@/src/shared/pregnancy/chartWeeks';
import { DAYS_PER_WEEK, getDateOfGestDay, getWeekStartDate } from '@/src/shared/pregnancy/gestation';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { FETAL_WEIGHT_BAND } from './fetalWeightBand';
import { interpolateBand } from './referenceBands';
import type { ShownWeight } from './shownWeights';

/** These limits catch a wrong unit or a mistyped digit. They are no clinical figures. */
const MOTHER_TOLERANCE_KG = { base: 4, perWeek: 0.6, acrossBirth: 8 };
const BABY_TOLERANCE_FACTOR = 2;

const BAND_WEEKS = { first: 14, last: 40 };

export type WeightEntry = Pick<ShownWeight, 'id' | 'subject' | 'babyNumber' | 'date' | 'value'>;
type DatedValue = Pick<ShownWeight, 'date' | 'value'>;

/** What an entry is far from. */
export type WeightAnomaly =
  { code: 'band' } | { code: 'prePregnancyWeight' | 'otherWeight'; reference: DatedValue };

function findNearestWeight(entry: WeightEntry, weights: readonly ShownWeight[]): ShownWeight | undefined {
  const getDistance = ({ date }: ShownWeight): number => Math.abs(countDaysBetween(date, entry.date));
  return weights
    .filter(({ id, babyNumber }) => id !== entry.id && babyNumber === entry.babyNumber)
    .sort((first, second) => getDistance(second) - getDistance(first))
    .at(-1);
}

function isFarFromMotherWeight(entry: WeightEntry, reference: DatedValue, { endDate }: Pregnancy): boolean {
  const { base, perWeek, acrossBirth } = MOTHER_TOLERANCE_KG;
  const weekCount = Math.abs(countDaysBetween(reference.date, entry.date)) / DAYS_PER_WEEK;
  const isAcrossBirth = endDate !== null && entry.date < endDate !== reference.date < endDate;
  const toleranceKg = base + perWeek * weekCount + (isAcrossBirth ? acrossBirth : 0);
  return Math.abs(entry.value - reference.value) > toleranceKg;
}

function findMotherAnomaly(
  entry: WeightEntry,
  nearest: DatedValue | undefined,
  pregnancy: Pregnancy,
): WeightAnomaly | null {
  const { dueDate, prePregnancyWeightKg: value } = pregnancy;
  const reference = nearest ?? (value === null ? null : { date: getDateOfGestDay(dueDate, 0), value });
  if (!reference || !isFarFromMotherWeight(entry, reference, pregnancy)) return null;
  return { code: nearest ? 'otherWeight' : 'prePregnancyWeight', reference };
}

/** Returns `value` as a multiple of the median on `date`, or null before the band. Its last week serves after it. */
function getMedianRatio({ date, value }: DatedValue, { dueDate }: Pregnancy): number | null {
  const week = Math.min(getFractionalWeek(dueDate, date), BAND_WEEKS.last);
  const median = interpolateBand(FETAL_WEIGHT_BAND, week)?.median;
  return median ? value / median : null;
}

function isFarRatio(ratio: number): boolean {
  return ratio > BABY_TOLERANCE_FACTOR || ratio < 1 / BABY_TOLERANCE_FACTOR;
}

function isFarFromBand(entry: WeightEntry, pregnancy: Pregnancy): boolean {
  const ratio = getMedianRatio(entry, pregnancy);
  if (ratio !== null) return isFarRatio(ratio);
  // Before the band only an upper limit is known.
  const firstDate = getWeekStartDate(pregnancy.dueDate, BAND_WEEKS.first);
  return (getMedianRatio({ ...entry, date: firstDate }, pregnancy) ?? 0) > BABY_TOLERANCE_FACTOR;
}

function findBabyAnomaly(
  entry: WeightEntry,
  nearest: DatedValue | undefined,
  pregnancy: Pregnancy,
): WeightAnomaly | null {
  const ratio = getMedianRatio(entry, pregnancy);
  const nearestRatio = nearest && getMedianRatio(nearest, pregnancy);
  if (ratio && nearestRatio && isFarRatio(ratio / nearestRatio))
    return { code: 'otherWeight', reference: nearest };
  const isBandVisible = getPregnancyPolicy(pregnancy).areReferencesVisible;
  return isBandVisible && isFarFromBand(entry, pregnancy) ? { code: 'band' } : null;
}

/** Compares `entry` with the weight of the same owner that is nearest in date, and a baby's also with the band. */
export function findWeightAnomaly(
  entry: WeightEntry,
  weights: readonly ShownWeight[],
  pregnancy: Pregnancy,
): WeightAnomaly | null {
  const findAnomaly = entry.subject === 'mother' ? findMotherAnomaly : findBabyAnomaly;
  return findAnomaly(entry, findNearestWeight(entry, weights), pregnancy);
}
