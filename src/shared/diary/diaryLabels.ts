import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatLongDate } from '@/src/shared/dates/dateText';
import { formatCount } from '@/src/shared/i18n/numbers';
import { DAYS_PER_WEEK } from '@/src/shared/pregnancy/gestation';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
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
  if (!excerpt) return photoCount > 0 ? formatCount(photoCount, 'photo') : 'Untitled';
  const firstWords = excerpt.split(' ', MAX_DERIVED_TITLE_WORD_COUNT).join(' ');
  const derivedTitle = Array.from(firstWords).slice(0, MAX_DERIVED_TITLE_LENGTH).join('');
  return derivedTitle === excerpt ? excerpt : `${derivedTitle}…`;
}

/** "24 weeks 3 days, Monday, June 23", for a screen reader. */
export function formatSpokenEntryDate(timeline: PregnancyTimeline, date: IsoDate): string {
  return `${formatSpokenWeekLabel(timeline, date)}, ${formatLongDate(date)}`;
}

/** "12 weeks apart", "About 3 weeks apart", "5 days apart" or "The same day" */
export function formatDateGap(firstDate: IsoDate, secondDate: IsoDate): string {
  const dayCount = Math.abs(countDaysBetween(firstDate, secondDate));
  if (dayCount === 0) return 'The same day';
  const weekCount = dayCount / DAYS_PER_WEEK;
  if (Number.isInteger(weekCount)) return `${formatCount(weekCount, 'week')} apart`;
  return weekCount < 2
    ? `${formatCount(dayCount, 'day')} apart`
    : `About ${Math.round(weekCount)} weeks apart`;
}
