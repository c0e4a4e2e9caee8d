import { t } from '@lingui/core/macro';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { formatOwnTitle } from '@/src/shared/diary/diaryLabels';
import type { DiaryEntry, DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { groupPhotosByEntry } from '@/src/shared/diary/mergeDiary';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { getGestationalAge, MONTH_COUNT } from '@/src/shared/pregnancy/gestation';
import {
  formatMonthWeekRange,
  formatPeriodTitle,
  formatWeekLabel,
} from '@/src/shared/pregnancy/gestationLabels';
import { groupByPeriod, type PeriodGroup } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { getBabyDrawingSvg } from '@/src/shared/weekGuide/babyDrawings';
import type { BookEntry, Chapter, Illustration } from './Book';
import type { BookRecords } from './BookRecords';
import { describePhoto, formatDateSpan } from './bookText';
import { buildMonthIllustration, CRESCENT, EMBLEM } from './illustrations';
import { arrangePhotoRows } from './photoRows';

function buildEntry(pregnancy: Pregnancy, entry: DiaryEntry, photos: DiaryPhoto[]): BookEntry {
  const { id, date, body } = entry;
  const isBirthDate = getPregnancyPolicy(pregnancy).isBirthVisible && date === pregnancy.endDate;
  return {
    id,
    dateline: joinDetails(
      formatFullDate(date),
      formatWeekLabel(pregnancy, date),
      isBirthDate && t`the day of the birth`,
    ),
    title: formatOwnTitle(entry) ?? '',
    body,
    photoRows: arrangePhotoRows(
      photos.map((photo) => ({ ...photo, description: describePhoto({ ...photo, date }) })),
    ),
  };
}

function formatWeekRange({ dueDate }: Pregnancy, { period, items }: PeriodGroup<DiaryEntry>): string | null {
  if (period.type !== 'month') return null;
  const weekRange = formatMonthWeekRange(period.month);
  const isPastDue = period.month === MONTH_COUNT && items.some(({ date }) => date >= dueDate);
  return isPastDue ? t`${weekRange} and beyond` : weekRange;
}

/** A month's drawing is that of the week of its last entry. */
function buildIllustration(
  pregnancy: Pregnancy,
  { period, items }: PeriodGroup<DiaryEntry>,
  hasDrawings: boolean,
): Illustration {
  if (!getPregnancyPolicy(pregnancy).isBabyVisible) return CRESCENT;
  if (period.type !== 'month') return EMBLEM;
  const week = Math.max(...items.map(({ date }) => getGestationalAge(pregnancy.dueDate, date).week));
  const drawingSvg = hasDrawings ? getBabyDrawingSvg(week, hasTwins(pregnancy)) : null;
  return buildMonthIllustration(period.month, drawingSvg);
}

/** Returns a chapter for each period that has entries. */
export function buildChapters({ pregnancy, entries, photos }: BookRecords, hasDrawings: boolean): Chapter[] {
  const photosByEntry = groupPhotosByEntry(photos);
  return groupByPeriod(pregnancy, entries).map((group) => ({
    type: 'chapter',
    id: group.key,
    title: formatPeriodTitle(group.period),
    illustration: buildIllustration(pregnancy, group, hasDrawings),
    weekRange: formatWeekRange(pregnancy, group),
    dateSpan: formatDateSpan(group.items),
    entries: group.items.map((entry) => buildEntry(pregnancy, entry, photosByEntry.get(entry.id) ?? [])),
  }));
}
