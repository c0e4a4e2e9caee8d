import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { AppointmentRow } from '@/src/components/appointments/AppointmentRow';
import { RowCard } from '@/src/components/cards/RowCard';
import { ListRow } from '@/src/components/lists/ListRow';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import { useToday } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';

export function NextAppointmentCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const today = useToday();
  const { data: appointments } = useAppointmentRecords();
  const { areAppointmentsVisible } = usePregnancyPolicy();

  if (!appointments) return null;
  if (!areAppointmentsVisible) {
    return (
      <RowCard>
        <ListRow
          icon="calendar-clock-outline"
          iconColor="success"
          title={t`Appointments`}
          onPress={() => navigation.navigate('Appointments')}
        />
      </RowCard>
    );
  }

  const nextAppointment = appointments.find(({ date }) => date >= today);
  return (
    <RowCard>
      {nextAppointment ? (
        <AppointmentRow appointment={nextAppointment} />
      ) : (
        <ListRow
          icon="calendar-plus"
          iconColor="success"
          title={t`Add an appointment`}
          subtitle={t`Keep the date and your questions`}
          onPress={() => navigation.navigate('AppointmentEditor', {})}
        />
      )}
    </RowCard>
  );
}
