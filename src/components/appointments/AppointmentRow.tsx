import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/lists/ListRow';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { formatAppointmentWithTime } from '@/src/shared/appointments/appointmentText';
import { formatRelativeDate, formatShortDate } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { capitalizeText, joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';

interface AppointmentRowProps {
  appointment: ClinicAppointment;
}

/** An appointment with its date and location. Pressing it opens the editor. */
export function AppointmentRow({ appointment }: AppointmentRowProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
  const { today, uses24HourClock } = useLocalClock();
  const { id, date, location } = appointment;
  const title = formatAppointmentWithTime(appointment, uses24HourClock);
  const dateText = joinDetails(
    date >= today && capitalizeText(formatRelativeDate(date, today)),
    formatShortDate(date),
    isCountdownVisible && formatWeekLabel(pregnancy, date),
  );
  return (
    <ListRow
      icon="calendar-clock-outline"
      iconColor="success"
      title={title}
      subtitle={location ? `${dateText}\n${location}` : dateText}
      accessibilityLabel={joinLabels(title, dateText, location)}
      onPress={() => navigation.navigate('AppointmentEditor', { appointmentId: id })}
    />
  );
}
