import { plural, t } from '@lingui/core/macro';
import { formatRowCount } from '@/src/shared/database/RecordType';
import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatLongDate } from '@/src/shared/dates/dateText';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { DAYS_PER_WEEK } from '@/src/shared/pregnancy/gestation';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { PHOTO_TYPE } from './diaryRecords';
import type { DiarySummary } from './diarySummary';

const MAX_DERIVED_TITLE_WORD_COUNT = 6;
const MAX_DERIVED_TITLE_LENGTH = 48;

/** Returns the title, else the first words of the text, else the number of photos. */
export function formatDiaryTitle({
  title,
  excerpt,
  photoCount,
}: Pick<DiarySummary, 'title' | 'excerpt' | 'photoCount'>): string {
  if (title.trim()) return title;
  if (!excerpt) return photoCount > 0 ? formatRowCount(PHOTO_TYPE, photoCount) : t`Untitled`;
  const firstWords = excerpt.split(' ', MAX_DERIVED_TITLE_WORD_COUNT).join(' ');
  const derivedTitle = Array.from(firstWords).slice(0, MAX_DERIVED_TITLE_LENGTH).join('');
  return derivedTitle === excerpt ? excerpt : `${derivedTitle}…`;
}

/** "24 weeks 3 days, Monday, June 23", for a screen reader. */
export function formatSpokenEntryDate(timeline: PregnancyTimeline, date: IsoDate): string {
  return joinLabels(formatSpokenWeekLabel(timeline, date), formatLongDate(date));
}

/** "12 weeks apart", "About 3 weeks apart", "5 days apart" or "The same day" */
export function formatDateGap(firstDate: IsoDate, secondDate: IsoDate): string {
  const dayCount = Math.abs(countDaysBetween(firstDate, secondDate));
  if (dayCount === 0) return t`The same day`;
  const weekCount = Math.round(dayCount / DAYS_PER_WEEK);
  if (dayCount % DAYS_PER_WEEK === 0)
    return plural(weekCount, { one: '# week apart', other: '# weeks apart' });
  return dayCount < 2 * DAYS_PER_WEEK
    ? plural(dayCount, { one: '# day apart', other: '# days apart' })
    : plural(weekCount, { one: 'About # week apart', other: 'About # weeks apart' });
}
