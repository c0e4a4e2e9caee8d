import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';

/** The records that a Calendar row shows. Each is a primitive prop, so only a row whose marks changed renders again. */
export interface DayMarks {
  hasEntry?: boolean;
  thumbnailFileName?: string | null;
  hasWeight?: boolean;
  hasBloodPressure?: boolean;
}

interface MarkedRecords {
  entries: readonly { date: IsoDate; thumbnailFileName: string | null }[];
  weights: readonly { date: IsoDate }[];
  bloodPressures: readonly { date: IsoDate }[];
}

/** Of several entries on one date, the first thumbnail is shown. */
export function buildDayMarks({ entries, weights, bloodPressures }: MarkedRecords): Map<IsoDate, DayMarks> {
  const marksByDate = new Map<IsoDate, DayMarks>();

  function getMarks(date: IsoDate): DayMarks {
    const marks = marksByDate.get(date) ?? {};
    marksByDate.set(date, marks);
    return marks;
  }

  for (const entry of entries) {
    const marks = getMarks(entry.date);
    marks.hasEntry = true;
    marks.thumbnailFileName ??= entry.thumbnailFileName;
  }
  for (const weight of weights) getMarks(weight.date).hasWeight = true;
  for (const reading of bloodPressures) getMarks(reading.date).hasBloodPressure = true;
  return marksByDate;
}

export function groupKeyDates(keyDates: readonly KeyDate[]): Map<IsoDate, KeyDate[]> {
  const keyDatesByDate = new Map<IsoDate, KeyDate[]>();
  for (const keyDate of keyDates)
    keyDatesByDate.set(keyDate.date, [...(keyDatesByDate.get(keyDate.date) ?? []), keyDate]);
  return keyDatesByDate;
}
