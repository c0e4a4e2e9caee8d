import type { z } from 'zod';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { createDateSchema } from '@/src/shared/forms/formRules';
import { getRecordDateRange } from './gestation';

export function createRecordDateSchema(dueDate: IsoDate, storedDate?: IsoDate): z.ZodString {
  return createDateSchema(getRecordDateRange(dueDate), storedDate);
}
