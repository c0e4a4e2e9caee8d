import { buildBloodPressure } from '@/tests/support/buildBloodPressure';
import { findHighestReading, getPressureLevel } from './bloodPressureLevel';
import { formatPressureAdvice } from './bloodPressureText';

it.each([
  [139, 89, null],
  [140, 80, 'high'],
  [120, 90, 'high'],
  [138, 92, 'high'],
  [159, 109, 'high'],
  [160, 80, 'severe'],
  [162, 88, 'severe'],
  [130, 110, 'severe'],
])('gives %d/%d the level %s', (systolic, diastolic, expected) => {
  expect(getPressureLevel({ systolic, diastolic })).toBe(expected);
});

it('ranks a severe diastolic above a higher systolic', () => {
  const readings = [
    { systolic: 138, diastolic: 112 },
    { systolic: 155, diastolic: 85 },
  ];

  expect(findHighestReading(readings)).toEqual({ systolic: 138, diastolic: 112 });
});

it.each([
  ['2025-06-25', 'Call now'],
  ['2025-06-24', 'Call now'],
  ['2025-06-10', 'Very high'],
])('labels a severe reading of %s with "%s"', (date, expected) => {
  expect(formatPressureAdvice(buildBloodPressure({ date, systolic: 162 }), '2025-06-25')).toBe(expected);
});
