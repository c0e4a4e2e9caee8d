import type { BookDesignFields } from '@/src/shared/bookDesign/bookDesignRecord';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { BookPreferences } from './Book';
import { listWeeklyBellyPhotos } from './bookPhotos';
import type { BookRecords } from './BookRecords';

const MIN_BELLY_WEEK_COUNT = 2;

/** The design's column that leaves out each optional part. */
export const EXCLUSION_COLUMNS = {
  drawings: 'areDrawingsExcluded',
  belly: 'isBellySequenceExcluded',
  birth: 'isBirthPageExcluded',
} as const satisfies Record<string, keyof BookDesignFields>;

export type BookPart = keyof typeof EXCLUSION_COLUMNS;

/** Returns the optional parts that `records` can fill. A loss has none. */
export function listAvailableParts(records: BookRecords): BookPart[] {
  const { isBabyVisible, isBirthVisible } = getPregnancyPolicy(records.pregnancy);
  if (!isBabyVisible) return [];
  const parts: BookPart[] = ['drawings'];
  if (listWeeklyBellyPhotos(records).length >= MIN_BELLY_WEEK_COUNT) parts.push('belly');
  if (isBirthVisible) parts.push('birth');
  return parts;
}

export function listIncludedParts(records: BookRecords, { babyDrawingVisible }: BookPreferences): BookPart[] {
  const design = {
    ...records.design,
    areDrawingsExcluded: records.design.areDrawingsExcluded ?? !babyDrawingVisible,
  };
  return listAvailableParts(records).filter((part) => !design[EXCLUSION_COLUMNS[part]]);
}
