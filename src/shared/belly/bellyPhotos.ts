import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { DatedPhoto } from '@/src/shared/diary/diaryPhotos';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { getPregnancyPeriod } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';

/** A photo with the pregnancy that gives it its week. */
export interface BellyPhoto extends DatedPhoto {
  pregnancy: Pregnancy;
}

/** Returns the pregnancies before `openPregnancy`, the latest first. A loss counts only while its photos are shown. */
export function listComparablePregnancies(
  pregnancies: readonly Pregnancy[],
  openPregnancy: Pregnancy,
  revealedPregnancyIds: readonly string[],
): Pregnancy[] {
  return pregnancies
    .filter(({ id, dueDate, outcome }) => {
      const isRevealed = revealedPregnancyIds.includes(id);
      return dueDate < openPregnancy.dueDate && getPregnancyPolicy({ outcome, isRevealed }).arePhotosVisible;
    })
    .reverse();
}

export function getPhotoAge({ pregnancy, date }: BellyPhoto): { gestDay: number; week: number } {
  return getGestationalAge(pregnancy.dueDate, date);
}

export function isTakenInPregnancy({ pregnancy, date }: BellyPhoto): boolean {
  return getPregnancyPeriod(pregnancy, date).type === 'month';
}

/** Returns the photo nearest to the gestational age of `target`. One in the same week wins over a nearer day. */
export function findSameWeekPhoto(photos: readonly BellyPhoto[], target: BellyPhoto): BellyPhoto | undefined {
  const { week, gestDay } = getPhotoAge(target);
  const getDistance = (photo: BellyPhoto): number => Math.abs(getPhotoAge(photo).gestDay - gestDay);
  const nearestFirst = [...photos].sort((first, second) => getDistance(first) - getDistance(second));
  return nearestFirst.find((photo) => getPhotoAge(photo).week === week) ?? nearestFirst[0];
}

/** `photos` are oldest first. */
export function findLatestPhoto(photos: readonly BellyPhoto[], today: IsoDate): BellyPhoto | undefined {
  return photos.findLast(({ date }) => date <= today);
}
