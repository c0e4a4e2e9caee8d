import { t } from '@lingui/core/macro';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatRelativeDate, formatShortDate, formatTime } from '@/src/shared/dates/dateText';
import type { LocalClock } from '@/src/shared/dates/timeZone';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { capitalizeText } from '@/src/shared/i18n/textFormat';
import {
  getPressureLevel,
  isRecentDate,
  type PressureLevel,
  type PressureValues,
} from './bloodPressureLevel';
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
  const day = isRecentDate(reading.date, today)
    ? capitalizeText(formatRelativeDate(reading.date, today))
    : formatShortDate(reading.date);
  const time = formatTime(reading.time, uses24HourClock);
  return t`${day}, ${time}`;
}

export function formatPressureLevel(level: PressureLevel): string {
  return level === 'severe' ? t`Very high` : t`High`;
}

/** Returns what to do about a reading of today or yesterday, the level of an older one, or null if it has none. */
export function formatPressureAdvice(reading: BloodPressure, today: IsoDate): string | null {
  const level = getPressureLevel(reading);
  if (!level) return null;
  if (!isRecentDate(reading.date, today)) return formatPressureLevel(level);
  return level === 'severe' ? t`Call now` : t`Contact your midwife or doctor`;
}

/** Returns null unless the reading is of today or yesterday and has a level. */
export function formatSavedAdvice(
  reading: PressureValues & Pick<BloodPressure, 'date'>,
  today: IsoDate,
): string | null {
  const level = getPressureLevel(reading);
  if (!level || !isRecentDate(reading.date, today)) return null;
  const pressure = formatPressure(reading);
  return level === 'severe'
    ? t`${pressure} saved. Call now.`
    : t`${pressure} saved. Contact your midwife or doctor.`;
}
