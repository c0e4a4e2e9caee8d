import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { clampDate, type ClockTime, type DateRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { createDateSchema, createTextSchema } from '@/src/shared/forms/formRules';
import { normalizeNumberText, parseInteger } from '@/src/shared/i18n/numberParsing';
import { getAppointmentDateRange } from '@/src/shared/pregnancy/gestation';
import type { PressureValues } from './bloodPressureLevel';
import type { BloodPressure } from './bloodPressureRecord';
import { formatPressure } from './bloodPressureText';

export const MAX_READING_NOTE_LENGTH = 200;

/** In mmHg. These limits catch a mistyped digit, and are no clinical figures. */
const PRESSURE_RANGES = { systolic: { min: 50, max: 300 }, diastolic: { min: 20, max: 200 } };

export type PressureInput = Record<keyof PressureValues, string>;

type PressureErrorCode = 'systolicOutOfRange' | 'diastolicOutOfRange' | 'equal';
type PressureError = { code: PressureErrorCode } | { code: 'swapped'; swappedValues: PressureValues };

type ReadingFormInput = { pressure: PressureInput; date: IsoDate | null; time: ClockTime; note: string };
type ReadingFormOutput = { pressure: PressureValues } & Pick<BloodPressure, 'date' | 'time' | 'note'>;

/** Returns 0, which no range includes, for text that is no whole number. */
function parsePressureText(text: string): number {
  return parseInteger(normalizeNumberText(text)) ?? 0;
}

function isInRange(name: keyof PressureValues, value: number): boolean {
  return value >= PRESSURE_RANGES[name].min && value <= PRESSURE_RANGES[name].max;
}

/** Returns whether `text` is in range and another digit would take it out of range. */
export function isCompleteSystolic(text: string): boolean {
  const value = parsePressureText(text);
  return isInRange('systolic', value) && !isInRange('systolic', value * 10);
}

export function parsePressure(input: PressureInput): { values: PressureValues } | { error: PressureError } {
  const [systolic, diastolic] = [parsePressureText(input.systolic), parsePressureText(input.diastolic)];
  if (diastolic > systolic && isInRange('systolic', diastolic) && isInRange('diastolic', systolic)) {
    return { error: { code: 'swapped', swappedValues: { systolic: diastolic, diastolic: systolic } } };
  }
  if (!isInRange('systolic', systolic)) return { error: { code: 'systolicOutOfRange' } };
  if (!isInRange('diastolic', diastolic)) return { error: { code: 'diastolicOutOfRange' } };
  return systolic === diastolic ? { error: { code: 'equal' } } : { values: { systolic, diastolic } };
}

function formatPressureError(error: PressureError): string {
  const { min, max } = PRESSURE_RANGES[error.code === 'systolicOutOfRange' ? 'systolic' : 'diastolic'];
  switch (error.code) {
    case 'systolicOutOfRange':
      return t`Enter a whole top number between ${min} and ${max}, in mmHg. If your monitor shows a higher one, call now.`;
    case 'diastolicOutOfRange':
      return t`Enter a whole bottom number between ${min} and ${max}, in mmHg. If your monitor shows a higher one, call now.`;
    case 'equal':
      return t`The two numbers can’t be the same. The top one is the higher one.`;
    case 'swapped': {
      const reading = formatPressure(error.swappedValues);
      return t`The top number is the higher one. Did you mean ${reading}?`;
    }
  }
}

/** A reading can be dated up to today, and up to a year after the due date. */
export function getReadingDateRange(dueDate: IsoDate, today: IsoDate): DateRange {
  const range = getAppointmentDateRange(dueDate);
  return { ...range, lastDate: clampDate(today, range) };
}

export function createReadingFormSchema(
  dateRange: DateRange,
  storedDate?: IsoDate,
): z.ZodType<ReadingFormOutput, ReadingFormInput> {
  return z.object({
    pressure: z.object({ systolic: z.string(), diastolic: z.string() }).transform((input, context) => {
      const result = parsePressure(input);
      if ('values' in result) return result.values;
      context.addIssue(formatPressureError(result.error));
      return z.NEVER;
    }),
    date: createDateSchema(dateRange, storedDate),
    time: z.string(),
    note: createTextSchema(MAX_READING_NOTE_LENGTH),
  });
}
