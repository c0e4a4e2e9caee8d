import { t } from '@lingui/core/macro';
import { formatGestationalWeeks } from '@/src/shared/pregnancy/gestationLabels';
import type { BellySequence } from './Book';
import { listWeeklyBellyPhotos } from './bookPhotos';
import type { BookRecords } from './BookRecords';
import { describePhoto } from './bookText';

export const BELLY_ASPECT_RATIO = 0.8;

/** The share of its cell's width that a photo takes. */
const CELL_FRACTION = 0.9;
const MAX_COLUMN_COUNT = 4;

/** A page holds as many rows as columns, so up to 16 photos take one page. */
export function buildBellySequence(records: BookRecords): BellySequence {
  const photos = listWeeklyBellyPhotos(records);
  const columnCount = Math.min(Math.ceil(Math.sqrt(photos.length)), MAX_COLUMN_COUNT);
  return {
    type: 'belly',
    id: 'belly',
    title: t`How you grew`,
    columnCount,
    photos: photos.map((photo) => ({
      ...photo,
      description: describePhoto(photo),
      widthFraction: CELL_FRACTION / columnCount,
      caption: formatGestationalWeeks(photo.week),
    })),
  };
}

/** Splits `items` into groups of `groupLength`, of which the last can be shorter. */
export function splitIntoGroups<Item>(items: Item[], groupLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / groupLength) }, (_value, index) =>
    items.slice(index * groupLength, (index + 1) * groupLength),
  );
}

export function splitIntoPages({ photos, columnCount }: BellySequence): BellySequence['photos'][] {
  return splitIntoGroups(photos, columnCount ** 2);
}
