import { t } from '@lingui/core/macro';
import type { BadgeTone } from '@/src/components/text/Badge';
import type { IconName } from '@/src/components/text/Icon';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getMilestoneStartingOn } from '@/src/shared/pregnancy/milestones';
import { formatMilestoneTitle } from '@/src/shared/pregnancy/milestoneText';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';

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
  const { isBirthVisible, isDueDateVisible } = getPregnancyPolicy(timeline);
  const milestone = getMilestoneStartingOn(timeline, date);
  if (isToday) tags.push({ label: t`Today`, tone: 'solid', icon: 'calendar-today' });
  if (isBirthVisible && date === timeline.endDate) {
    tags.push({ label: t`Born`, tone: 'solid', icon: 'heart' });
  }
  if (isDueDateVisible && date === timeline.dueDate) {
    tags.push({ label: t`Due date`, tone: 'solid', icon: 'calendar-heart' });
  }
  if (appointmentLabel)
    tags.push({ label: appointmentLabel, tone: 'success', icon: 'calendar-clock-outline' });
  if (milestone)
    tags.push({ label: formatMilestoneTitle(milestone), tone: 'tint', icon: 'flag-variant-outline' });
  return tags;
}
