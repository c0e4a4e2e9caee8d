import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { TimeField } from '@/src/components/fields/TimeField';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { useRecordEditor } from '@/src/components/forms/useRecordEditor';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Divider } from '@/src/components/layout/Divider';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RecordDateField } from '@/src/components/pregnancy/RecordDateField';
import {
  buildAppointmentInput,
  createAppointmentSchema,
  MAX_APPOINTMENT_TITLE_LENGTH,
} from '@/src/shared/appointments/appointmentForm';
import { buildQuestionFields } from '@/src/shared/appointments/appointmentQuestions';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { getDefaultAppointmentTitle } from '@/src/shared/appointments/appointmentText';
import { useDeleteAppointment, useSaveAppointment } from '@/src/shared/appointments/useAppointmentRecords';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getAppointmentDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useReminderOffer } from '@/src/shared/reminders/useReminderOffer';
import { LocationField } from './LocationField';
import { QuestionsField } from './QuestionsField';

interface AppointmentFormProps {
  /** The appointment to edit, read once at mount. Undefined adds one on `defaultDate`. */
  initialAppointment: ClinicAppointment | undefined;
  defaultDate: IsoDate | null;
}

export function AppointmentForm({ initialAppointment, defaultDate }: AppointmentFormProps): ReactElement {
  const { id: pregnancyId, dueDate } = usePregnancy();
  const [storedRow] = useState(initialAppointment);
  const { form, footerProps, deleteButtonProps } = useRecordEditor({
    storedRow,
    schema: createAppointmentSchema(dueDate, storedRow?.date),
    defaultValues: buildAppointmentInput(storedRow, defaultDate),
    mode: 'onChange',
    buildFields: ({ questions, location, ...values }, id) => ({
      ...values,
      ...buildQuestionFields(questions, storedRow),
      location: location || null,
      id,
      pregnancyId,
    }),
    saveMutation: useSaveAppointment(),
    deleteMutation: useDeleteAppointment(),
    onSaved: useReminderOffer(),
  });
  const { control } = form;
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time' });

  return (
    <>
      <ScreenHeader title={storedRow ? t`Appointment` : t`New appointment`} exit="close" />
      <ScrollContent>
        <Card>
          <RecordDateField
            range={getAppointmentDateRange(dueDate)}
            value={date.field.value}
            onChange={date.field.onChange}
            error={date.fieldState.error?.message}
          />
          <Divider />
          <TimeField value={time.field.value} onChange={time.field.onChange} />
        </Card>
        <Card>
          <FormTextField
            control={control}
            name="title"
            label={t`Title`}
            placeholder={getDefaultAppointmentTitle()}
            characterLimit={MAX_APPOINTMENT_TITLE_LENGTH}
          />
          <LocationField control={control} />
        </Card>
        <QuestionsField control={control} />
        {deleteButtonProps && (
          <Button label={t`Delete appointment`} variant="dangerText" {...deleteButtonProps} />
        )}
      </ScrollContent>
      <SaveFooter {...footerProps} />
    </>
  );
}
