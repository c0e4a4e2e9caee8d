import { layOutMosaic } from './mosaicLayout';

const LANDSCAPE = { width: 1500, height: 1000 };
const SQUARE = { width: 1000, height: 1000 };

it.each([
  [LANDSCAPE, 1.5],
  [{ width: 1200, height: 1600 }, 1],
  [{ width: 1600, height: 100 }, 1.5],
])('gives the single photo %j the aspect ratio %d', (photo, expectedRatio) => {
  expect(layOutMosaic([photo]).aspectRatio).toBe(expectedRatio);
});

it('divides the width between two photos by their shapes', () => {
  expect(layOutMosaic([LANDSCAPE, SQUARE]).columns).toMatchObject([
    { relativeWidth: 0.6 },
    { relativeWidth: 0.4 },
  ]);
});

it('shows three of six photos, and counts the rest', () => {
  expect(layOutMosaic(Array(6).fill(SQUARE))).toMatchObject({
    aspectRatio: 1.5,
    columns: [{ photos: [SQUARE] }, { photos: [SQUARE, SQUARE] }],
    hiddenCount: 3,
  });
});
