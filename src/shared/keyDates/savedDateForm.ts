import { t } from '@lingui/core/macro';
import { z } from 'zod';
import type { DateRange, IsoDate } from '@/src/shared/dates/calendarDate';
import { createDateSchema, createTextSchema } from '@/src/shared/forms/formRules';

export const MAX_SAVED_DATE_TITLE_LENGTH = 80;

/** `initialDate` is valid even outside `range`, since any jump's result can be saved. */
export function createSavedDateSchema(
  range: DateRange,
  initialDate: IsoDate | null,
): z.ZodType<{ date: IsoDate; title: string }, { date: IsoDate | null; title: string }> {
  return z.object({
    date: createDateSchema(range, initialDate),
    title: createTextSchema(MAX_SAVED_DATE_TITLE_LENGTH)
      .trim()
      .min(1, t`Give this date a name.`),
  });
}
