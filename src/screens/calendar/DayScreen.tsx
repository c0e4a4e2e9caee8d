import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/modals/Sheet';
import { countDaysBetween } from '@/src/shared/dates/calendarDate';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { capitalizeText, joinDetails } from '@/src/shared/i18n/textFormat';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { formatDistanceFromDue, formatWeekAndMonth } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { DayRecordList } from './DayRecordList';

export function DayScreen({ navigation, route }: RootScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const pregnancy = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
  const subtitle = joinDetails(
    formatWeekAndMonth(pregnancy, date),
    isCountdownVisible && formatDistanceFromDue(countDaysBetween(date, pregnancy.dueDate)),
  );
  return (
    <Sheet title={formatFullDate(date)} subtitle={capitalizeText(subtitle)}>
      <DayRecordList date={date} />
      <Row>
        <Button
          label={t`Add diary`}
          onPress={() => navigation.replace('DiaryEditor', { date })}
          style={styles.button}
        />
        <Button
          label={t`Add weight`}
          variant="secondary"
          onPress={() => navigation.replace('WeightEditor', { subject: 'mother', date })}
          style={styles.button}
        />
      </Row>
      <Button
        label={t`Add appointment`}
        variant="text"
        onPress={() => navigation.replace('AppointmentEditor', { date })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
