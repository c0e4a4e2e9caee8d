import type { BadgeTone } from '@/src/components/text/Badge';
import type { IconName } from '@/src/components/text/Icon';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';
import { formatKeyDateTitle } from '@/src/shared/keyDates/keyDateText';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';

export interface DayTag {
  label: string;
  /** A `solid` tag highlights its row. */
  tone: BadgeTone;
  /** Replaces the label when more important tags fill the row. */
  icon: IconName;
}

export const TAG_STYLES: Record<KeyDate['type'], Omit<DayTag, 'label'>> = {
  today: { tone: 'solid', icon: 'calendar-today' },
  birth: { tone: 'solid', icon: 'heart' },
  dueDate: { tone: 'solid', icon: 'calendar-heart' },
  appointment: { tone: 'success', icon: 'calendar-clock-outline' },
  savedDate: { tone: 'success', icon: 'bookmark-outline' },
  milestone: { tone: 'tint', icon: 'flag-variant-outline' },
  planning: { tone: 'tint', icon: 'flag-variant-outline' },
};

export function buildDayTags(
  timeline: PregnancyTimeline,
  keyDates: readonly KeyDate[],
  uses24HourClock: boolean,
): DayTag[] {
  return keyDates.map((keyDate) => ({
    ...TAG_STYLES[keyDate.type],
    label: formatKeyDateTitle(timeline, keyDate, uses24HourClock),
  }));
}
