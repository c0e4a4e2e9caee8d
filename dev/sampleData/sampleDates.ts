import type { IsoDate, IsoDateTime } from '@/src/shared/dates/calendarDate';

export const SAMPLE_DUE_DATE = '2025-10-10';
export const SAMPLE_TODAY = '2025-06-25';

export function buildSampleTimestamps(date: IsoDate): { createdAt: IsoDateTime; updatedAt: IsoDateTime } {
  const timestamp = `${date}T09:00:00.000Z`;
  return { createdAt: timestamp, updatedAt: timestamp };
}
