import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatisticCard } from '@/src/components/cards/StatisticCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { countDaysBetween } from '@/src/shared/dates/calendarDate';
import { formatFullDate, formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { formatCountdown } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { ClinicWeekCard } from './ClinicWeekCard';
import { LatestWeightCard } from './LatestWeightCard';
import { QuestionsCard } from './QuestionsCard';
import { ReturnDatesCard } from './ReturnDatesCard';

/** Others read this screen, so it shows nothing from the diary. */
export function ClinicVisitScreen(): ReactElement {
  const { dueDate, lmpDate, basis, outcome } = usePregnancy();
  const today = useToday();
  return (
    <>
      <ScreenHeader title="Clinic visit" exit="close" />
      <ScrollContent>
        <ClinicWeekCard />
        <View style={styles.statistics}>
          {outcome !== 'ended' && (
            <StatisticCard
              label="Due date"
              value={formatMonthDay(dueDate)}
              detail={
                outcome === null ? formatCountdown(countDaysBetween(today, dueDate)) : formatFullDate(dueDate)
              }
            />
          )}
          {lmpDate && (
            <StatisticCard
              label="Last period"
              value={formatMonthDay(lmpDate)}
              detail={basis === 'lmp' && outcome === null ? 'Basis of the due date' : formatFullDate(lmpDate)}
            />
          )}
        </View>
        <View style={styles.statistics}>
          <LatestWeightCard subject="mother" />
          {outcome !== 'ended' && <LatestWeightCard subject="baby" />}
        </View>
        <QuestionsCard />
        <ReturnDatesCard />
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
