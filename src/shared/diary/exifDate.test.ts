import { readExifDate } from './exifDate';

it.each([
  [{ DateTimeOriginal: '2025:05:10 23:59:59', DateTimeDigitized: '2025:06:01 08:00:00' }, '2025-05-10'],
  [{ DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2025:06:01 08:00:00' }, '2025-06-01'],
  [{ DateTime: '2025:06:01 08:00:00' }, null],
  [{ DateTimeOriginal: '2025:02:30 08:00:00' }, null],
  [{ DateTimeOriginal: '    :  :     :  :  ' }, null],
  [null, null],
])('reads %j as %s', (exif, expectedDate) => {
  expect(readExifDate(exif)).toBe(expectedDate);
});
