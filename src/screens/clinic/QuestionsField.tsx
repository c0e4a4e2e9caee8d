import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { DividedList } from '@/src/components/layout/DividedList';
import { AppText } from '@/src/components/text/AppText';
import {
  EMPTY_QUESTION,
  type AppointmentInput,
  type AppointmentValues,
} from '@/src/shared/appointments/appointmentForm';
import type { Question } from '@/src/shared/appointments/appointmentQuestions';
import { SPACING } from '@/src/shared/theme/metrics';
import { QuestionInputRow } from './QuestionInputRow';
import { QuestionOfferList } from './QuestionOfferList';

interface QuestionsFieldProps {
  control: Control<AppointmentInput, unknown, AppointmentValues>;
}

export function QuestionsField({ control }: QuestionsFieldProps): ReactElement {
  const { fields, insert, remove, replace } = useFieldArray({ control, name: 'questions' });
  const [date, questions] = useWatch({ control, name: ['date', 'questions'] });

  function addOfferedQuestions(offeredQuestions: Question[]): void {
    replace([...questions.filter(({ text }) => text.trim() !== ''), ...offeredQuestions]);
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">{t`Questions and notes`}</AppText>
      <DividedList>
        {fields.map(({ id }, index) => (
          <QuestionInputRow
            key={id}
            control={control}
            index={index}
            onSubmit={() => insert(index + 1, EMPTY_QUESTION)}
            onRemove={() => remove(index)}
          />
        ))}
      </DividedList>
      <Button
        label={t`Add a question`}
        icon="plus"
        variant="text"
        onPress={() => insert(fields.length, EMPTY_QUESTION)}
      />
      {date && <QuestionOfferList visitDate={date} questions={questions} onAdd={addOfferedQuestions} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
