import { isBirthEntryId } from '@/src/shared/diary/birthEntry';
import type { DatedPhoto } from '@/src/shared/diary/diaryPhotos';
import type { DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { groupPhotosByEntry } from '@/src/shared/diary/mergeDiary';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { getPregnancyPeriod } from '@/src/shared/pregnancy/pregnancyPeriod';
import type { PregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { BookRecords } from './BookRecords';

/** Returns the photos in reading order. */
export function listDatedPhotos(
  { entries, photos }: BookRecords,
  isIncluded: (photo: DiaryPhoto) => boolean = () => true,
): DatedPhoto[] {
  const photosByEntry = groupPhotosByEntry(photos.filter(isIncluded));
  return entries.flatMap(({ id, date }) =>
    (photosByEntry.get(id) ?? []).map((photo) => ({ ...photo, date })),
  );
}

export function findBirthPhoto(records: BookRecords): DatedPhoto | null {
  return listDatedPhotos(records, ({ entryId }) => isBirthEntryId(entryId))[0] ?? null;
}

/** Returns the first belly photo of each week of the pregnancy. */
export function listWeeklyBellyPhotos(records: BookRecords): (DatedPhoto & { week: number })[] {
  const { pregnancy } = records;
  return listDatedPhotos(records, ({ kind }) => kind === 'belly')
    .filter(({ date }) => getPregnancyPeriod(pregnancy, date).type === 'month')
    .map((photo) => ({ ...photo, week: getGestationalAge(pregnancy.dueDate, photo.date).week }))
    .filter(({ week }, index, photos) => week !== photos[index - 1]?.week);
}

/** Returns the chosen photo, or else the birth's, or else the last belly photo. A loss has no default. */
export function findCoverPhoto(records: BookRecords, policy: PregnancyPolicy): DatedPhoto | null {
  const { coverPhotoId, isCoverPhotoExcluded } = records.design;
  if (isCoverPhotoExcluded || !policy.arePhotosVisible) return null;
  const [chosenPhoto] = listDatedPhotos(records, ({ id }) => id === coverPhotoId);
  if (chosenPhoto || !policy.isBabyVisible) return chosenPhoto ?? null;
  const birthPhoto = policy.isBirthVisible ? findBirthPhoto(records) : null;
  return birthPhoto ?? listWeeklyBellyPhotos(records).at(-1) ?? null;
}
