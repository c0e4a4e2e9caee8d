import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { formatAppointmentWithTime } from '@/src/shared/appointments/appointmentText';
import type { DayMarks } from '@/src/shared/calendar/dayMarks';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatMonthDay, formatShortDate, formatWeekday } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { capitalizeText, joinLabels } from '@/src/shared/i18n/textFormat';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import {
  formatMonthLabel,
  formatSpokenWeekLabel,
  formatWeekLabel,
} from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { getCalendarRowHeight, MAX_DETAIL_SCALE } from './calendarMetrics';
import { CalendarRowMarks } from './CalendarRowMarks';
import { buildDayTags } from './dayTags';
import { RowFlash } from './RowFlash';

interface CalendarRowProps {
  date: IsoDate;
  isToday: boolean;
  marks: DayMarks | undefined;
  /** Set only on the target of a jump. Each new value flashes the row again. */
  flashId: number | null;
  onPress: (date: IsoDate) => void;
}

export const CalendarRow = memo(function CalendarRow({
  date,
  isToday,
  marks,
  flashId,
  onPress,
}: CalendarRowProps): ReactElement {
  const theme = useTheme();
  const { colors, fontScale, isLargeText } = theme;
  const pregnancy = usePregnancy();
  const { state, areAppointmentsVisible } = usePregnancyPolicy();
  const { uses24HourClock } = useLocalClock();
  const appointmentLabel =
    marks?.appointment &&
    (areAppointmentsVisible ? formatAppointmentWithTime(marks.appointment, uses24HourClock) : t`Appointment`);
  const tags = buildDayTags(pregnancy, date, isToday, appointmentLabel);
  const isHighlighted = tags[0]?.tone === 'solid';
  const monthLabel = formatMonthLabel(pregnancy, date);
  const hasWeekLabel = monthLabel !== null || state !== 'loss';
  const isWeekStart = monthLabel !== null && getGestationalAge(pregnancy.dueDate, date).dayOfWeek === 0;

  const accessibilityLabel = joinLabels(
    formatShortDate(date),
    hasWeekLabel && formatSpokenWeekLabel(pregnancy, date),
    monthLabel,
    ...tags.map((tag) => tag.label),
    marks?.hasEntry && t`diary entry`,
    marks?.hasWeight && t`weight`,
  );

  const dateText = (
    <View style={[styles.date, { minWidth: 94 * fontScale }]}>
      <AppText variant="caption" color="textSecondary" style={{ minWidth: 30 * fontScale }}>
        {formatWeekday(date)}
      </AppText>
      <AppText variant="label">{formatMonthDay(date)}</AppText>
    </View>
  );
  const weekText = hasWeekLabel && (
    <AppText variant={isWeekStart ? 'labelBold' : 'body'} align="right" numberOfLines={1} style={styles.week}>
      {formatWeekLabel(pregnancy, date)}
    </AppText>
  );
  const monthText = monthLabel && (
    <AppText variant="small" color="textSecondary" align="right" maxScale={MAX_DETAIL_SCALE}>
      {capitalizeText(monthLabel)}
    </AppText>
  );
  const defaultBackgroundColor = isHighlighted ? colors.background : colors.surface;

  return (
    <PressableView
      aria-label={accessibilityLabel}
      onPress={() => onPress(date)}
      style={[
        styles.row,
        { height: getCalendarRowHeight(theme), borderColor: colors.background },
        { backgroundColor: flashId === null ? defaultBackgroundColor : colors.highlightTint },
      ]}
    >
      {flashId !== null && <RowFlash key={flashId} />}
      {isHighlighted && <View style={[styles.edge, { backgroundColor: colors.accent }]} />}
      {isLargeText ? (
        <>
          <View style={styles.line}>
            {dateText}
            {weekText}
          </View>
          <View style={styles.line}>
            <CalendarRowMarks tags={tags} marks={marks} />
            {monthText}
          </View>
        </>
      ) : (
        <View style={styles.line}>
          {dateText}
          <CalendarRowMarks tags={tags} marks={marks} />
          <View>
            {weekText}
            {monthText}
          </View>
        </View>
      )}
    </PressableView>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: SPACING.lg, borderBottomWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  date: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  week: { flexShrink: 1 },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
