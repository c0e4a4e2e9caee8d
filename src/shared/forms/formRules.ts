import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import { isDateInRange, type DateRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatRangeRequest } from '@/src/shared/dates/dateText';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { countCharacters, sanitizeText } from '@/src/shared/i18n/textInput';

/** Returns a rule that refuses text over `maxLength` code points and never truncates it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .superRefine((text, context) => {
      const excessCount = countCharacters(text) - maxLength;
      if (excessCount <= 0) return;
      const excessText = formatInteger(excessCount);
      const limit = formatInteger(maxLength);
      context.addIssue(
        plural(excessCount, {
          one: `${excessText} character too long. The limit is ${limit}.`,
          other: `${excessText} characters too long. The limit is ${limit}.`,
        }),
      );
    });
}

/** `storedDate` stays valid even outside `range`, which a due date change can move. */
export function createDateSchema(
  range: DateRange,
  storedDate?: IsoDate | null,
): z.ZodType<IsoDate, IsoDate | null> {
  const error = formatRangeRequest(range);
  const dateSchema = z
    .string({ error })
    .refine((date) => date === storedDate || isDateInRange(date, range), { error });
  return z.string().nullable().pipe(dateSchema);
}
