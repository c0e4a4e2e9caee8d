import { z } from 'zod';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { createDateSchema, createTextSchema } from '@/src/shared/forms/formRules';
import { getAppointmentDateRange } from '@/src/shared/pregnancy/gestation';
import type { ClinicAppointment } from './appointmentRecord';

export const MAX_APPOINTMENT_TITLE_LENGTH = 80;
export const MAX_APPOINTMENT_NOTE_LENGTH = 1000;

type AppointmentValues = Pick<ClinicAppointment, 'date' | 'time' | 'title' | 'note'>;

export function createAppointmentSchema(
  dueDate: IsoDate,
  storedDate?: IsoDate,
): z.ZodType<AppointmentValues, Omit<AppointmentValues, 'date'> & { date: IsoDate | null }> {
  return z.object({
    date: createDateSchema(getAppointmentDateRange(dueDate), storedDate),
    time: z.string().nullable(),
    title: createTextSchema(MAX_APPOINTMENT_TITLE_LENGTH).trim(),
    note: createTextSchema(MAX_APPOINTMENT_NOTE_LENGTH),
  });
}
