import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { TextField } from '@/src/components/fields/TextField';
import { TimeField } from '@/src/components/fields/TimeField';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Divider } from '@/src/components/layout/Divider';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RecordDateField } from '@/src/components/pregnancy/RecordDateField';
import {
  createAppointmentSchema,
  MAX_APPOINTMENT_NOTE_LENGTH,
  MAX_APPOINTMENT_TITLE_LENGTH,
  type AppointmentValues,
} from '@/src/shared/appointments/appointmentForm';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { DEFAULT_APPOINTMENT_TITLE } from '@/src/shared/appointments/appointmentText';
import { useDeleteAppointment, useSaveAppointment } from '@/src/shared/appointments/useAppointmentRecords';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

interface AppointmentFormProps {
  /** The appointment to edit, read once at mount. Undefined adds one on `defaultDate`. */
  initialAppointment: ClinicAppointment | undefined;
  defaultDate: IsoDate;
}

export function AppointmentForm({ initialAppointment, defaultDate }: AppointmentFormProps): ReactElement {
  const { dueDate } = usePregnancy();
  const [stored] = useState(initialAppointment);
  const [id] = useState(() => stored?.id ?? createUuid());
  const saveAppointment = useSaveAppointment();
  const deleteAppointment = useDeleteAppointment();
  const { control, handleSubmit } = useForm<AppointmentValues>({
    mode: 'onChange',
    resolver: zodResolver(createAppointmentSchema(dueDate, stored?.date)),
    defaultValues: stored ?? { date: defaultDate, time: null, title: '', note: '' },
  });
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time' });
  const title = useController({ control, name: 'title' });
  const note = useController({ control, name: 'note' });
  const closeScreen = useDiscardGuard(useFormState({ control }).isDirty);

  const submitForm = handleSubmit((values) =>
    saveAppointment.mutate({ ...values, id }, { onSuccess: closeScreen }),
  );

  return (
    <>
      <ScreenHeader title={stored ? 'Appointment' : 'New appointment'} exit="close" />
      <ScrollContent>
        <Card>
          <RecordDateField
            value={date.field.value}
            onChange={date.field.onChange}
            error={date.fieldState.error?.message}
          />
          <Divider />
          <TimeField value={time.field.value} onChange={time.field.onChange} />
        </Card>
        <Card>
          <TextField
            label="Title"
            placeholder={DEFAULT_APPOINTMENT_TITLE}
            characterLimit={MAX_APPOINTMENT_TITLE_LENGTH}
            value={title.field.value}
            onChangeText={title.field.onChange}
            error={title.fieldState.error?.message}
          />
          <TextField
            label="Questions and notes"
            placeholder="What would you like to ask?"
            multiline
            characterLimit={MAX_APPOINTMENT_NOTE_LENGTH}
            value={note.field.value}
            onChangeText={note.field.onChange}
            error={note.fieldState.error?.message}
          />
        </Card>
        {stored && (
          <Button
            label="Delete appointment"
            variant="dangerText"
            isBusy={deleteAppointment.isPending}
            onPress={() => deleteAppointment.mutate(stored, { onSuccess: closeScreen })}
          />
        )}
      </ScrollContent>
      <SaveFooter
        onSave={() => void submitForm()}
        isBusy={saveAppointment.isPending}
        saveError={saveAppointment.error}
        deleteError={deleteAppointment.error}
      />
    </>
  );
}
