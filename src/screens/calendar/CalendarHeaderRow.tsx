import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Moon } from '@/src/components/pregnancy/Moon';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getMonthStartDate } from '@/src/shared/pregnancy/gestation';
import { formatMonthWeekRange, formatPeriodTitle } from '@/src/shared/pregnancy/gestationLabels';
import { isTestWindowContinuing } from '@/src/shared/pregnancy/milestones';
import type { PregnancyPeriod } from '@/src/shared/pregnancy/pregnancyPeriod';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useRegion } from '@/src/shared/settings/useRegion';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { getCalendarRowHeight } from './calendarMetrics';
import { TestWindowBar } from './TestWindowBar';

interface CalendarHeaderRowProps {
  period: PregnancyPeriod;
}

export const CalendarHeaderRow = memo(function CalendarHeaderRow({
  period,
}: CalendarHeaderRowProps): ReactElement {
  const theme = useTheme();
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const region = useRegion();
  const month = period.type === 'month' ? period.month : null;
  return (
    <View style={[styles.row, { height: getCalendarRowHeight(theme), borderColor: theme.colors.outline }]}>
      {month !== null &&
        isTestWindowContinuing(pregnancy, region, getMonthStartDate(pregnancy.dueDate, month)) && (
          <TestWindowBar />
        )}
      {month !== null && <Moon month={month} size={22} />}
      <AppText role="heading" variant="heading" maxScale={1.3} numberOfLines={1} style={styles.title}>
        {formatPeriodTitle(period)}
      </AppText>
      {month !== null && (
        <PressableView
          aria-label={joinLabels(formatMonthWeekRange(month), t`How weeks are counted`)}
          onPress={() => navigation.navigate('CountingGuide')}
          style={styles.weeks}
        >
          <AppText variant="caption" color="textSecondary" maxScale={1.15}>
            {formatMonthWeekRange(month)}
          </AppText>
          <Icon name="information-outline" size={18} color="textSecondary" />
        </PressableView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
  title: { flex: 1 },
  weeks: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
});
