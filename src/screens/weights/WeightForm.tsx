import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { Card } from '@/src/components/cards/Card';
import { MeasureField } from '@/src/components/fields/MeasureField';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { useRecordEditor } from '@/src/components/forms/useRecordEditor';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Divider } from '@/src/components/layout/Divider';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RecordDateField } from '@/src/components/pregnancy/RecordDateField';
import { getActiveBabyNumbers, type BabyNumber } from '@/src/shared/babies/babyRecord';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { createMeasureInput } from '@/src/shared/measures/measureInput';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { isEstimatedWeight } from '@/src/shared/weights/shownWeights';
import { useDeleteWeight, useSaveWeight } from '@/src/shared/weights/useWeights';
import { createWeightFormSchema, MAX_WEIGHT_NOTE_LENGTH } from '@/src/shared/weights/weightForms';
import type { WeightRecord, WeightSubject } from '@/src/shared/weights/weightRecord';
import { selectWeightSubject } from '@/src/shared/weights/weightSubjectStore';
import { formatWeightWeek } from '@/src/shared/weights/weightText';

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
  const { weightUnit } = useSettings();
  const { areBabyWeightsVisible } = usePregnancyPolicy();
  const [storedRow] = useState(initialWeight);
  const [babyNumber, setBabyNumber] = useState(storedRow ? storedRow.babyNumber : initialBabyNumber);
  const subject: WeightSubject = babyNumber === null ? 'mother' : 'baby';
  const getBabyLabel = useBabyLabel();
  const measure = WEIGHT_MEASURES[subject][weightUnit];
  const { form, footerProps, deleteButtonProps } = useRecordEditor({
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
    onSaved: () => selectWeightSubject(subject),
    onInvalid(errors) {
      // The keyboard covers the errors of the lower fields.
      if (!errors.value) Keyboard.dismiss();
    },
  });
  const { control, resetField } = form;
  const date = useController({ control, name: 'date' });
  const value = useController({ control, name: 'value' });

  function changeOwner(owner: BabyNumber | 0): void {
    // The mother's number is no baby's, and the reverse.
    if ((owner === 0) !== (subject === 'mother')) resetField('value');
    setBabyNumber(owner === 0 ? null : owner);
  }

  const isEstimate = isEstimatedWeight(pregnancy, { subject, date: date.field.value ?? pregnancy.dueDate });
  // A stored weight can move between twins, but not between the mother and a baby.
  const ownerOptions = [
    ...(storedRow ? [] : [{ value: 0 as const, label: t`Mother` }]),
    ...(storedRow?.subject === 'mother' ? [] : getActiveBabyNumbers(pregnancy)).map((value) => ({
      value,
      label: getBabyLabel(value),
    })),
  ];
  return (
    <>
      <ScreenHeader title={storedRow ? t`Edit weight` : t`New weight`} exit="close">
        {ownerOptions.length > 1 && areBabyWeightsVisible && (
          <SegmentedControl
            label={t`Whose weight`}
            options={ownerOptions}
            value={babyNumber ?? 0}
            onChange={changeOwner}
          />
        )}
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
          <RecordDateField
            weekLabel={date.field.value && formatWeightWeek(pregnancy, { subject, date: date.field.value })}
            value={date.field.value}
            onChange={date.field.onChange}
            error={date.fieldState.error?.message}
          />
          <Divider />
          <FormTextField
            control={control}
            name="note"
            label={t`Note (optional)`}
            multiline
            characterLimit={MAX_WEIGHT_NOTE_LENGTH}
            style={styles.note}
          />
        </Card>
        {deleteButtonProps && <Button label={t`Delete weight`} variant="dangerText" {...deleteButtonProps} />}
      </ScrollContent>
      <SaveFooter {...footerProps} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 92 },
});
