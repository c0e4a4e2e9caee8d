import type { UseQueryResult } from '@tanstack/react-query';
import { useCurrentMinute } from '@/src/shared/dates/useCurrentMinute';
import { useLocalClock } from '@/src/shared/dates/useToday';
import type { ClinicAppointment } from './appointmentRecord';
import { filterUpcomingAppointments } from './upcomingAppointments';
import { useAppointmentRecords } from './useAppointmentRecords';

interface UpcomingAppointments {
  /** All appointments. Until it has data, nothing is upcoming. */
  query: UseQueryResult<ClinicAppointment[]>;
  /** Earliest first. */
  upcomingAppointments: ClinicAppointment[];
  nextAppointment: ClinicAppointment | undefined;
  /** How many others follow `nextAppointment` on its date. */
  laterSameDayCount: number;
}

export function useUpcomingAppointments(): UpcomingAppointments {
  const query = useAppointmentRecords();
  const { timeZone } = useLocalClock();
  const upcomingAppointments = filterUpcomingAppointments(query.data ?? [], useCurrentMinute(), timeZone);
  const [nextAppointment, ...laterAppointments] = upcomingAppointments;
  return {
    query,
    upcomingAppointments,
    nextAppointment,
    laterSameDayCount: laterAppointments.filter(({ date }) => date === nextAppointment?.date).length,
  };
}
