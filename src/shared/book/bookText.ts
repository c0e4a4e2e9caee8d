import { t } from '@lingui/core/macro';
import { formatFullDate, formatMediumDate } from '@/src/shared/dates/dateText';
import type { DiaryEntry } from '@/src/shared/diary/diaryRecords';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';

export function getBookTitle(pregnancy: Pregnancy): string {
  return getPregnancyPolicy(pregnancy).state === 'loss' ? t`My Diary` : t`My Pregnancy Diary`;
}

/** Returns the due date or the birth. After a loss the book names neither, so it returns null. */
export function formatOutcomeLine(pregnancy: Pregnancy): string | null {
  const date = pregnancy.endDate ?? pregnancy.dueDate;
  const dateText = formatFullDate(date);
  const weekLabel = formatWeekLabel(pregnancy, date);
  const lines = {
    ongoing: t`Due ${dateText}`,
    unfinished: t`Due ${dateText}`,
    birth: t`Born ${dateText}, at ${weekLabel}`,
    loss: null,
  };
  return lines[getPregnancyPolicy(pregnancy).state];
}

/** "Jun 2, 2025 – Jun 23, 2025", for `entries` in date order. */
export function formatEntryDateSpan(entries: DiaryEntry[]): string {
  const outerEntries = entries.filter((_, index) => index === 0 || index === entries.length - 1);
  return [...new Set(outerEntries.map((entry) => formatMediumDate(entry.date)))].join(' – ');
}
