import type { UseQueryResult } from '@tanstack/react-query';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import { useToday } from '@/src/shared/dates/useToday';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useRegion } from '@/src/shared/settings/useRegion';
import { listKeyDates, type KeyDate } from './keyDates';
import { useSavedDates } from './useSavedDates';

interface KeyDatesResult {
  /** The calculated dates at once, and the stored ones when they have loaded. */
  keyDates: KeyDate[];
  /** The queries that have no data yet. */
  incompleteQueries: UseQueryResult[];
}

export function useKeyDates(): KeyDatesResult {
  const pregnancy = usePregnancy();
  const today = useToday();
  const region = useRegion();
  const appointments = useAppointmentRecords();
  const savedDates = useSavedDates();
  const keyDates = listKeyDates({
    pregnancy,
    today,
    region,
    appointments: appointments.data ?? [],
    savedDates: savedDates.data ?? [],
  });
  return { keyDates, incompleteQueries: [appointments, savedDates].filter(({ data }) => !data) };
}
