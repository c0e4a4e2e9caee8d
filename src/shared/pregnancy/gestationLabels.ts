import { msg, plural, t } from '@lingui/core/macro';
import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatDayCount, formatMediumDate, formatWeekCount } from '@/src/shared/dates/dateText';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { DAYS_PER_WEEK, getGestationalAge, getTrimester, WEEKS_PER_MONTH } from './gestation';
import { getPregnancyPeriod, type PregnancyPeriod, type PregnancyTimeline } from './pregnancyPeriod';
import { getPregnancyPolicy } from './pregnancyPolicy';

const TRIMESTER_LABELS = { 1: msg`1st trimester`, 2: msg`2nd trimester`, 3: msg`3rd trimester` };

/** "24w5d", or "before pregnancy", "3 days old" or "afterward" for a date outside the pregnancy. */
export function formatWeekLabel(timeline: PregnancyTimeline, date: IsoDate): string {
  const period = getPregnancyPeriod(timeline, date);
  switch (period.type) {
    case 'beforePregnancy':
      return t`before pregnancy`;
    case 'afterBirth': {
      const dayCount = countDaysBetween(period.birthDate, date);
      return plural(dayCount, { one: '# day old', other: '# days old' });
    }
    case 'afterLoss':
      return t`afterward`;
    case 'month': {
      const { week, dayOfWeek } = getGestationalAge(timeline.dueDate, date);
      return t`${week}w${dayOfWeek}d`;
    }
  }
}

/** "month 7", "month 10 / past due" from 40w0d, or null for a date outside the pregnancy. */
export function formatMonthLabel(timeline: PregnancyTimeline, date: IsoDate): string | null {
  const period = getPregnancyPeriod(timeline, date);
  if (period.type !== 'month') return null;
  const { month } = period;
  const isPastDue = date >= timeline.dueDate && getPregnancyPolicy(timeline).isDueDateVisible;
  return isPastDue ? t`month ${month} / past due` : t`month ${month}`;
}

/** "24w5d · month 7". The due date itself is not past due here, since a sentence beside it can name it. */
export function formatWeekAndMonth(timeline: PregnancyTimeline, date: IsoDate): string {
  const period = getPregnancyPeriod(timeline, date);
  const monthLabel =
    period.type === 'month' && date === timeline.dueDate
      ? t`month ${{ month: period.month }}`
      : formatMonthLabel(timeline, date);
  return joinDetails(formatWeekLabel(timeline, date), monthLabel);
}

/** "24 weeks", as an age. Japanese has another word for a duration. */
export function formatGestationalWeeks(weekCount: number): string {
  return t({ context: 'gestational age', message: plural(weekCount, { one: '# week', other: '# weeks' }) });
}

/** "24 weeks 5 days" */
function formatWeeksAndDays(weekCount: number, dayCount: number): string {
  const weeks = formatGestationalWeeks(weekCount);
  const days = formatDayCount(dayCount);
  return t`${weeks} ${days}`;
}

/** The week label for a screen reader, which would spell out "24w5d": "24 weeks 5 days". */
export function formatSpokenWeekLabel(timeline: PregnancyTimeline, date: IsoDate): string {
  if (getPregnancyPeriod(timeline, date).type !== 'month') return formatWeekLabel(timeline, date);
  const { week, dayOfWeek } = getGestationalAge(timeline.dueDate, date);
  return formatWeeksAndDays(week, dayOfWeek);
}

export function formatMonthTitle(month: number): string {
  return t`Month ${month}`;
}

export function formatPeriodTitle(period: PregnancyPeriod): string {
  switch (period.type) {
    case 'beforePregnancy':
      return t`Before pregnancy`;
    case 'afterBirth':
      return t`After the birth`;
    case 'afterLoss':
      return t`Afterward`;
    case 'month':
      return formatMonthTitle(period.month);
  }
}

/** "Weeks 24–27" */
export function formatMonthWeekRange(month: number): string {
  const firstWeek = (month - 1) * WEEKS_PER_MONTH;
  const lastWeek = firstWeek + WEEKS_PER_MONTH - 1;
  return t`Weeks ${firstWeek}–${lastWeek}`;
}

export function formatTrimester(trimester: keyof typeof TRIMESTER_LABELS): string {
  return t(TRIMESTER_LABELS[trimester]);
}

/** "Month 7 · 2nd trimester", or "Month 10 / past due" once the due date has passed. */
export function formatMonthAndTrimester(timeline: PregnancyTimeline, date: IsoDate): string {
  const { week, month, daysToDue } = getGestationalAge(timeline.dueDate, date);
  return daysToDue < 0
    ? t`Month ${month} / past due`
    : joinDetails(formatMonthTitle(month), formatTrimester(getTrimester(week)));
}

/** "107 days to go", "Due today" or "3 days past due" */
export function formatCountdown(daysToDue: number): string {
  if (daysToDue === 0) return t`Due today`;
  const dayCount = Math.abs(daysToDue);
  return daysToDue > 0
    ? plural(dayCount, { one: '# day to go', other: '# days to go' })
    : plural(dayCount, { one: '# day past due', other: '# days past due' });
}

/** "15 weeks 4 days", "2 weeks" or "4 days" */
function formatDuration(totalDayCount: number): string {
  const weekCount = Math.floor(totalDayCount / DAYS_PER_WEEK);
  const dayCount = totalDayCount % DAYS_PER_WEEK;
  if (weekCount === 0) return formatDayCount(dayCount);
  return dayCount === 0 ? formatWeekCount(weekCount) : formatWeeksAndDays(weekCount, dayCount);
}

/** "15 weeks 4 days before due" */
export function formatDistanceFromDue(daysToDue: number): string {
  if (daysToDue === 0) return t`your due date`;
  const duration = formatDuration(Math.abs(daysToDue));
  return daysToDue > 0 ? t`${duration} before due` : t`${duration} after due`;
}

/** "due Oct 10, 2025", "born Oct 3, 2025" or "ended Apr 1, 2025" */
export function formatPregnancyStatus(timeline: PregnancyTimeline): string {
  const date = formatMediumDate(timeline.endDate ?? timeline.dueDate);
  const statuses = {
    ongoing: t`due ${date}`,
    unfinished: t`due ${date}`,
    birth: t`born ${date}`,
    loss: t`ended ${date}`,
  };
  return statuses[getPregnancyPolicy(timeline).state];
}
