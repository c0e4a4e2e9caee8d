import { t } from '@lingui/core/macro';
import { countDaysBetween } from '@/src/shared/dates/calendarDate';
import { formatRelativeDate, formatShortDate, formatTime } from '@/src/shared/dates/dateText';
import type { LocalClock } from '@/src/shared/dates/timeZone';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { capitalizeText } from '@/src/shared/i18n/textFormat';
import type { PressureLevel, PressureValues } from './bloodPressureLevel';
import type { BloodPressure } from './bloodPressureRecord';

/** "124/78" */
export function formatPressure({ systolic, diastolic }: PressureValues): string {
  return `${formatInteger(systolic)}/${formatInteger(diastolic)}`;
}

/** "124 over 78". A screen reader may read "124/78" as a fraction or a date. */
export function formatSpokenPressure({ systolic, diastolic }: PressureValues): string {
  return t`${systolic} over ${diastolic}`;
}

/** "Today, 8:05 AM", "Yesterday, 8:05 AM" or "Mon, Jun 23, 8:05 AM" */
export function formatReadingTime(
  reading: Pick<BloodPressure, 'date' | 'time'>,
  { today, uses24HourClock }: LocalClock,
): string {
  const isRecent = Math.abs(countDaysBetween(reading.date, today)) <= 1;
  const day = isRecent
    ? capitalizeText(formatRelativeDate(reading.date, today))
    : formatShortDate(reading.date);
  const time = formatTime(reading.time, uses24HourClock);
  return t`${day}, ${time}`;
}

export function formatPressureAdvice(level: PressureLevel): string {
  return level === 'severe' ? t`Call now` : t`Contact your midwife or doctor`;
}
