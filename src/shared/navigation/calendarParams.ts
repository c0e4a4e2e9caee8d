import type { IsoDate } from '@/src/shared/dates/calendarDate';

/** Each new `todayRequestId` makes the Calendar jump to today. */
export type CalendarTabParams = { todayRequestId: string } | undefined;

export type CalendarParams = {
  Day: { date: IsoDate };
  CountingGuide: undefined;
  KeyDates: undefined;
  ClinicVisit: undefined;
  Appointments: undefined;
  AppointmentEditor: { appointmentId?: string; date?: IsoDate };
  DueDate: undefined;
};
