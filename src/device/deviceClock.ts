import { getCalendars } from 'expo-localization';
import { isSupportedTimeZone } from '@/src/shared/dates/timeZone';
import type { Clock } from '@/src/shared/services/Clock';

const OFFSET_ID_PATTERN = /^GMT([+-])(\d\d):?\d\d$/;

/**
 * Android can report an id such as `GMT+09:00`, which Hermes rejects. The `Etc` zones have whole hours only, and the
 * opposite sign.
 */
function convertOffsetId(timeZone: string): string {
  const [, sign, hours] = OFFSET_ID_PATTERN.exec(timeZone) ?? [];
  return hours ? `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}` : timeZone;
}

function getTimeZone(): string {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  return [timeZone, convertOffsetId(timeZone)].find(isSupportedTimeZone) ?? 'UTC';
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
