import type { ReactElement } from 'react';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { formatAppointmentWithTime } from '@/src/shared/formatting/appointments';
import { formatRelativeDate, formatShortDate } from '@/src/shared/formatting/dates';
import { formatWeekLabel } from '@/src/shared/formatting/gestationLabels';
import { capitalizeText, joinDetails } from '@/src/shared/formatting/text';
import { usePregnancy } from '@/src/shared/hooks/usePregnancy';
import { useLocalClock } from '@/src/shared/hooks/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { ListRow } from './ListRow';

interface AppointmentRowProps {
  appointment: ClinicAppointment;
}

/** An appointment with its date. Pressing it opens the editor. */
export function AppointmentRow({ appointment }: AppointmentRowProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { today, uses24HourClock } = useLocalClock();
  const { id, date } = appointment;
  return (
    <ListRow
      icon="calendar-clock-outline"
      iconColor="success"
      title={formatAppointmentWithTime(appointment, uses24HourClock)}
      subtitle={joinDetails(
        date >= today && capitalizeText(formatRelativeDate(date, today)),
        formatShortDate(date),
        pregnancy.outcome === null && formatWeekLabel(pregnancy, date),
      )}
      onPress={() => navigation.navigate('AppointmentEditor', { appointmentId: id })}
    />
  );
}
