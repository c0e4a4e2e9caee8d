import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { MeasureField } from '@/src/components/fields/MeasureField';
import { SaveError } from '@/src/components/fields/SaveError';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { FormNoteField } from '@/src/components/forms/FormNoteField';
import { useRecordEditor } from '@/src/components/forms/useRecordEditor';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Divider } from '@/src/components/layout/Divider';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RecordDateField } from '@/src/components/pregnancy/RecordDateField';
import type { BabyNumber } from '@/src/shared/babies/babyRecord';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { createMeasureInput, EMPTY_MEASURE_INPUT, isInputEmpty } from '@/src/shared/measures/measureInput';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';
import { showToast } from '@/src/shared/stores/toastStore';
import { isEstimatedWeight } from '@/src/shared/weights/shownWeights';
import { useWeightConfirmation } from '@/src/shared/weights/useWeightConfirmation';
import { useDeleteWeight, useSaveWeight } from '@/src/shared/weights/useWeights';
import { createWeightFormSchema, MAX_WEIGHT_NOTE_LENGTH } from '@/src/shared/weights/weightForms';
import type { WeightRecord, WeightSubject } from '@/src/shared/weights/weightRecord';
import { selectWeightSubject } from '@/src/shared/weights/weightSubjectStore';
import { formatWeight, formatWeightWeek } from '@/src/shared/weights/weightText';
import { WeightOwnerSwitch } from './WeightOwnerSwitch';
import { WeightUnitSwitch } from './WeightUnitSwitch';

const VALUE_LABELS = { mother: msg`Your weight`, baby: msg`Baby’s weight` };

interface WeightFormProps {
  /** The record to edit, read once at mount. Undefined adds one on `defaultDate`. */
  initialWeight: WeightRecord | undefined;
  /** Null for the mother. */
  initialBabyNumber: BabyNumber | null;
  defaultDate: IsoDate | null;
}

export function WeightForm({ initialWeight, initialBabyNumber, defaultDate }: WeightFormProps): ReactElement {
  const pregnancy = usePregnancy();
  // The field must change its unit in the same render as its text, before the setting is stored.
  const [weightUnit, setWeightUnit] = useState(useSettings().weightUnit);
  const { mutate: saveSettings, error: settingsError } = useSaveSettings();
  const [storedRow] = useState(initialWeight);
  const [babyNumber, setBabyNumber] = useState(storedRow ? storedRow.babyNumber : initialBabyNumber);
  const subject: WeightSubject = babyNumber === null ? 'mother' : 'baby';
  const measure = WEIGHT_MEASURES[subject][weightUnit];
  const { form, footerProps, deleteButtonProps, saveAndContinue } = useRecordEditor({
    storedRow,
    schema: createWeightFormSchema(measure, pregnancy.dueDate, storedRow),
    defaultValues: {
      date: storedRow?.date ?? defaultDate,
      value: createMeasureInput(measure, storedRow?.value),
      note: storedRow?.note ?? '',
    },
    buildFields: (values, id) => ({ ...values, id, pregnancyId: pregnancy.id, subject, babyNumber }),
    saveMutation: useSaveWeight(),
    deleteMutation: useDeleteWeight(),
    confirmSave: useWeightConfirmation(weightUnit),
    onSaved: () => selectWeightSubject(subject),
    onInvalid(errors) {
      // The keyboard covers the errors of the lower fields.
      if (!errors.value) Keyboard.dismiss();
    },
  });
  const { control, reset, resetField } = form;
  const date = useController({ control, name: 'date' });
  const value = useController({ control, name: 'value' });

  function changeOwner(nextBabyNumber: BabyNumber | null): void {
    // The mother's number is no baby's, and the reverse.
    if ((nextBabyNumber === null) !== (subject === 'mother')) resetField('value');
    setBabyNumber(nextBabyNumber);
  }

  /** A stored value is converted. A typed number stays as typed if the new unit has a single input too. */
  function changeUnit(nextUnit: WeightUnit): void {
    if (nextUnit === weightUnit) return;
    const nextMeasure = WEIGHT_MEASURES[subject][nextUnit];
    const keepsTypedText = value.fieldState.isDirty && !measure.majorUnit && !nextMeasure.majorUnit;
    resetField('value', { defaultValue: createMeasureInput(nextMeasure, storedRow?.value) });
    if (keepsTypedText) value.field.onChange(value.field.value);
    setWeightUnit(nextUnit);
    saveSettings({ weightUnit: nextUnit });
  }

  function startNextWeight(saved: Pick<WeightRecord, 'date' | 'value'>): void {
    const weight = formatWeight({ subject, value: saved.value }, weightUnit);
    const savedDate = formatMonthDay(saved.date);
    showToast(t`${weight} saved for ${savedDate}`);
    reset({ date: saved.date, value: EMPTY_MEASURE_INPUT, note: '' });
  }

  const isEstimate = isEstimatedWeight(pregnancy, { subject, date: date.field.value ?? pregnancy.dueDate });
  return (
    <>
      <ScreenHeader title={storedRow ? t`Edit weight` : t`New weight`} exit="close">
        <WeightOwnerSwitch value={babyNumber} onChange={changeOwner} storedSubject={storedRow?.subject} />
      </ScreenHeader>
      <ScrollContent>
        <Card>
          <MeasureField
            label={isEstimate ? t`Estimated weight` : t(VALUE_LABELS[subject])}
            measure={measure}
            value={value.field.value}
            onChange={value.field.onChange}
            error={value.fieldState.error?.message}
            autoFocus={!storedRow}
          />
          <WeightUnitSwitch subject={subject} value={weightUnit} onChange={changeUnit} />
          <SaveError error={settingsError} />
          <RecordDateField
            weekLabel={date.field.value && formatWeightWeek(pregnancy, { subject, date: date.field.value })}
            value={date.field.value}
            onChange={date.field.onChange}
            error={date.fieldState.error?.message}
          />
          <Divider />
          <FormNoteField control={control} name="note" characterLimit={MAX_WEIGHT_NOTE_LENGTH} />
        </Card>
        {deleteButtonProps ? (
          <Button label={t`Delete weight`} variant="dangerText" {...deleteButtonProps} />
        ) : (
          <Button
            label={t`Save and add another`}
            variant="secondary"
            isDisabled={footerProps.isBusy || isInputEmpty(value.field.value)}
            onPress={() => saveAndContinue(startNextWeight)}
          />
        )}
      </ScrollContent>
      <SaveFooter {...footerProps} />
    </>
  );
}
