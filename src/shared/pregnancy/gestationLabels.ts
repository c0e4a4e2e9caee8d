import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatMediumDate } from '@/src/shared/dates/dateText';
import { formatCount } from '@/src/shared/i18n/numbers';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { DAYS_PER_WEEK, getGestationalAge, getTrimester, WEEKS_PER_MONTH } from './gestation';
import { getPregnancyPeriod, type PregnancyPeriod, type PregnancyTimeline } from './pregnancyPeriod';
import type { Pregnancy } from './pregnancyRecord';

const TRIMESTER_LABELS = { 1: '1st trimester', 2: '2nd trimester', 3: '3rd trimester' };

/** "24w5d", or "before pregnancy", "3 days old" or "afterward" for a date outside the pregnancy. */
export function formatWeekLabel(timeline: PregnancyTimeline, date: IsoDate): string {
  const period = getPregnancyPeriod(timeline, date);
  switch (period.type) {
    case 'beforePregnancy':
      return 'before pregnancy';
    case 'afterBirth':
      return `${formatCount(countDaysBetween(period.birthDate, date), 'day')} old`;
    case 'afterEnding':
      return 'afterward';
    case 'month': {
      const { week, dayOfWeek } = getGestationalAge(timeline.dueDate, date);
      return `${week}w${dayOfWeek}d`;
    }
  }
}

/** "month 7", "month 10 / past due" from 40w0d, or null for a date outside the pregnancy. */
export function formatMonthLabel(timeline: PregnancyTimeline, date: IsoDate): string | null {
  const period = getPregnancyPeriod(timeline, date);
  if (period.type !== 'month') return null;
  return date >= timeline.dueDate ? `month ${period.month} / past due` : `month ${period.month}`;
}

/** "24w5d · month 7" */
export function formatWeekAndMonth(timeline: PregnancyTimeline, date: IsoDate): string {
  return joinDetails(formatWeekLabel(timeline, date), formatMonthLabel(timeline, date));
}

/** The week label for a screen reader, which would spell out "24w5d": "24 weeks 5 days". */
export function formatSpokenWeekLabel(timeline: PregnancyTimeline, date: IsoDate): string {
  if (getPregnancyPeriod(timeline, date).type !== 'month') return formatWeekLabel(timeline, date);
  const { week, dayOfWeek } = getGestationalAge(timeline.dueDate, date);
  return `${formatCount(week, 'week')} ${formatCount(dayOfWeek, 'day')}`;
}

export function formatPeriodTitle(period: PregnancyPeriod): string {
  switch (period.type) {
    case 'beforePregnancy':
      return 'Before pregnancy';
    case 'afterBirth':
      return 'After the birth';
    case 'afterEnding':
      return 'Afterward';
    case 'month':
      return `Month ${period.month}`;
  }
}

/** "Weeks 24–27" */
export function formatMonthWeekRange(month: number): string {
  const firstWeek = (month - 1) * WEEKS_PER_MONTH;
  return `Weeks ${firstWeek}–${firstWeek + WEEKS_PER_MONTH - 1}`;
}

/** "Month 7 · 2nd trimester", or "Month 10 / past due" once the due date has passed. */
export function formatMonthAndTrimester(timeline: PregnancyTimeline, date: IsoDate): string {
  const { week, month, daysToDue } = getGestationalAge(timeline.dueDate, date);
  return daysToDue < 0
    ? `Month ${month} / past due`
    : `Month ${month} · ${TRIMESTER_LABELS[getTrimester(week)]}`;
}

/** "107 days to go", "Due today" or "3 days past due" */
export function formatCountdown(daysToDue: number): string {
  if (daysToDue === 0) return 'Due today';
  return `${formatCount(Math.abs(daysToDue), 'day')} ${daysToDue > 0 ? 'to go' : 'past due'}`;
}

/** "15 weeks 4 days before due" */
export function formatDistanceFromDue(daysToDue: number): string {
  if (daysToDue === 0) return 'your due date';
  const weekCount = Math.floor(Math.abs(daysToDue) / DAYS_PER_WEEK);
  const dayCount = Math.abs(daysToDue) % DAYS_PER_WEEK;
  return [
    weekCount > 0 && formatCount(weekCount, 'week'),
    dayCount > 0 && formatCount(dayCount, 'day'),
    daysToDue > 0 ? 'before due' : 'after due',
  ]
    .filter(Boolean)
    .join(' ');
}

/** "due Oct 10, 2025", "born Oct 3, 2025" or "ended Apr 1, 2025" */
export function formatPregnancyStatus({ dueDate, endDate, outcome }: Pregnancy): string {
  if (endDate === null) return `due ${formatMediumDate(dueDate)}`;
  return `${outcome === 'birth' ? 'born' : 'ended'} ${formatMediumDate(endDate)}`;
}
