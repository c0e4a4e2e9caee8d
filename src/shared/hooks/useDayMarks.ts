import type { IsoDate } from '@/src/shared/domain/calendarDate';
import { buildDayMarks, type DayMarks } from '@/src/shared/domain/dayMarks';
import { useAppointmentRecords } from './useAppointmentRecords';
import { useDiarySummaries } from './useDiary';
import { useWeights } from './useWeights';

/** The Calendar shows its dates at once, and each kind of mark when it has loaded. */
export function useDayMarks(): Map<IsoDate, DayMarks> {
  const entries = useDiarySummaries().data;
  const motherWeights = useWeights('mother').data;
  const babyWeights = useWeights('baby').data;
  const appointments = useAppointmentRecords().data;
  return buildDayMarks({
    entries: entries ?? [],
    weights: [...(motherWeights ?? []), ...(babyWeights ?? [])],
    appointments: appointments ?? [],
  });
}
