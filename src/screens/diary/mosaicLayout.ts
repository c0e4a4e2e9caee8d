import type { ImageSize } from '@/src/shared/services/photoServices';

const MAX_SHOWN_COUNT = 3;

/** Width ÷ height. A taller mosaic would fill the screen, and a flatter one would make its photos small. */
const MOSAIC_RATIO_RANGE = { min: 1, max: 2 };

/** Keeps a panorama or a long screenshot from squeezing its neighbor. */
const PHOTO_RATIO_RANGE = { min: 0.75, max: 1.5 };

interface MosaicLayout<Photo> {
  aspectRatio: number;
  columns: { photos: Photo[]; relativeWidth: number }[];
  hiddenCount: number;
}

function clampRatio(ratio: number, { min, max }: { min: number; max: number }): number {
  return Math.min(Math.max(ratio, min), max);
}

/** Returns the width, at height 1, at which the stacked `photos` need no cropping. */
function getColumnWidth(photos: ImageSize[]): number {
  return (
    1 / photos.reduce((sum, { width, height }) => sum + 1 / clampRatio(width / height, PHOTO_RATIO_RANGE), 0)
  );
}

/** Puts the first photo on the left, and stacks up to two more on its right. */
export function layOutMosaic<Photo extends ImageSize>(photos: Photo[]): MosaicLayout<Photo> {
  const stacks = [photos.slice(0, 1), photos.slice(1, MAX_SHOWN_COUNT)].filter((stack) => stack.length > 0);
  const totalWidth = stacks.reduce((sum, stack) => sum + getColumnWidth(stack), 0);
  return {
    aspectRatio: clampRatio(totalWidth, MOSAIC_RATIO_RANGE),
    columns: stacks.map((stack) => ({ photos: stack, relativeWidth: getColumnWidth(stack) / totalWidth })),
    hiddenCount: Math.max(photos.length - MAX_SHOWN_COUNT, 0),
  };
}
