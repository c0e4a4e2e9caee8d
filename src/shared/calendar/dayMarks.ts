import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';

/** What a Calendar row shows beside its date. */
export interface DayMarks {
  keyDates: KeyDate[];
  hasEntry?: boolean;
  thumbnailFileName?: string | null;
  hasWeight?: boolean;
  hasBloodPressure?: boolean;
}

interface MarkedRecords {
  keyDates: readonly KeyDate[];
  entries: readonly { date: IsoDate; thumbnailFileName: string | null }[];
  weights: readonly { date: IsoDate }[];
  bloodPressures: readonly { date: IsoDate }[];
}

/** Of several entries on one date, the first thumbnail is shown. */
export function buildDayMarks({
  keyDates,
  entries,
  weights,
  bloodPressures,
}: MarkedRecords): Map<IsoDate, DayMarks> {
  const marksByDate = new Map<IsoDate, DayMarks>();
  function getMarks(date: IsoDate): DayMarks {
    const marks = marksByDate.get(date) ?? { keyDates: [] };
    marksByDate.set(date, marks);
    return marks;
  }
  for (const keyDate of keyDates) getMarks(keyDate.date).keyDates.push(keyDate);
  for (const entry of entries) {
    const marks = getMarks(entry.date);
    marks.hasEntry = true;
    marks.thumbnailFileName ??= entry.thumbnailFileName;
  }
  for (const weight of weights) getMarks(weight.date).hasWeight = true;
  for (const reading of bloodPressures) getMarks(reading.date).hasBloodPressure = true;
  return marksByDate;
}
