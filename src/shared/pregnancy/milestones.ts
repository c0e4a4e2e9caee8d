import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { Region } from '@/src/shared/settings/settings';
import {
  DAYS_PER_WEEK,
  EARLY_TERM_WEEK,
  getGestationalAge,
  SECOND_TRIMESTER_WEEK,
  THIRD_TRIMESTER_WEEK,
} from './gestation';
import type { PregnancyTimeline } from './pregnancyPeriod';
import { getPregnancyPolicy } from './pregnancyPolicy';

export type TestName = 'nuchalScan' | 'anatomyScan' | 'glucoseTest' | 'groupBStrep';

export interface Milestone {
  name:
    | TestName
    | 'conception'
    | 'secondTrimester'
    | 'thirdTrimester'
    | 'earlyTerm'
    | 'fullTerm'
    | 'lateTerm'
    | 'postTerm'
    | 'term';
  firstGestDay: number;
  lastGestDay: number;
}

function createMilestone(name: Milestone['name'], week: number): Milestone {
  return { name, firstGestDay: week * DAYS_PER_WEEK, lastGestDay: week * DAYS_PER_WEEK };
}

/** The window runs from day 0 of `firstWeek` through day 6 of `lastWeek`. */
function createTestWindow(name: TestName, firstWeek: number, lastWeek: number): Milestone {
  return { name, firstGestDay: firstWeek * DAYS_PER_WEEK, lastGestDay: (lastWeek + 1) * DAYS_PER_WEEK - 1 };
}

const COMMON_MILESTONES = [
  createMilestone('conception', 2),
  createMilestone('secondTrimester', SECOND_TRIMESTER_WEEK),
  createMilestone('thirdTrimester', THIRD_TRIMESTER_WEEK),
  createMilestone('postTerm', 42),
];

const US_AND_UK_MILESTONES = [
  ...COMMON_MILESTONES,
  createTestWindow('nuchalScan', 11, 13),
  createTestWindow('anatomyScan', 18, 22),
  createTestWindow('glucoseTest', 24, 28),
  createTestWindow('groupBStrep', 36, 37),
  createMilestone('earlyTerm', EARLY_TERM_WEEK),
  createMilestone('fullTerm', 39),
  createMilestone('lateTerm', 41),
];

/** docs/sources.md names the source of each figure. Japan does not divide term, and has no source for test windows. */
export const MILESTONES: Record<Region, readonly Milestone[]> = {
  JP: [...COMMON_MILESTONES, createMilestone('term', EARLY_TERM_WEEK)],
  GB: US_AND_UK_MILESTONES,
  other: US_AND_UK_MILESTONES,
};

export function isTestWindow({ firstGestDay, lastGestDay }: Milestone): boolean {
  return lastGestDay > firstGestDay;
}

/** None are shown after a birth, and none at all after a loss. */
export function areMilestonesVisibleOn(timeline: PregnancyTimeline, date: IsoDate): boolean {
  const isAfterEnd = timeline.endDate !== null && date > timeline.endDate;
  return !isAfterEnd && getPregnancyPolicy(timeline).areReferencesVisible;
}

/** Returns the visible milestones and test windows that include `date`. */
export function getMilestonesIncluding(
  timeline: PregnancyTimeline,
  region: Region,
  date: IsoDate,
): Milestone[] {
  if (!areMilestonesVisibleOn(timeline, date)) return [];
  const { gestDay } = getGestationalAge(timeline.dueDate, date);
  return MILESTONES[region].filter(
    ({ firstGestDay, lastGestDay }) => gestDay >= firstGestDay && gestDay <= lastGestDay,
  );
}

/** Returns whether a test window includes both `date` and the day before it. */
export function isTestWindowContinuing(timeline: PregnancyTimeline, region: Region, date: IsoDate): boolean {
  const { gestDay } = getGestationalAge(timeline.dueDate, date);
  return getMilestonesIncluding(timeline, region, date).some(({ firstGestDay }) => firstGestDay < gestDay);
}
