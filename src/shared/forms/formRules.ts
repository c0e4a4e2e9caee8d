import { z } from 'zod';
import { isDateInRange, type DateRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatDateRange } from '@/src/shared/dates/dateText';
import { formatCount, formatInteger } from '@/src/shared/i18n/numbers';
import { countCharacters, sanitizeText } from '@/src/shared/i18n/textInput';

/** Returns a rule that refuses text over `maxLength` code points and never truncates it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .superRefine((text, context) => {
      const excessCount = countCharacters(text) - maxLength;
      if (excessCount <= 0) return;
      context.addIssue(
        `${formatCount(excessCount, 'character')} too long. The limit is ${formatInteger(maxLength)}.`,
      );
    });
}

/** `storedDate` stays valid even outside `range`, which a due date change can move. */
export function createDateSchema(range: DateRange, storedDate?: IsoDate): z.ZodString {
  return z.string().refine((date) => date === storedDate || isDateInRange(date, range), {
    error: `Choose a date ${formatDateRange(range)}.`,
  });
}
