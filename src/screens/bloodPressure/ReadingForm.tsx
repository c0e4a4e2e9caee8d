import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { RequiredTimeField } from '@/src/components/fields/RequiredTimeField';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { FormNoteField } from '@/src/components/forms/FormNoteField';
import { useRecordEditor } from '@/src/components/forms/useRecordEditor';
import { Divider } from '@/src/components/layout/Divider';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RecordDateField } from '@/src/components/pregnancy/RecordDateField';
import {
  createReadingFormSchema,
  getReadingDateRange,
  MAX_READING_NOTE_LENGTH,
} from '@/src/shared/bloodPressure/bloodPressureForm';
import type { BloodPressure } from '@/src/shared/bloodPressure/bloodPressureRecord';
import { formatSavedAdvice } from '@/src/shared/bloodPressure/bloodPressureText';
import { useDeleteBloodPressure, useSaveBloodPressure } from '@/src/shared/bloodPressure/useBloodPressures';
import { getDefaultDate, type IsoDate } from '@/src/shared/dates/calendarDate';
import { getWallClock } from '@/src/shared/dates/instantText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { formatMotherWeekLabel } from '@/src/shared/pregnancy/motherWeekLabel';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { showToast } from '@/src/shared/stores/toastStore';
import { PressureField } from './PressureField';
import { PressureGuide } from './PressureGuide';

interface ReadingFormProps {
  /** The record to edit, read once at mount. Undefined adds one at the current time. */
  initialReading: BloodPressure | undefined;
  /** Defaults to today. */
  defaultDate: IsoDate | undefined;
}

export function ReadingForm({ initialReading, defaultDate }: ReadingFormProps): ReactElement {
  const pregnancy = usePregnancy();
  const { clock } = useServices();
  const { today, timeZone } = useLocalClock();
  const [storedRow] = useState(initialReading);
  const dateRange = getReadingDateRange(pregnancy.dueDate, today);
  const { form, footerProps, deleteButtonProps } = useRecordEditor({
    storedRow,
    schema: createReadingFormSchema(dateRange, storedRow?.date),
    defaultValues: {
      pressure: {
        systolic: String(storedRow?.systolic ?? ''),
        diastolic: String(storedRow?.diastolic ?? ''),
      },
      date: storedRow?.date ?? getDefaultDate(defaultDate ?? today, dateRange),
      time: storedRow?.time ?? getWallClock(clock.getNow(), timeZone).time,
      note: storedRow?.note ?? '',
    },
    buildFields: ({ pressure, ...values }, id) => ({ ...values, ...pressure, id, pregnancyId: pregnancy.id }),
    saveMutation: useSaveBloodPressure(),
    deleteMutation: useDeleteBloodPressure(),
    onSaved(reading) {
      // The screen that opened the form may show no advice.
      const advice = formatSavedAdvice(reading, today);
      if (advice) showToast(advice, { isForNextScreen: true });
    },
    onInvalid(errors) {
      // The keyboard covers the errors of the lower fields.
      if (!errors.pressure) Keyboard.dismiss();
    },
  });
  const { control } = form;
  const pressure = useController({ control, name: 'pressure' });
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time' });

  return (
    <>
      <ScrollContent>
        <Card>
          <PressureField
            value={pressure.field.value}
            onChange={pressure.field.onChange}
            error={pressure.fieldState.error?.message}
            autoFocus={!storedRow}
          />
          <RequiredTimeField label={t`Time`} value={time.field.value} onChange={time.field.onChange} />
          <Divider />
          <RecordDateField
            range={dateRange}
            weekLabel={date.field.value && formatMotherWeekLabel(pregnancy, date.field.value)}
            value={date.field.value}
            onChange={date.field.onChange}
            error={date.fieldState.error?.message}
          />
          <Divider />
          <FormNoteField control={control} name="note" characterLimit={MAX_READING_NOTE_LENGTH} />
        </Card>
        <PressureGuide />
        {deleteButtonProps && (
          <Button label={t`Delete reading`} variant="dangerText" {...deleteButtonProps} />
        )}
      </ScrollContent>
      <SaveFooter {...footerProps} />
    </>
  );
}
