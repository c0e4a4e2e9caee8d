import { getReadingDateRange, isCompleteSystolic, parsePressure } from './bloodPressureForm';

it.each([
  ['120', '80'],
  [' 120 ', '80'],
  ['１２０', '８０'],
  ['١٢٠', '٨٠'],
])('reads %j and %j as 120/80', (systolic, diastolic) => {
  expect(parsePressure({ systolic, diastolic })).toEqual({ values: { systolic: 120, diastolic: 80 } });
});

it.each([
  ['80', '120', 'swapped'],
  ['45', '210', 'swapped'],
  ['100', '100', 'equal'],
  ['1200', '80', 'systolicOutOfRange'],
  ['12', '8', 'systolicOutOfRange'],
  ['120.5', '80', 'systolicOutOfRange'],
  ['', '80', 'systolicOutOfRange'],
  ['120', '8', 'diastolicOutOfRange'],
  ['120', '800', 'diastolicOutOfRange'],
  ['120', '', 'diastolicOutOfRange'],
])('refuses %j over %j as %s', (systolic, diastolic, expectedCode) => {
  expect(parsePressure({ systolic, diastolic }).error.code).toBe(expectedCode);
});

it.each([
  ['12', false],
  ['98', true],
  ['120', true],
])('treats the top number %j as complete: %s', (text, expected) => {
  expect(isCompleteSystolic(text)).toBe(expected);
});

it.each([
  ['2025-06-25', '2025-06-25'],
  ['2026-04-01', '2026-04-01'],
  ['2028-01-01', '2026-10-10'],
])('on %s allows a date up to %s', (today, expected) => {
  expect(getReadingDateRange('2025-10-10', today).lastDate).toBe(expected);
});
