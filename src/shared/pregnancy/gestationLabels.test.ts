import { formatFullDate } from '@/src/shared/dates/dateText';
import { buildPregnancy } from '@/tests/support/builders';
import { formatCountdown, formatDistanceFromDue, formatWeekAndMonth } from './gestationLabels';

it.each([
  ['2025-01-02', 'before pregnancy'],
  ['2025-01-03', '0w0d · month 1'],
  ['2025-10-09', '39w6d · month 10'],
  ['2025-10-10', '40w0d · month 10'],
  ['2025-10-11', '40w1d · month 10 / past due'],
])('labels %s as "%s"', (date, expected) => {
  expect(formatWeekAndMonth(buildPregnancy(), date)).toBe(expected);
});

it.each([
  ['birth', '1 day old'],
  ['ended', 'afterward'],
])('labels the day after the outcome "%s" as "%s"', (outcome, expected) => {
  expect(formatWeekAndMonth(buildPregnancy({ outcome, endDate: '2025-10-03' }), '2025-10-04')).toBe(expected);
});

it.each([
  [5, '5 days to go'],
  [1, '1 day to go'],
  [0, 'Due today'],
  [-1, '1 day past due'],
])('formats %i days to due as "%s"', (daysToDue, expected) => {
  expect(formatCountdown(daysToDue)).toBe(expected);
});

it.each([
  [109, '15 weeks 4 days before due'],
  [7, '1 week before due'],
  [-1, '1 day after due'],
])('formats a distance of %i days as "%s"', (daysToDue, expected) => {
  expect(formatDistanceFromDue(daysToDue)).toBe(expected);
});

it.each(['Pacific/Auckland', 'Pacific/Honolulu'])('shows the stored date in %s', (timeZone) => {
  globalThis.setTimeZone(timeZone);

  expect(formatFullDate('2025-05-27')).toBe('Tue, May 27, 2025');
});
