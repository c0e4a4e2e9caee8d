import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/lists/ListRow';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { formatAppointmentWithTime } from '@/src/shared/appointments/appointmentText';
import { formatRelativeDate, formatShortDate } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { capitalizeText, joinDetails } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';

interface AppointmentRowProps {
  appointment: ClinicAppointment;
}

/** An appointment with its date. Pressing it opens the editor. */
export function AppointmentRow({ appointment }: AppointmentRowProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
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
        isCountdownVisible && formatWeekLabel(pregnancy, date),
      )}
      onPress={() => navigation.navigate('AppointmentEditor', { appointmentId: id })}
    />
  );
}
