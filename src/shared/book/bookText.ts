import { t } from '@lingui/core/macro';
import { formatBabyNames } from '@/src/shared/babies/babyText';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import {
  formatDateRange,
  formatFullDate,
  formatMediumDate,
  formatMonthDay,
  formatMonthName,
} from '@/src/shared/dates/dateText';
import type { DatedPhoto } from '@/src/shared/diary/diaryPhotos';
import { formatPhotoKind } from '@/src/shared/diary/photoKinds';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { BookRecords } from './BookRecords';

export function formatDefaultTitle({ pregnancy, babies }: BookRecords): string {
  if (!getPregnancyPolicy(pregnancy).isBabyVisible) return t`My Diary`;
  const names = formatBabyNames(babies);
  return names ? t`Waiting for ${names}` : t`Waiting for You`;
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

/** Returns the result of `formatSpan` for the first and last of `items`, or an empty text for no items. */
function formatOuterDates(
  items: readonly { date: IsoDate }[],
  formatSpan: (firstDate: IsoDate, lastDate: IsoDate) => string,
): string {
  const [first, last] = [items.at(0), items.at(-1)];
  return first && last ? formatSpan(first.date, last.date) : '';
}

/** "Jun 2 – Jun 23" or "Jun 2", for `items` in date order. */
export function formatDateSpan(items: readonly { date: IsoDate }[]): string {
  return formatOuterDates(items, (firstDate, lastDate) =>
    firstDate === lastDate ? formatMonthDay(firstDate) : formatDateRange({ firstDate, lastDate }),
  );
}

/** "June 2025", "January – October 2025" or "December 2024 – June 2025", for `items` in date order. */
export function formatMonthSpan(items: readonly { date: IsoDate }[]): string {
  return formatOuterDates(items, (firstDate, lastDate) => {
    const firstMonth = formatMonthName(firstDate);
    const lastMonth = formatMonthName(lastDate);
    const [firstYear, lastYear] = [firstDate.slice(0, 4), lastDate.slice(0, 4)];
    if (firstYear !== lastYear) return t`${firstMonth} ${firstYear} – ${lastMonth} ${lastYear}`;
    return firstMonth === lastMonth
      ? t`${lastMonth} ${lastYear}`
      : t`${firstMonth} – ${lastMonth} ${lastYear}`;
  });
}

function formatPhotoLabel({ kind }: Pick<DatedPhoto, 'kind'>): string {
  return kind === 'other' ? t`Photo` : formatPhotoKind(kind);
}

/** "Ultrasound, Mar 14, 2025" */
export function describePhoto(photo: DatedPhoto): string {
  return joinLabels(formatPhotoLabel(photo), formatMediumDate(photo.date));
}

/** "Belly · 24w0d" */
export function formatCoverPhoto(pregnancy: Pregnancy, photo: DatedPhoto): string {
  return joinDetails(formatPhotoLabel(photo), formatWeekLabel(pregnancy, photo.date));
}
