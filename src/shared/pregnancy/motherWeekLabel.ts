import { plural } from '@lingui/core/macro';
import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatWeekLabel } from './gestationLabels';
import { getPregnancyPeriod, type PregnancyTimeline } from './pregnancyPeriod';

/** The week label of the mother's record. After a birth only the baby has an age, so hers counts the days since. */
export function formatMotherWeekLabel(
  timeline: PregnancyTimeline,
  date: IsoDate,
  formatLabel = formatWeekLabel,
): string {
  const period = getPregnancyPeriod(timeline, date);
  if (period.type !== 'afterBirth') return formatLabel(timeline, date);
  const dayCount = countDaysBetween(period.birthDate, date);
  return plural(dayCount, { one: '# day after the birth', other: '# days after the birth' });
}
