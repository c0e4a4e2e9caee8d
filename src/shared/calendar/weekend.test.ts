import { isWeekendDate } from './weekend';

const THURSDAY_TO_MONDAY = ['2025-06-26', '2025-06-27', '2025-06-28', '2025-06-29', '2025-06-30'];

it.each([
  ['US', ['2025-06-28', '2025-06-29']],
  ['EG', ['2025-06-27', '2025-06-28']],
  [null, ['2025-06-28', '2025-06-29']],
])('finds the weekend of region %s', (regionCode, expected) => {
  expect(THURSDAY_TO_MONDAY.filter((date) => isWeekendDate(date, regionCode))).toEqual(expected);
});
