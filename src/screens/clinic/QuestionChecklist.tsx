import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppointmentRow } from '@/src/components/appointments/AppointmentRow';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { SaveError } from '@/src/components/fields/SaveError';
import { AppText } from '@/src/components/text/AppText';
import { listQuestions, type Question } from '@/src/shared/appointments/appointmentQuestions';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { useUpdateQuestions } from '@/src/shared/appointments/useAppointmentRecords';
import { SPACING } from '@/src/shared/theme/metrics';
import { QuestionOfferList } from './QuestionOfferList';

interface QuestionChecklistProps {
  appointment: ClinicAppointment;
  /** Shows the questions that the previous visit left unasked. */
  hasOffer: boolean;
}

/** An appointment and its questions. Each tap is saved at once. */
export function QuestionChecklist({ appointment, hasOffer }: QuestionChecklistProps): ReactElement {
  const { mutate: updateQuestions, error } = useUpdateQuestions();
  const questions = listQuestions(appointment);

  function setAsked(text: string, isAsked: boolean): void {
    updateQuestions({
      appointmentId: appointment.id,
      updateList: (stored) =>
        stored.map((question) => (question.text === text ? { text, isAsked } : question)),
    });
  }

  function addQuestions(added: Question[]): void {
    updateQuestions({
      appointmentId: appointment.id,
      updateList: (stored) => [
        ...stored,
        ...added.filter(({ text }) => !stored.some((other) => other.text === text)),
      ],
    });
  }

  return (
    <View>
      <AppointmentRow appointment={appointment} />
      {questions.map(({ text, isAsked }, index) => (
        <CheckRow
          key={index}
          title={text}
          isChecked={isAsked}
          onChange={(isChecked) => setAsked(text, isChecked)}
        />
      ))}
      {questions.length === 0 && (
        <AppText color="textSecondary" style={styles.hint}>
          {t`No questions yet. Open the appointment to add some.`}
        </AppText>
      )}
      <SaveError error={error} />
      {hasOffer && (
        <QuestionOfferList visitDate={appointment.date} questions={questions} onAdd={addQuestions} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: SPACING.lg },
});
