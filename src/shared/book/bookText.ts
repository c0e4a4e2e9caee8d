import { formatFullDate, formatMediumDate } from '@/src/shared/dates/dateText';
import type { DiaryEntry } from '@/src/shared/diary/diaryRecords';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';

export function getBookTitle({ outcome }: Pregnancy): string {
  return outcome === 'ended' ? 'My Diary' : 'My Pregnancy Diary';
}

/** Returns the due date or the birth. After an ending the book names neither, so it returns null. */
export function formatOutcomeLine(pregnancy: Pregnancy): string | null {
  const { dueDate, endDate, outcome } = pregnancy;
  if (endDate === null) return `Due ${formatFullDate(dueDate)}`;
  if (outcome === 'ended') return null;
  return `Born ${formatFullDate(endDate)}, at ${formatWeekLabel(pregnancy, endDate)}`;
}

/** "Jun 2, 2025 – Jun 23, 2025", for `entries` in date order. */
export function formatEntryDateSpan(entries: DiaryEntry[]): string {
  const outerEntries = entries.filter((_, index) => index === 0 || index === entries.length - 1);
  return [...new Set(outerEntries.map((entry) => formatMediumDate(entry.date)))].join(' – ');
}
