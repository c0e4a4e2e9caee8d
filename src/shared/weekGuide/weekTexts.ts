import { FACT_SOURCES, type Citation } from './factSources';
import { FIRST_TRIMESTER_TEXTS } from './firstTrimesterTexts';
import { SECOND_TRIMESTER_TEXTS } from './secondTrimesterTexts';
import { TERM_TEXTS } from './termTexts';
import { THIRD_TRIMESTER_TEXTS } from './thirdTrimesterTexts';
import type { WeekText } from './WeekText';

export const LAST_GUIDE_WEEK = 42;

export const WEEK_TEXTS = [
  ...FIRST_TRIMESTER_TEXTS,
  ...SECOND_TRIMESTER_TEXTS,
  ...THIRD_TRIMESTER_TEXTS,
  ...TERM_TEXTS,
];

export function isGuideWeek(week: number): boolean {
  return week === clampGuideWeek(week);
}

/** Returns the nearest week that has a page. */
export function clampGuideWeek(week: number): number {
  return Math.min(Math.max(week, 0), LAST_GUIDE_WEEK);
}

/** `week` is 0–42. The result has a `twins` passage only if `hasTwins`. */
export function getWeekText(week: number, hasTwins: boolean): WeekText {
  const weekText = WEEK_TEXTS.find((candidate) => candidate.week === week);
  if (!weekText) throw new RangeError(`week must be an integer from 0 to ${LAST_GUIDE_WEEK}, got ${week}`);
  return hasTwins ? weekText : { ...weekText, twins: undefined };
}

/** Returns the source of each passage, without duplicates. */
export function listCitations({ baby, mother, warning, twins }: WeekText): Citation[] {
  const sourceIds = [baby, mother, warning, twins].flatMap((passage) => passage?.sourceIds ?? []);
  return [...new Set(sourceIds)].map((sourceId) => FACT_SOURCES[sourceId]);
}
