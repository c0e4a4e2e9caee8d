import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import { buildPregnancy } from '@/tests/support/builders';
import { getNextDogDay, listJapanDates } from './japanDates';

function getDate(name, fields) {
  return listJapanDates(buildPregnancy({ dueDate: '2027-04-20', ...fields })).find(
    (item) => item.name === name,
  ).date;
}

it.each(['2017-01-11', '2017-12-25', '2025-01-05', '2025-12-31', '2058-01-12', '2058-12-26'])(
  'finds the published Day of the Dog %s',
  (date) => {
    expect([getNextDogDay(addCalendarDays(date, -11)), getNextDogDay(date)]).toEqual([date, date]);
  },
);

it.each([
  ['dogDay', '2026-11-08'],
  ['fortnightlyCheckups', '2026-12-29'],
  ['prenatalLeaveStart', '2027-03-10'],
  ['weeklyCheckups', '2027-03-23'],
  ['flightCertificate', '2027-03-23'],
  ['postnatalLeaveEnd', '2027-06-15'],
])('puts %s on %s for the due date 2027-04-20', (name, expected) => {
  expect(getDate(name)).toBe(expected);
});

it('starts the leave for twins on 13 January', () => {
  expect(getDate('prenatalLeaveStart', { activeBabies: 'both' })).toBe('2027-01-13');
});

it.each([
  ['2027-04-13', '2027-06-08'],
  ['2027-04-27', '2027-06-22'],
])('ends the leave after a birth on %s on %s', (endDate, expected) => {
  expect(getDate('postnatalLeaveEnd', { outcome: 'birth', endDate })).toBe(expected);
});
