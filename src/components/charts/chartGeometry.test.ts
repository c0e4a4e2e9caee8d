import { buildChartGeometry, findNearestPoint } from './chartGeometry';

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

it.each([
  [326, [16, 20, 24, 28, 32, 36, 40]],
  [256, [16, 24, 32, 40]],
])('labels the weeks that fit a width of %d', (width, expected) => {
  const data = {
    weekAxis: { min: 15, max: 41, ticks: [16, 20, 24, 28, 32, 36, 40] },
    valueAxis: { min: 0, max: 4000, ticks: [0, 2000, 4000] },
  };

  expect(buildChartGeometry(data, width, 12).labeledWeeks).toEqual(expected);
});
