import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import { buildPregnancy } from '@/tests/support/builders';
import { planReminders } from './planReminders';

function planTimes(type, overrides = {}) {
  return planReminders({
    enabledTypes: type ? [type] : [],
    pregnancy: buildPregnancy(),
    appointments: [{ date: '2025-07-04', time: '10:30' }],
    lastBackupAt: null,
    now: new Date('2025-06-25T12:00Z'),
    timeZone: 'UTC',
    ...overrides,
  }).map(({ deliverAt }) => deliverAt.toISOString().slice(0, 16));
}

it('plans nothing until a type is enabled', () => {
  expect(planTimes(null)).toEqual([]);
});

it('reminds of an appointment the evening before and two hours ahead', () => {
  expect(planTimes('appointment')).toEqual(['2025-07-03T19:00', '2025-07-04T08:30']);
});

it('reminds once of an appointment without a time', () => {
  expect(planTimes('appointment', { appointments: [{ date: '2025-07-04', time: null }] })).toEqual([
    '2025-07-03T19:00',
  ]);
});

it('leaves out a time that has passed', () => {
  expect(planTimes('appointment', { now: new Date('2025-07-03T19:00Z') })).toEqual(['2025-07-04T08:30']);
});

it('follows the wall clock of the time zone', () => {
  expect(planTimes('appointment', { timeZone: 'Asia/Tokyo' })).toEqual([
    '2025-07-03T10:00',
    '2025-07-03T23:30',
  ]);
});

it('plans new weeks for two weeks only', () => {
  expect(planTimes('newWeek')).toEqual(['2025-06-27T09:00', '2025-07-04T09:00']);
});

it.each(['birth', 'ended'])('plans no new week after the outcome %s', (outcome) => {
  expect(planTimes('newWeek', { pregnancy: buildPregnancy({ outcome, endDate: '2025-06-24' }) })).toEqual([]);
});

it('plans no new week beyond the calendar', () => {
  expect(planTimes('newWeek', { now: new Date('2025-10-25T12:00Z') })).toEqual([]);
});

it.each([
  ['2025-06-20T10:00:00.000Z', '2025-07-21T19:00'],
  ['2025-05-01T10:00:00.000Z', '2025-07-02T19:00'],
])('after a backup at %s, reminds at %s', (lastBackupAt, expected) => {
  expect(planTimes('backup', { lastBackupAt })).toEqual([expected]);
});

it('stays within the 64 notifications that iOS keeps', () => {
  const appointments = Array.from({ length: 40 }, (_, index) => ({
    date: addCalendarDays('2025-07-01', index),
    time: '10:30',
  }));

  expect(planTimes('appointment', { appointments })).toHaveLength(60);
});
