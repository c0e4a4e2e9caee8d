import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { DividedList } from '@/src/components/layout/DividedList';
import { ListRow } from '@/src/components/lists/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { addCalendarDays, isDateInRange } from '@/src/shared/dates/calendarDate';
import { formatShortDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { formatCount } from '@/src/shared/i18n/numbers';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { DAYS_PER_WEEK, getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';

const WEEK_COUNTS = [1, 2, 4];

/** The dates 1, 2 and 4 weeks from today. Pressing one starts an appointment on it. */
export function ReturnDatesCard(): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const today = useToday();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        Come back in…
      </AppText>
      <DividedList>
        {WEEK_COUNTS.map((weekCount) => {
          const date = addCalendarDays(today, weekCount * DAYS_PER_WEEK);
          const interval = formatCount(weekCount, 'week');
          const weekLabel = pregnancy.outcome === null ? formatWeekLabel(pregnancy, date) : '';
          const canBook = isDateInRange(date, getRecordDateRange(pregnancy.dueDate));
          return (
            <ListRow
              key={weekCount}
              title={interval}
              subtitle={formatShortDate(date)}
              accessibilityLabel={`Add an appointment in ${interval}, ${formatShortDate(date)} ${weekLabel}`}
              trailing={
                <View style={styles.trailing}>
                  <AppText variant="label" maxScale={1.4}>
                    {weekLabel}
                  </AppText>
                  {canBook && <Icon name="calendar-plus" />}
                </View>
              }
              onPress={canBook ? () => navigation.navigate('AppointmentEditor', { date }) : undefined}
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
