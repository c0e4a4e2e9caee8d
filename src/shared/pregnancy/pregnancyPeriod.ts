import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getGestationalAge } from './gestation';
import { getPregnancyPolicy, type PregnancyStatus } from './pregnancyPolicy';
import type { Pregnancy } from './pregnancyRecord';

/** The fields of a pregnancy that decide how a date is labeled. */
export type PregnancyTimeline = Pick<Pregnancy, 'dueDate' | 'endDate' | 'outcome'> & PregnancyStatus;

/** The span that a date is grouped under: a diary heading or a chapter of the EPUB. */
export type PregnancyPeriod =
  | { type: 'beforePregnancy' }
  | { type: 'month'; month: number }
  | { type: 'afterBirth'; birthDate: IsoDate }
  | { type: 'afterLoss' };

export function getPregnancyPeriod(timeline: PregnancyTimeline, date: IsoDate): PregnancyPeriod {
  if (timeline.endDate !== null && date > timeline.endDate) {
    return getPregnancyPolicy(timeline).isBirthVisible
      ? { type: 'afterBirth', birthDate: timeline.endDate }
      : { type: 'afterLoss' };
  }
  const { gestDay, month } = getGestationalAge(timeline.dueDate, date);
  return gestDay < 0 ? { type: 'beforePregnancy' } : { type: 'month', month };
}

export interface PeriodGroup<Item> {
  /** Unique for each period, and usable in a file name or an XML id. */
  key: string;
  period: PregnancyPeriod;
  items: Item[];
}

/** Groups `items` by period, keeping their order. */
export function groupByPeriod<Item extends { date: IsoDate }>(
  timeline: PregnancyTimeline,
  items: readonly Item[],
): PeriodGroup<Item>[] {
  const groups = new Map<string, PeriodGroup<Item>>();
  for (const item of items) {
    const period = getPregnancyPeriod(timeline, item.date);
    const key = period.type === 'month' ? `month${period.month}` : period.type;
    const group = groups.get(key) ?? { key, period, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}
