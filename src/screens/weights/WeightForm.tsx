import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { MeasureField } from '@/src/components/fields/MeasureField';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { TextField } from '@/src/components/fields/TextField';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Divider } from '@/src/components/layout/Divider';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RecordDateField } from '@/src/components/pregnancy/RecordDateField';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import { createMeasureInput } from '@/src/shared/measures/measureInput';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { useDeleteWeight, useSaveWeight } from '@/src/shared/weights/useWeights';
import { createWeightFormSchema, MAX_WEIGHT_NOTE_LENGTH } from '@/src/shared/weights/weightForms';
import type { WeightRecord, WeightSubject } from '@/src/shared/weights/weightRecord';
import { selectWeightSubject } from '@/src/shared/weights/weightSubjectStore';
import { isEstimatedWeight } from '@/src/shared/weights/weightText';
import { WeightSubjectSwitch } from './WeightSubjectSwitch';

const VALUE_LABELS: Record<WeightSubject, string> = { mother: 'Your weight', baby: 'Baby’s weight' };

interface WeightFormProps {
  /** The record to edit, read once at mount. Undefined adds one on `defaultDate`. */
  initialWeight: WeightRecord | undefined;
  initialSubject: WeightSubject;
  defaultDate: IsoDate;
}

export function WeightForm({ initialWeight, initialSubject, defaultDate }: WeightFormProps): ReactElement {
  const pregnancy = usePregnancy();
  const { weightUnit } = useSettings();
  const [stored] = useState(initialWeight);
  const [id] = useState(() => stored?.id ?? createUuid());
  const [subject, setSubject] = useState(initialSubject);
  const saveWeight = useSaveWeight();
  const deleteWeight = useDeleteWeight();

  const measure = WEIGHT_MEASURES[subject][weightUnit];
  const { control, handleSubmit, clearErrors, resetField } = useForm({
    resolver: zodResolver(createWeightFormSchema(measure, pregnancy.dueDate, stored)),
    defaultValues: {
      date: stored?.date ?? defaultDate,
      value: createMeasureInput(measure, stored?.value),
      note: stored?.note ?? '',
    },
  });
  const date = useController({ control, name: 'date' });
  const value = useController({ control, name: 'value' });
  const note = useController({ control, name: 'note' });
  const closeScreen = useDiscardGuard(useFormState({ control }).isDirty);

  function changeSubject(nextSubject: WeightSubject): void {
    if (nextSubject === subject) return;
    setSubject(nextSubject);
    // The mother's pounds and the baby's ounces share `amountText`, so the number cannot carry over.
    if (weightUnit === 'lb') resetField('value');
    else clearErrors('value');
  }

  const submitForm = handleSubmit(
    (values) => {
      saveWeight.mutate(
        { ...values, id, subject },
        {
          onSuccess: () => {
            selectWeightSubject(subject);
            closeScreen();
          },
        },
      );
    },
    (errors) => {
      // The keyboard covers the errors of the lower fields.
      if (!errors.value) Keyboard.dismiss();
    },
  );

  const isEstimate = isEstimatedWeight(pregnancy, { subject, date: date.field.value });
  return (
    <>
      <ScreenHeader title={stored ? 'Edit weight' : 'New weight'} exit="close">
        {!stored && pregnancy.outcome !== 'ended' && (
          <WeightSubjectSwitch value={subject} onChange={changeSubject} />
        )}
      </ScreenHeader>
      <ScrollContent>
        <Card>
          <MeasureField
            label={isEstimate ? 'Estimated weight' : VALUE_LABELS[subject]}
            measure={measure}
            value={value.field.value}
            onChange={value.field.onChange}
            error={value.fieldState.error?.message}
            autoFocus={!stored}
          />
          <RecordDateField
            value={date.field.value}
            onChange={date.field.onChange}
            error={date.fieldState.error?.message}
          />
          <Divider />
          <TextField
            label="Note (optional)"
            multiline
            characterLimit={MAX_WEIGHT_NOTE_LENGTH}
            value={note.field.value}
            onChangeText={note.field.onChange}
            error={note.fieldState.error?.message}
            style={styles.note}
          />
        </Card>
        {stored && (
          <Button
            label="Delete weight"
            variant="dangerText"
            isBusy={deleteWeight.isPending}
            onPress={() => deleteWeight.mutate(stored, { onSuccess: closeScreen })}
          />
        )}
      </ScrollContent>
      <SaveFooter
        onSave={() => void submitForm()}
        isBusy={saveWeight.isPending}
        saveError={saveWeight.error}
        deleteError={deleteWeight.error}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 92 },
});
