import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import { getDefaultDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { getAppointmentDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { AppointmentForm } from './AppointmentForm';

export function AppointmentEditorScreen({ route }: RootScreenProps<'AppointmentEditor'>): ReactElement {
  const { dueDate } = usePregnancy();
  const today = useToday();
  const appointments = useAppointmentRecords();
  if (!appointments.data) {
    return (
      <>
        <ScreenHeader title={t`Appointment`} exit="close" />
        <QueryFallback query={appointments} />
      </>
    );
  }
  return (
    <AppointmentForm
      initialAppointment={appointments.data.find(({ id }) => id === route.params.appointmentId)}
      defaultDate={getDefaultDate(route.params.date ?? today, getAppointmentDateRange(dueDate))}
    />
  );
}
