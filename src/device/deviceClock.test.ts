import { getCalendars } from 'expo-localization';
import { deviceClock } from './deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it('follows a change of the time zone', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/Istanbul' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }]);

  expect([deviceClock.getTimeZone(), deviceClock.getTimeZone()]).toEqual(['Europe/Istanbul', 'Asia/Tokyo']);
});

it.each([
  ['GMT+09:00', 'Etc/GMT-9'],
  ['GMT-0800', 'Etc/GMT+8'],
  ['GMT+05:30', 'Etc/GMT-5'],
  ['GMT+23:00', 'UTC'],
  ['Unknown/Zone', 'UTC'],
  ['', 'UTC'],
  [null, 'UTC'],
])('replaces the time zone %j, which Intl rejects, with %s', (timeZone, expectedTimeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(deviceClock.getTimeZone()).toBe(expectedTimeZone);
});

it('follows a change of the 24-hour switch', () => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);
  getCalendars.mockReturnValueOnce([{ uses24hourClock: false }]);

  expect([deviceClock.uses24HourClock(), deviceClock.uses24HourClock()]).toEqual([true, false]);
});
