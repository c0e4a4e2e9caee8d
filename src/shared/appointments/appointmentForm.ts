import { z } from 'zod';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { createTextSchema } from '@/src/shared/forms/formRules';
import { createRecordDateSchema } from '@/src/shared/pregnancy/recordDateSchema';
import type { ClinicAppointment } from './appointmentRecord';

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
