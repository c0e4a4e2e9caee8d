import type { BadgeTone } from '@/src/components/text/Badge';
import type { IconName } from '@/src/components/text/Icon';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getMilestoneStartingOn } from '@/src/shared/pregnancy/milestones';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';

export interface DayTag {
  label: string;
  tone: BadgeTone;
  /** Stands in for the label when a more important tag has the room. */
  icon: IconName;
}

/** Returns what is special about `date`, most important first. A `solid` tag highlights its row. */
export function buildDayTags(
  timeline: PregnancyTimeline,
  date: IsoDate,
  isToday: boolean,
  appointmentLabel: string | undefined,
): DayTag[] {
  const tags: DayTag[] = [];
  const milestone = getMilestoneStartingOn(timeline, date);
  if (isToday) tags.push({ label: 'Today', tone: 'solid', icon: 'calendar-today' });
  if (timeline.outcome === 'birth' && date === timeline.endDate) {
    tags.push({ label: 'Born', tone: 'solid', icon: 'heart' });
  }
  if (timeline.outcome !== 'ended' && date === timeline.dueDate) {
    tags.push({ label: 'Due date', tone: 'solid', icon: 'calendar-heart' });
  }
  if (appointmentLabel)
    tags.push({ label: appointmentLabel, tone: 'success', icon: 'calendar-clock-outline' });
  if (milestone) tags.push({ label: milestone.title, tone: 'tint', icon: 'flag-variant-outline' });
  return tags;
}
