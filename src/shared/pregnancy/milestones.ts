import type { IsoDate } from '@/src/shared/dates/calendarDate';
import {
  DAYS_PER_WEEK,
  EARLY_TERM_WEEK,
  getGestationalAge,
  SECOND_TRIMESTER_WEEK,
  THIRD_TRIMESTER_WEEK,
} from './gestation';
import type { PregnancyTimeline } from './pregnancyPeriod';

interface Milestone {
  title: string;
  description: string;
  firstGestDay: number;
  lastGestDay: number;
}

function createMilestone(week: number, title: string, description: string): Milestone {
  return { title, description, firstGestDay: week * DAYS_PER_WEEK, lastGestDay: week * DAYS_PER_WEEK };
}

/** The window runs from day 0 of `firstWeek` through day 6 of `lastWeek`. */
function createTestWindow(firstWeek: number, lastWeek: number, testName: string): Milestone {
  return {
    title: `${testName} window`,
    description: `Usually weeks ${firstWeek}–${lastWeek}. It varies by country.`,
    firstGestDay: firstWeek * DAYS_PER_WEEK,
    lastGestDay: (lastWeek + 1) * DAYS_PER_WEEK - 1,
  };
}

/** docs/sources.md names the source of each figure. */
const MILESTONES = [
  createMilestone(2, 'Conception, about', 'Roughly two weeks after counting starts.'),
  createTestWindow(11, 13, 'Nuchal scan'),
  createMilestone(SECOND_TRIMESTER_WEEK, '2nd trimester', 'Begins at 14w0d.'),
  createTestWindow(18, 22, 'Anatomy scan'),
  createTestWindow(24, 28, 'Glucose test'),
  createMilestone(THIRD_TRIMESTER_WEEK, '3rd trimester', 'Begins at 28w0d.'),
  createTestWindow(36, 37, 'Group B strep'),
  createMilestone(EARLY_TERM_WEEK, 'Early term', 'From 37w0d to 38w6d.'),
  createMilestone(39, 'Full term', 'From 39w0d to 40w6d.'),
  createMilestone(41, 'Late term', 'From 41w0d to 41w6d.'),
  createMilestone(42, 'Post term', 'From 42w0d.'),
];

/** Returns the milestones and test windows that include `date`: none after a birth, and none at all after an ending. */
export function getMilestonesIncluding(timeline: PregnancyTimeline, date: IsoDate): Milestone[] {
  if (timeline.outcome === 'ended' || (timeline.endDate !== null && date > timeline.endDate)) return [];
  const { gestDay } = getGestationalAge(timeline.dueDate, date);
  return MILESTONES.filter(
    ({ firstGestDay, lastGestDay }) => gestDay >= firstGestDay && gestDay <= lastGestDay,
  );
}

export function getMilestoneStartingOn(timeline: PregnancyTimeline, date: IsoDate): Milestone | undefined {
  const { gestDay } = getGestationalAge(timeline.dueDate, date);
  return getMilestonesIncluding(timeline, date).find(({ firstGestDay }) => firstGestDay === gestDay);
}
