import type { ReactElement } from 'react';
import { AppointmentForm } from '@/src/components/forms/AppointmentForm';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { QueryFallback } from '@/src/components/sections/QueryFallback';
import { clampDate } from '@/src/shared/domain/calendarDate';
import { getRecordDateRange } from '@/src/shared/domain/gestation';
import { useAppointmentRecords } from '@/src/shared/hooks/useAppointmentRecords';
import { usePregnancy } from '@/src/shared/hooks/usePregnancy';
import { useToday } from '@/src/shared/hooks/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';

export function AppointmentEditorScreen({ route }: RootScreenProps<'AppointmentEditor'>): ReactElement {
  const { dueDate } = usePregnancy();
  const today = useToday();
  const appointments = useAppointmentRecords();
  if (!appointments.data) {
    return (
      <>
        <ScreenHeader title="Appointment" exit="close" />
        <QueryFallback query={appointments} />
      </>
    );
  }
  return (
    <AppointmentForm
      initialAppointment={appointments.data.find(({ id }) => id === route.params.appointmentId)}
      defaultDate={clampDate(route.params.date ?? today, getRecordDateRange(dueDate))}
    />
  );
}
