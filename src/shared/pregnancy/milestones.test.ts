import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import { buildPregnancy } from '@/tests/support/builders';
import { getMilestonesIncluding } from './milestones';
import { formatMilestoneTitle } from './milestoneText';

function listTitles(pregnancy, date, region = 'other') {
  return getMilestonesIncluding(pregnancy, region, date).map(formatMilestoneTitle);
}

it.each([
  ['2025-01-17', 'Conception, about'],
  ['2025-03-21', 'Nuchal scan window'],
  ['2025-04-11', '2nd trimester'],
  ['2025-05-09', 'Anatomy scan window'],
  ['2025-06-20', 'Glucose test window'],
  ['2025-07-18', '3rd trimester'],
  ['2025-09-12', 'Group B strep window'],
  ['2025-09-19', 'Early term'],
  ['2025-10-03', 'Full term'],
  ['2025-10-17', 'Late term'],
  ['2025-10-24', 'Post term'],
])('starts a milestone on %s: %s', (date, expected) => {
  expect(listTitles(buildPregnancy(), date)).toContain(expected);
  expect(listTitles(buildPregnancy(), addCalendarDays(date, -1))).not.toContain(expected);
});

it('moves with the due date', () => {
  expect(listTitles(buildPregnancy({ dueDate: '2025-10-15' }), '2025-07-23')).toContain('3rd trimester');
});

it('includes 13w6d in the nuchal scan window', () => {
  expect(getMilestonesIncluding(buildPregnancy(), 'other', '2025-04-10')).toMatchObject([
    { name: 'nuchalScan' },
  ]);
});

it('has none after a birth', () => {
  expect(
    getMilestonesIncluding(
      buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' }),
      'other',
      '2025-10-17',
    ),
  ).toEqual([]);
});

it('has none on any date after a loss is recorded', () => {
  expect(
    getMilestonesIncluding(
      buildPregnancy({ outcome: 'ended', endDate: '2025-06-25' }),
      'other',
      '2025-04-11',
    ),
  ).toEqual([]);
});

it('has no US or UK test window or term category in Japan', () => {
  const dates = Array.from({ length: 301 }, (_value, gestDay) => addCalendarDays('2025-01-03', gestDay));

  expect(dates.flatMap((date) => listTitles(buildPregnancy(), date, 'JP'))).toEqual([
    'Conception, about',
    '2nd trimester',
    '3rd trimester',
    'Term',
    'Post term',
  ]);
});
