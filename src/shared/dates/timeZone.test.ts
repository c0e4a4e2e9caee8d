import { getLocalDateTime, getLocalInstant } from './timeZone';

it.each([
  ['the largest offset', 'Pacific/Kiritimati', '2025-05-27', '2025-05-26T10:00:00.000Z'],
  ['the smallest offset', 'Etc/GMT+12', '2025-05-27', '2025-05-27T12:00:00.000Z'],
  ['an offset of 45 minutes', 'Asia/Kathmandu', '2025-05-27', '2025-05-26T18:15:00.000Z'],
  ['a former offset', 'Europe/Istanbul', '2001-01-15', '2001-01-14T22:00:00.000Z'],
  ['a skipped midnight', 'America/Santiago', '2025-09-07', '2025-09-07T04:00:00.000Z'],
  ['a repeated midnight', 'America/Havana', '2025-11-02', '2025-11-02T04:00:00.000Z'],
])('finds the start of a date with %s', (_, timeZone, date, expectedInstant) => {
  expect(getLocalInstant(date, '00:00', timeZone).toISOString()).toBe(expectedInstant);
});

it.each([
  ['an hour printed as 24', '6/25/2025, 24:30:05', '2025-06-25T00:30:05'],
  ['a morning on a 12-hour clock', '6/25/2025, 12:30:05 AM', '2025-06-25T00:30:05'],
  ['an afternoon on a 12-hour clock', '6/25/2025, 3:30:05 PM', '2025-06-25T15:30:05'],
])('reads %s', (_, text, expectedDateTime) => {
  const spy = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => text);
  const dateTime = getLocalDateTime(new Date(), 'UTC');
  spy.mockRestore();

  expect(dateTime).toBe(expectedDateTime);
});
