import { addCalendarDays, type IsoDate } from '@/src/shared/dates/calendarDate';
import {
  getDateOfGestDay,
  getWeekStartDate,
  LAST_CALENDAR_GEST_DAY,
  SECOND_TRIMESTER_WEEK,
  THIRD_TRIMESTER_WEEK,
} from '@/src/shared/pregnancy/gestation';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { KeyDate } from './keyDates';

const MAX_DATES_BEFORE_TODAY = 5;

type SectionPeriod =
  | { type: 'beforePregnancy' | 'afterBirth' | 'afterCalendar' | 'allDates' }
  /** The last trimester has no `lastDate`. */
  | { type: 'trimester'; trimester: 1 | 2 | 3; firstDate: IsoDate; lastDate: IsoDate | null };

export type KeyDateSection = SectionPeriod & { keyDates: KeyDate[] };

/** Returns the periods in order, each with its first date. The first period has no lower bound. */
function listPeriods(timeline: PregnancyTimeline): { startDate: IsoDate; period: SectionPeriod }[] {
  if (!getPregnancyPolicy(timeline).areReferencesVisible)
    return [{ startDate: '', period: { type: 'allDates' } }];

  const lastPeriod = timeline.endDate
    ? { startDate: addCalendarDays(timeline.endDate, 1), period: { type: 'afterBirth' as const } }
    : {
        startDate: getDateOfGestDay(timeline.dueDate, LAST_CALENDAR_GEST_DAY + 1),
        period: { type: 'afterCalendar' as const },
      };
  const trimesters = (
    [
      { trimester: 1, firstDate: getWeekStartDate(timeline.dueDate, 0) },
      { trimester: 2, firstDate: getWeekStartDate(timeline.dueDate, SECOND_TRIMESTER_WEEK) },
      { trimester: 3, firstDate: getWeekStartDate(timeline.dueDate, THIRD_TRIMESTER_WEEK) },
    ] as const
  )
    .filter(({ firstDate }) => firstDate < lastPeriod.startDate)
    .map(({ trimester, firstDate }, index, all) => {
      const next = all[index + 1];
      const lastDate = next ? addCalendarDays(next.firstDate, -1) : null;
      return { startDate: firstDate, period: { type: 'trimester' as const, trimester, firstDate, lastDate } };
    });
  return [{ startDate: '', period: { type: 'beforePregnancy' } }, ...trimesters, lastPeriod];
}

/** A trimester's start is its section's heading, and today has a row only while the pregnancy is counted. */
function hasOwnRow(timeline: PregnancyTimeline, keyDate: KeyDate): boolean {
  if (keyDate.type === 'today') return getPregnancyPolicy(timeline).isCountdownVisible;
  return (
    keyDate.type !== 'milestone' || !['secondTrimester', 'thirdTrimester'].includes(keyDate.milestone.name)
  );
}

/** Groups `keyDates` by trimester, without empty sections. A loss has one section, which names no trimester. */
export function buildKeyDateSections(
  timeline: PregnancyTimeline,
  keyDates: readonly KeyDate[],
): KeyDateSection[] {
  const rows = keyDates.filter((keyDate) => hasOwnRow(timeline, keyDate));
  return listPeriods(timeline)
    .map(({ startDate, period }, index, periods) => {
      const nextStartDate = periods[index + 1]?.startDate;
      return {
        ...period,
        keyDates: rows.filter(({ date }) => date >= startDate && (!nextStartDate || date < nextStartDate)),
      };
    })
    .filter((section) => section.keyDates.length > 0);
}

/** Returns `sections` from today's on, with only the last few dates before today. Without a row for today, returns all. */
export function dropEarlierDates(sections: readonly KeyDateSection[]): readonly KeyDateSection[] {
  const isToday = ({ type }: KeyDate): boolean => type === 'today';
  const current = sections.find(({ keyDates }) => keyDates.some(isToday));
  if (!current) return sections;
  const firstIndex = Math.max(current.keyDates.findIndex(isToday) - MAX_DATES_BEFORE_TODAY, 0);
  return [
    { ...current, keyDates: current.keyDates.slice(firstIndex) },
    ...sections.slice(sections.indexOf(current) + 1),
  ];
}
