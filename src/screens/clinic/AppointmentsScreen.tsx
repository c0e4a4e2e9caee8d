import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { AppointmentRow } from '@/src/components/appointments/AppointmentRow';
import { IconButton } from '@/src/components/buttons/IconButton';
import { RowCard } from '@/src/components/cards/RowCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import { useToday } from '@/src/shared/dates/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';

interface AppointmentGroupProps {
  title: string;
  appointments: ClinicAppointment[];
}

function AppointmentGroup({ title, appointments }: AppointmentGroupProps): ReactElement | null {
  if (appointments.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowCard>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </RowCard>
    </>
  );
}

export function AppointmentsScreen({ navigation }: RootScreenProps<'Appointments'>): ReactElement {
  const today = useToday();
  const query = useAppointmentRecords();
  const appointments = query.data;
  return (
    <>
      <ScreenHeader
        title={t`Appointments`}
        exit="back"
        actions={
          <IconButton
            icon="plus"
            label={t`Add an appointment`}
            onPress={() => navigation.navigate('AppointmentEditor', {})}
          />
        }
      />
      {!appointments && <QueryFallback query={query} />}
      {appointments?.length === 0 && (
        <StatusView
          illustration={<IconMedallion icon="calendar-clock-outline" tone="success" />}
          title={t`No appointments`}
          message={t`Add one to see it on your calendar, with the questions you want to ask.`}
        />
      )}
      {appointments && appointments.length > 0 && (
        <ScrollContent>
          <AppointmentGroup
            title={t`Coming up`}
            appointments={appointments.filter(({ date }) => date >= today)}
          />
          <AppointmentGroup
            title={t`Earlier`}
            appointments={appointments.filter(({ date }) => date < today).reverse()}
          />
        </ScrollContent>
      )}
    </>
  );
}
