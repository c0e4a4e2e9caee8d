import { getStoredPhotoSize } from './diaryPhotos';

it.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [1600, 900, 1600, 900],
  [640, 480, 640, 480],
  [1179, 2556, 738, 1600],
  [20_000, 4, 1600, 1],
])('stores %i × %i as %i × %i', (width, height, expectedWidth, expectedHeight) => {
  expect(getStoredPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
