import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { DividedList } from '@/src/components/layout/DividedList';
import { ListRow } from '@/src/components/lists/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { addCalendarDays, isDateInRange } from '@/src/shared/dates/calendarDate';
import { formatShortDate, formatWeekCount } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { DAYS_PER_WEEK, getAppointmentDateRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';

const WEEK_COUNTS = [1, 2, 4];

/** The dates 1, 2 and 4 weeks from today. Pressing one starts an appointment on it. */
export function ReturnDatesCard(): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
  const today = useToday();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">{t`Come back in…`}</AppText>
      <DividedList>
        {WEEK_COUNTS.map((weekCount) => {
          const date = addCalendarDays(today, weekCount * DAYS_PER_WEEK);
          const interval = formatWeekCount(weekCount);
          const weekLabel = isCountdownVisible ? formatWeekLabel(pregnancy, date) : '';
          const dateText = formatShortDate(date);
          const isBookable = isDateInRange(date, getAppointmentDateRange(pregnancy.dueDate));
          return (
            <ListRow
              key={weekCount}
              title={interval}
              subtitle={dateText}
              accessibilityLabel={t`Add an appointment in ${interval}, ${dateText} ${weekLabel}`}
              trailing={
                <View style={styles.trailing}>
                  <AppText variant="label" maxScale={1.4}>
                    {weekLabel}
                  </AppText>
                  {isBookable && <Icon name="calendar-plus" />}
                </View>
              }
              onPress={isBookable ? () => navigation.navigate('AppointmentEditor', { date }) : undefined}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
