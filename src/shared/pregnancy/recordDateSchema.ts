import type { z } from 'zod';
import type { IsoDate } from '@/src/shared/domain/calendarDate';
import { createDateSchema } from '@/src/shared/domain/formRules';
import { getRecordDateRange } from '@/src/shared/domain/gestation';

export function createRecordDateSchema(dueDate: IsoDate, storedDate?: IsoDate): z.ZodString {
  return createDateSchema(getRecordDateRange(dueDate), storedDate);
}
