import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Moon } from '@/src/components/pregnancy/Moon';
import { AppText } from '@/src/components/text/AppText';
import { formatMonthWeekRange, formatPeriodTitle } from '@/src/shared/pregnancy/gestationLabels';
import type { PregnancyPeriod } from '@/src/shared/pregnancy/pregnancyPeriod';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { getCalendarRowHeight } from './calendarMetrics';

interface CalendarHeaderRowProps {
  period: PregnancyPeriod;
}

export const CalendarHeaderRow = memo(function CalendarHeaderRow({
  period,
}: CalendarHeaderRowProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[styles.row, { height: getCalendarRowHeight(theme), backgroundColor: theme.colors.surfaceTint }]}
    >
      {period.type === 'month' && <Moon month={period.month} size={22} />}
      <AppText role="heading" variant="heading" maxScale={1.4} numberOfLines={1} style={styles.title}>
        {formatPeriodTitle(period)}
      </AppText>
      {period.type === 'month' && (
        <AppText variant="caption" color="textSecondary" maxScale={1.3}>
          {formatMonthWeekRange(period.month)}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
});
