import { getFontStyle } from '@/src/components/text/typography';
import { SPACING } from '@/src/shared/theme/metrics';
import type { Theme } from '@/src/shared/theme/useTheme';

const MIN_ROW_HEIGHT = 58;

/** The most that a row's weekday, marks and month grow, so that each line fits 320 points. */
export const MAX_DETAIL_SCALE = 1.4;

/** Returns the height of every Calendar row and header. A row with large text has a second line of marks. */
export function getCalendarRowHeight({ fontScale, isLargeText }: Theme): number {
  const firstLineHeight = getFontStyle('label', fontScale).lineHeight;
  const secondLineHeight = isLargeText
    ? getFontStyle('smallLabel', MAX_DETAIL_SCALE).lineHeight + SPACING.sm
    : getFontStyle('small', fontScale).lineHeight;
  return Math.max(firstLineHeight + secondLineHeight + SPACING.lg, MIN_ROW_HEIGHT);
}
