import type { IsoDate } from '@/src/shared/dates/calendarDate';

/** Each new request id makes the Calendar jump once: to today, or to `date`. */
export type CalendarTabParams =
  { todayRequestId?: string; dateRequest?: { id: string; date: IsoDate } } | undefined;

export type CalendarParams = {
  Day: { date: IsoDate };
  CountingGuide: undefined;
  KeyDates: undefined;
  SavedDateEditor: { savedDateId?: string; date?: IsoDate };
  ClinicVisit: undefined;
  Appointments: undefined;
  AppointmentEditor: { appointmentId?: string; date?: IsoDate };
  /** `isFromScan` starts the form with a scan dated today. */
  DueDate: { isFromScan: boolean } | undefined;
};
