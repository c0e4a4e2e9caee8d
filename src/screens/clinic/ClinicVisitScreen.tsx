import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatisticCard } from '@/src/components/cards/StatisticCard';
import { CallButton } from '@/src/components/care/CallButton';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { AfterFirstFrame } from '@/src/components/layout/AfterFirstFrame';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useActiveBabies } from '@/src/shared/babies/useBabies';
import { countDaysBetween } from '@/src/shared/dates/calendarDate';
import { formatFullDate, formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { formatCountdown } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { ClinicRecordsCard } from './ClinicRecordsCard';
import { ClinicWeekCard } from './ClinicWeekCard';
import { LatestWeightCard } from './LatestWeightCard';
import { QuestionsCard } from './QuestionsCard';
import { ReturnDatesCard } from './ReturnDatesCard';

/** Others read this screen, so it shows nothing from the diary. */
export function ClinicVisitScreen({ navigation }: RootScreenProps<'ClinicVisit'>): ReactElement {
  const { dueDate, lmpDate, basis } = usePregnancy();
  const { areBabyWeightsVisible, isCountdownVisible, isDueDateVisible } = usePregnancyPolicy();
  const babies = useActiveBabies();
  const today = useToday();
  const babyCards = areBabyWeightsVisible
    ? babies.map(({ id, babyNumber }) => <LatestWeightCard key={id} babyNumber={babyNumber} />)
    : [];
  return (
    <>
      <ScreenHeader title={t`Clinic visit`} exit="close" actions={<CallButton />} />
      <ScrollContent>
        <ClinicWeekCard />
        <View style={styles.statistics}>
          {isDueDateVisible && (
            <StatisticCard
              label={t`Due date`}
              value={formatMonthDay(dueDate)}
              detail={
                isCountdownVisible
                  ? formatCountdown(countDaysBetween(today, dueDate))
                  : formatFullDate(dueDate)
              }
              onPress={() => navigation.navigate('DueDate', { isFromScan: isCountdownVisible })}
            />
          )}
          {lmpDate && (
            <StatisticCard
              label={t`Last period`}
              value={formatMonthDay(lmpDate)}
              detail={
                basis === 'lmp' && isCountdownVisible ? t`Basis of the due date` : formatFullDate(lmpDate)
              }
            />
          )}
        </View>
        <View style={styles.statistics}>
          <LatestWeightCard babyNumber={null} />
          {babyCards.length === 1 && babyCards}
        </View>
        {babyCards.length > 1 && <View style={styles.statistics}>{babyCards}</View>}
        <ClinicRecordsCard />
        <AfterFirstFrame>
          <QuestionsCard />
          <ReturnDatesCard />
        </AfterFirstFrame>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
