import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import type { DayMarks } from '@/src/shared/calendar/dayMarks';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatMonthDay, formatShortDate, formatWeekday } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { capitalizeText, joinLabels } from '@/src/shared/i18n/textFormat';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import {
  formatMonthLabel,
  formatSpokenWeekLabel,
  formatWeekLabel,
} from '@/src/shared/pregnancy/gestationLabels';
import { getMilestonesIncluding, isTestWindow } from '@/src/shared/pregnancy/milestones';
import { formatMilestoneTitle } from '@/src/shared/pregnancy/milestoneText';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import type { Region } from '@/src/shared/settings/settings';
import { useLanguage } from '@/src/shared/settings/useLanguage';
import { SPACING } from '@/src/shared/theme/metrics';
import type { ColorName } from '@/src/shared/theme/palette';
import { useTheme } from '@/src/shared/theme/useTheme';
import { getCalendarRowHeight, MAX_DETAIL_SCALE } from './calendarMetrics';
import { CalendarRowMarks } from './CalendarRowMarks';
import { buildDayTags, TAG_STYLES } from './dayTags';
import { RowFlash } from './RowFlash';
import { TestWindowBar } from './TestWindowBar';

/** In a narrow row, "Month 10 / past due" takes two short lines and leaves the marks their width. */
const WRAPPED_MONTH = { maxScale: 1.1, maxWidth: 66 };

interface CalendarRowProps extends DayMarks {
  date: IsoDate;
  region: Region;
  isWeekend: boolean;
  isJumpResult: boolean;
  keyDates: KeyDate[] | undefined;
  /** Set only on the target of a jump. Each new value flashes the row again. */
  flashId: number | null;
  onPress: (date: IsoDate) => void;
}

export const CalendarRow = memo(function CalendarRow({
  date,
  region,
  isWeekend,
  isJumpResult,
  keyDates,
  flashId,
  onPress,
  ...marks
}: CalendarRowProps): ReactElement {
  const theme = useTheme();
  const { colors, fontScale, isLargeText, isNarrow } = theme;
  const pregnancy = usePregnancy();
  const { state } = usePregnancyPolicy();
  const { uses24HourClock } = useLocalClock();
  const { gestDay, dayOfWeek, daysToDue } = getGestationalAge(pregnancy.dueDate, date);
  const monthLabel = formatMonthLabel(pregnancy, date);
  const hasWeekLabel = monthLabel !== null || state !== 'loss';
  const isWeekStart = monthLabel !== null && dayOfWeek === 0;
  const isWeekdayLast = useLanguage() === 'ja';
  const isMonthWrapped = isNarrow && daysToDue <= 0;

  const dateTags = buildDayTags(pregnancy, keyDates ?? [], uses24HourClock);
  const testWindow = getMilestonesIncluding(pregnancy, region, date).find(isTestWindow);
  // The window's first day has its key date. Each later week repeats the name, which explains the bar.
  const windowLabel = testWindow && gestDay > testWindow.firstGestDay && formatMilestoneTitle(testWindow);
  const hasRoomForWindow = isWeekStart && dateTags.length < 2;
  const tags =
    windowLabel && hasRoomForWindow
      ? [...dateTags, { ...TAG_STYLES.milestone, label: windowLabel }]
      : dateTags;

  const accessibilityLabel = joinLabels(
    formatShortDate(date),
    hasWeekLabel && formatSpokenWeekLabel(pregnancy, date),
    monthLabel,
    ...dateTags.map((tag) => tag.label),
    windowLabel,
    marks.hasEntry && t`diary entry`,
    marks.hasWeight && t`weight`,
    marks.hasBloodPressure && t`blood pressure`,
  );

  function getBackgroundColorName(): ColorName {
    if (isJumpResult) return 'highlightTint';
    if (tags[0]?.tone === 'solid') return 'surfaceTint';
    return isWeekend ? 'background' : 'surface';
  }

  const dateText = (
    <View
      style={[
        styles.date,
        isWeekdayLast && styles.reversedDate,
        !isLargeText && { minWidth: 94 * fontScale },
      ]}
    >
      <AppText
        variant={isWeekend ? 'captionLabel' : 'caption'}
        color={isWeekend ? 'accent' : 'textSecondary'}
        maxScale={MAX_DETAIL_SCALE}
        style={!isWeekdayLast && { minWidth: 30 * Math.min(fontScale, MAX_DETAIL_SCALE) }}
      >
        {formatWeekday(date)}
      </AppText>
      <AppText variant="label">{formatMonthDay(date)}</AppText>
    </View>
  );
  const rowMarks = (Object.keys(marks).length > 0 || tags.length > 0) && (
    <CalendarRowMarks tags={tags} marks={marks} />
  );
  const weekText = hasWeekLabel && (
    <AppText
      variant={isWeekStart ? 'labelBold' : 'body'}
      color={isWeekStart ? 'accent' : 'textPrimary'}
      align="right"
      numberOfLines={1}
      style={styles.week}
    >
      {formatWeekLabel(pregnancy, date)}
    </AppText>
  );
  const monthText = monthLabel && (
    <AppText
      variant="small"
      color="textSecondary"
      align="right"
      maxScale={isMonthWrapped ? WRAPPED_MONTH.maxScale : MAX_DETAIL_SCALE}
      style={isMonthWrapped && { maxWidth: WRAPPED_MONTH.maxWidth }}
    >
      {capitalizeText(monthLabel)}
    </AppText>
  );

  return (
    <PressableView
      aria-label={accessibilityLabel}
      onPress={() => onPress(date)}
      style={[
        styles.row,
        !isLargeText && styles.line,
        {
          height: getCalendarRowHeight(theme),
          borderColor: isWeekStart ? colors.outline : colors.surfaceTint,
          backgroundColor: colors[getBackgroundColorName()],
        },
      ]}
    >
      {flashId !== null && <RowFlash key={flashId} />}
      {testWindow && (
        <TestWindowBar
          isFirstDay={gestDay === testWindow.firstGestDay}
          isLastDay={gestDay === testWindow.lastGestDay}
        />
      )}
      {isLargeText ? (
        <>
          <View style={styles.line}>
            {dateText}
            {weekText}
          </View>
          <View style={[styles.line, styles.secondLine]}>
            {rowMarks}
            {monthText}
          </View>
        </>
      ) : (
        <>
          {dateText}
          {rowMarks}
          <View>
            {weekText}
            {monthText}
          </View>
        </>
      )}
    </PressableView>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: SPACING.lg, borderTopWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  secondLine: { justifyContent: 'flex-end' },
  date: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  reversedDate: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  week: { flexShrink: 1 },
});
