import type { ImageSize } from '@/src/shared/services/photoServices';

/** The lengths below are fractions of the text width. */
export const PHOTO_GAP = 0.02;
const MAX_ROW_HEIGHT = 0.8;
const MAX_SINGLE_PHOTO_HEIGHT = 1.1;

/** Leaves room on the page for the entry's heading and a line of text. */
const MAX_GRID_HEIGHT = 1.32;

/** By the number of photos, the number in each row: the spacious layout, and then one for photos that are too tall for it. */
const LAYOUTS = [
  [[]],
  [[1]],
  [[2]],
  [[1, 2], [3]],
  [[2, 2], [4]],
  [[2, 3]],
  [
    [2, 2, 2],
    [3, 3],
  ],
];

type Placed<Photo> = Photo & { widthFraction: number };

function getRowHeight(photos: ImageSize[], maxHeight = MAX_ROW_HEIGHT): number {
  const aspectRatioSum = photos.reduce((sum, { width, height }) => sum + width / height, 0);
  const availableWidth = 1 - PHOTO_GAP * (photos.length - 1);
  return Math.min(availableWidth / aspectRatioSum, maxHeight);
}

function splitIntoRows<Photo>(photos: Photo[], rowLengths: number[]): Photo[][] {
  const remainingPhotos = [...photos];
  return rowLengths.map((rowLength) => remainingPhotos.splice(0, rowLength));
}

/** Arranges an entry's `photos` in rows. Those of a row have one height and their own aspect ratios, so none is cropped. */
export function arrangePhotoRows<Photo extends ImageSize>(photos: Photo[]): Placed<Photo>[][] {
  const grids = (LAYOUTS[photos.length] ?? []).map((rowLengths) => splitIntoRows(photos, rowLengths));
  const grid =
    grids.find((rows) => rows.reduce((sum, row) => sum + getRowHeight(row), 0) <= MAX_GRID_HEIGHT) ??
    grids.at(-1);
  if (!grid) throw new Error(`photos has ${photos.length} items, more than an entry holds`);
  const maxHeight = photos.length === 1 ? MAX_SINGLE_PHOTO_HEIGHT : MAX_ROW_HEIGHT;
  return grid.map((row) =>
    row.map((photo) => ({
      ...photo,
      widthFraction: (getRowHeight(row, maxHeight) * photo.width) / photo.height,
    })),
  );
}
