import { findNearestPoint } from './chartGeometry';

const POINTS = [
  { x: 10, y: 100 },
  { x: 50, y: 80 },
  { x: 50, y: 20 },
];

it('finds the point nearest along x, whatever the height of the touch', () => {
  expect(findNearestPoint(POINTS, { x: 25, y: 20 })).toEqual({ x: 10, y: 100 });
});

it.each([
  [70, 80],
  [30, 20],
])('chooses between two points on one date by a touch at y = %d', (touchY, expectedY) => {
  expect(findNearestPoint(POINTS, { x: 45, y: touchY }).y).toBe(expectedY);
});
