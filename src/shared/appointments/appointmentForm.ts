import { z } from 'zod';
import type { ClockTime, IsoDate } from '@/src/shared/dates/calendarDate';
import { createDateSchema, createTextSchema } from '@/src/shared/forms/formRules';
import { getAppointmentDateRange } from '@/src/shared/pregnancy/gestation';
import { listQuestions, type Question } from './appointmentQuestions';
import type { ClinicAppointment } from './appointmentRecord';

export const MAX_APPOINTMENT_TITLE_LENGTH = 80;
export const MAX_LOCATION_LENGTH = 120;
const MAX_QUESTION_LENGTH = 1000;
const SUGGESTED_LOCATION_COUNT = 2;

export const EMPTY_QUESTION: Question = { text: '', isAsked: false };

export interface AppointmentInput {
  date: IsoDate | null;
  time: ClockTime | null;
  title: string;
  location: string;
  questions: Question[];
}

export type AppointmentValues = AppointmentInput & { date: IsoDate };

export function createAppointmentSchema(
  dueDate: IsoDate,
  storedDate?: IsoDate,
): z.ZodType<AppointmentValues, AppointmentInput> {
  return z.object({
    date: createDateSchema(getAppointmentDateRange(dueDate), storedDate),
    time: z.string().nullable(),
    title: createTextSchema(MAX_APPOINTMENT_TITLE_LENGTH).trim(),
    location: createTextSchema(MAX_LOCATION_LENGTH).trim(),
    questions: z.array(z.object({ text: createTextSchema(MAX_QUESTION_LENGTH), isAsked: z.boolean() })),
  });
}

/** A form without questions starts with an empty one to type in. */
export function buildAppointmentInput(
  stored: ClinicAppointment | undefined,
  defaultDate: IsoDate | null,
): AppointmentInput {
  const questions = stored ? listQuestions(stored) : [];
  return {
    date: stored?.date ?? defaultDate,
    time: stored?.time ?? null,
    title: stored?.title ?? '',
    location: stored?.location ?? '',
    questions: questions.length > 0 ? questions : [EMPTY_QUESTION],
  };
}

/** Returns the distinct locations of the last of `appointments`, latest first. */
export function listRecentLocations(appointments: readonly ClinicAppointment[]): string[] {
  const locations = appointments.flatMap(({ location }) => (location ? [location] : [])).reverse();
  return [...new Set(locations)].slice(0, SUGGESTED_LOCATION_COUNT);
}
