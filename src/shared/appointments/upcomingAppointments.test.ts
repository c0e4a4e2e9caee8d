import { buildAppointment } from '@/tests/support/builders';
import { filterUpcomingAppointments } from './upcomingAppointments';

function listUpcomingTimes(times, localDateTime) {
  const appointments = times.map((time) => buildAppointment({ date: '2025-06-25', time }));
  const nowMs = Date.parse(`${localDateTime}:00+09:00`);
  return filterUpcomingAppointments(appointments, nowMs, 'Asia/Tokyo').map(({ time }) => time);
}

it.each([
  ['08:59', ['08:00', '15:00']],
  ['09:00', ['15:00']],
  ['16:00', []],
])('at %s keeps %j of 08:00 and 15:00', (time, expected) => {
  expect(listUpcomingTimes(['08:00', '15:00'], `2025-06-25T${time}`)).toEqual(expected);
});

it('keeps an appointment without a time until midnight', () => {
  expect(listUpcomingTimes([null], '2025-06-25T23:59')).toEqual([null]);
});

it('after midnight keeps only an appointment of the last hour', () => {
  expect(listUpcomingTimes(['23:30', null], '2025-06-26T00:15')).toEqual(['23:30']);
});
