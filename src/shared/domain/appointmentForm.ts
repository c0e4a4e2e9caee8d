import { z } from 'zod';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { createRecordDateSchema } from '@/src/shared/pregnancy/recordDateSchema';
import type { IsoDate } from './calendarDate';
import { createTextSchema } from './formRules';

export const MAX_APPOINTMENT_TITLE_LENGTH = 80;
export const MAX_APPOINTMENT_NOTE_LENGTH = 1000;

export type AppointmentValues = Pick<ClinicAppointment, 'date' | 'time' | 'title' | 'note'>;

export function createAppointmentSchema(
  dueDate: IsoDate,
  storedDate?: IsoDate,
): z.ZodType<AppointmentValues, AppointmentValues> {
  return z.object({
    date: createRecordDateSchema(dueDate, storedDate),
    time: z.string().nullable(),
    title: createTextSchema(MAX_APPOINTMENT_TITLE_LENGTH).trim(),
    note: createTextSchema(MAX_APPOINTMENT_NOTE_LENGTH),
  });
}
