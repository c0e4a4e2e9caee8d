import { clampZoom, NO_ZOOM, scaleZoom } from './photoZoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

it('keeps the detail under the focus in place', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 50 });
});

it.each([
  [0.5, 1],
  [9, 5],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a drag at the edge of the photo, and centers an axis that fits', () => {
  expect(clampZoom({ scale: 2, x: -900, y: 900 }, { width: 1600, height: 1200 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -200,
    y: 0,
  });
});
