import { arrangePhotoRows } from './photoRows';

const LANDSCAPE = { width: 1600, height: 1200 };
const PORTRAIT = { width: 1200, height: 1600 };

function listWidthPercents(photos) {
  return arrangePhotoRows(photos).map((row) =>
    row.map(({ widthFraction }) => Math.round(100 * widthFraction)),
  );
}

it.each([0, 1, 2, 3, 4, 5, 6])('places each of %i photos once, in order', (photoCount) => {
  const photos = Array.from({ length: photoCount }, (_, id) => ({ id, ...LANDSCAPE }));

  expect(arrangePhotoRows(photos).flat()).toMatchObject(photos);
});

it('gives a single landscape photo the whole width', () => {
  expect(listWidthPercents([LANDSCAPE])).toEqual([[100]]);
});

it('narrows a single portrait photo, so that its text fits on the page', () => {
  expect(listWidthPercents([PORTRAIT])).toEqual([[83]]);
});

it('gives the photos of a row the widths at which their heights are equal', () => {
  expect(listWidthPercents([LANDSCAPE, PORTRAIT])).toEqual([[63, 35]]);
});

it.each([
  ['landscape', LANDSCAPE, [2, 2, 2]],
  ['portrait', PORTRAIT, [3, 3]],
])('fits six %s photos on one page', (_, photo, expectedRowLengths) => {
  expect(arrangePhotoRows(Array(6).fill(photo)).map(({ length }) => length)).toEqual(expectedRowLengths);
});
