import type { BabyFields } from '@/src/shared/babies/babyRecord';
import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { getPregnancyPeriod, type PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { WeightRecord } from './weightRecord';

/** A stored weight, or a birth weight, which belongs to the baby's record and follows the birth date. */
export interface ShownWeight extends Omit<WeightRecord, 'createdAt' | 'updatedAt'> {
  isBirthWeight?: boolean;
}

function listBirthWeights(timeline: PregnancyTimeline, babies: readonly BabyFields[]): ShownWeight[] {
  const date = timeline.endDate;
  if (!getPregnancyPolicy(timeline).isBirthVisible || date === null) return [];
  return babies.flatMap(({ id, pregnancyId, babyNumber, birthWeightGrams: value }) =>
    value === null
      ? []
      : { id, pregnancyId, subject: 'baby', babyNumber, date, value, note: '', isBirthWeight: true },
  );
}

/** Returns the weights of the active `babies` by date and baby number, or none if the policy hides them. */
export function listShownBabyWeights(
  timeline: PregnancyTimeline,
  babies: readonly BabyFields[],
  storedWeights: readonly WeightRecord[],
): ShownWeight[] {
  if (!getPregnancyPolicy(timeline).areBabyWeightsVisible) return [];
  const weights = storedWeights.filter((weight) =>
    babies.some(({ babyNumber }) => babyNumber === weight.babyNumber),
  );
  return [...weights, ...listBirthWeights(timeline, babies)].sort(
    (first, second) =>
      countDaysBetween(second.date, first.date) || Number(first.babyNumber) - Number(second.babyNumber),
  );
}

/** A baby's weight is an estimate unless it is the birth weight or is dated after the birth. */
export function isEstimatedWeight(
  timeline: PregnancyTimeline,
  { subject, date, isBirthWeight }: Pick<ShownWeight, 'subject' | 'date' | 'isBirthWeight'>,
): boolean {
  return subject === 'baby' && !isBirthWeight && getPregnancyPeriod(timeline, date).type !== 'afterBirth';
}

/** Returns the last of the sorted `weights` on or before `today`. */
export function findLatestWeight(weights: readonly ShownWeight[], today: IsoDate): ShownWeight | undefined {
  return weights.findLast(({ date }) => date <= today);
}

/** Returns one list for the mother or for each baby that has a weight, by baby number. */
export function groupWeightsBySeries<Weight extends Pick<ShownWeight, 'babyNumber'>>(
  weights: readonly Weight[],
): Weight[][] {
  return [null, 1, 2]
    .map((number) => weights.filter(({ babyNumber }) => babyNumber === number))
    .filter((series) => series.length > 0);
}
