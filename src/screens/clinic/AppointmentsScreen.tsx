import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { IconButton } from '@/src/components/buttons/IconButton';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { useUpcomingAppointments } from '@/src/shared/appointments/useUpcomingAppointments';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { AppointmentList } from './AppointmentList';

export function AppointmentsScreen({ navigation }: RootScreenProps<'Appointments'>): ReactElement {
  const { query, upcomingAppointments } = useUpcomingAppointments();
  const appointments = query.data;

  function openNewAppointment(): void {
    navigation.navigate('AppointmentEditor', {});
  }

  return (
    <>
      <ScreenHeader
        title={t`Appointments`}
        exit="back"
        actions={<IconButton icon="plus" label={t`Add an appointment`} onPress={openNewAppointment} />}
      />
      {!appointments && <QueryFallback query={query} />}
      {appointments?.length === 0 && (
        <StatusView
          illustration={<IconMedallion icon="calendar-clock-outline" tone="success" />}
          title={t`No appointments`}
          message={t`Add one to see it on your calendar, with the questions you want to ask.`}
        >
          <Button label={t`Add one`} onPress={openNewAppointment} />
        </StatusView>
      )}
      {appointments && appointments.length > 0 && (
        <AppointmentList appointments={appointments} upcomingAppointments={upcomingAppointments} />
      )}
    </>
  );
}
