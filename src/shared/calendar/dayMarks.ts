import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import type { IsoDate } from '@/src/shared/dates/calendarDate';

/** What a Calendar row shows of its day's records. */
export interface DayMarks {
  appointment?: ClinicAppointment;
  hasEntry?: boolean;
  thumbnailFileName?: string | null;
  hasWeight?: boolean;
}

interface MarkedRecords {
  entries: readonly { date: IsoDate; thumbnailFileName: string | null }[];
  weights: readonly { date: IsoDate }[];
  appointments: readonly ClinicAppointment[];
}

/** Of several records on one date, the first appointment and the first thumbnail are shown. */
export function buildDayMarks({ entries, weights, appointments }: MarkedRecords): Map<IsoDate, DayMarks> {
  const marksByDate = new Map<IsoDate, DayMarks>();
  function getMarks(date: IsoDate): DayMarks {
    const marks = marksByDate.get(date) ?? {};
    marksByDate.set(date, marks);
    return marks;
  }
  for (const entry of entries) {
    const marks = getMarks(entry.date);
    marks.hasEntry = true;
    marks.thumbnailFileName ??= entry.thumbnailFileName;
  }
  for (const weight of weights) getMarks(weight.date).hasWeight = true;
  for (const appointment of appointments) getMarks(appointment.date).appointment ??= appointment;
  return marksByDate;
}
