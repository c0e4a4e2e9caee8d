import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useDiarySummaries } from '@/src/shared/diary/useDiary';
import { useWeights } from '@/src/shared/weights/useWeights';
import { buildDayMarks, type DayMarks } from './dayMarks';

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
