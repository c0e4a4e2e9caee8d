import { dateSchema } from '@/src/shared/database/columnSchemas';
import type { IsoDate } from '@/src/shared/dates/calendarDate';

/** `DateTime` is left out, since it is the time of the last modification. */
const DATE_TAGS = ['DateTimeOriginal', 'DateTimeDigitized'];

/** Returns the day on which a photo was taken. A tag is `YYYY:MM:DD HH:MM:SS` in local time, so no zone applies. */
export function readExifDate(exif: Record<string, unknown> | null | undefined): IsoDate | null {
  const dates = DATE_TAGS.map((tag) => String(exif?.[tag]).slice(0, 10).replaceAll(':', '-'));
  return dates.find((date) => dateSchema.safeParse(date).success) ?? null;
}
