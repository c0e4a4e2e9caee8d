import { plural, t } from '@lingui/core/macro';
import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatLongDate } from '@/src/shared/dates/dateText';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { DAYS_PER_WEEK } from '@/src/shared/pregnancy/gestation';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { isBirthEntryId } from './birthEntry';
import type { DiarySummary, SummaryPhoto } from './diarySummary';

const MAX_DERIVED_TITLE_WORD_COUNT = 6;
const MAX_DERIVED_TITLE_LENGTH = 48;

function formatPhotoTitle(photos: SummaryPhoto[]): string {
  const hasUltrasound = photos.some(({ kind }) => kind === 'ultrasound');
  const hasBelly = photos.some(({ kind }) => kind === 'belly');
  if (hasUltrasound) return hasBelly ? t`Ultrasound and belly` : t`At the ultrasound`;
  return hasBelly ? t`My belly` : t`A moment to keep`;
}

/** Returns the title that the user wrote, else that of the birth's entry, else null. */
export function formatOwnTitle({ id, title }: Pick<DiarySummary, 'id' | 'title'>): string | null {
  if (title.trim()) return title;
  return isBirthEntryId(id) ? t`The birth` : null;
}

/** Returns the entry's own title, else the first words of the text, else what its photos show. */
export function formatDiaryTitle(summary: Pick<DiarySummary, 'id' | 'title' | 'excerpt' | 'photos'>): string {
  const { excerpt, photos } = summary;
  const ownTitle = formatOwnTitle(summary);
  if (ownTitle !== null) return ownTitle;
  if (!excerpt) return photos.length > 0 ? formatPhotoTitle(photos) : t`Untitled`;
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
