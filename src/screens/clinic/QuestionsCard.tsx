import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { DividedList } from '@/src/components/layout/DividedList';
import { ListRow } from '@/src/components/lists/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import { useToday } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { SPACING } from '@/src/shared/theme/metrics';
import { QuestionChecklist } from './QuestionChecklist';

/** The questions of today's appointments, including finished ones, or else of those on the next date that has any. */
export function QuestionsCard(): ReactElement {
  const navigation = useRootNavigation();
  const today = useToday();
  const { data: appointments = [] } = useAppointmentRecords();
  const nextDate = appointments.find(({ date }) => date >= today)?.date;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">{t`Your questions`}</AppText>
      <DividedList>
        {appointments
          .filter(({ date }) => date === nextDate)
          .map((appointment, index) => (
            <QuestionChecklist key={appointment.id} appointment={appointment} hasOffer={index === 0} />
          ))}
        {nextDate === undefined && (
          <ListRow
            icon="comment-plus-outline"
            title={t`Add an appointment`}
            subtitle={t`Its questions will be waiting here`}
            onPress={() => navigation.navigate('AppointmentEditor', {})}
          />
        )}
        {appointments.length > 0 && (
          <ListRow
            icon="format-list-bulleted"
            title={t`All appointments`}
            onPress={() => navigation.navigate('Appointments')}
          />
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
});
