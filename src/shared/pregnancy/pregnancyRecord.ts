import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import {
  createOptionalSchema,
  dateSchema,
  idSchema,
  timestampFields,
} from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';
import { countDaysBetween } from '@/src/shared/dates/calendarDate';

const pregnancySchema = z
  .object({
    id: idSchema,
    dueDate: dateSchema.refine((date) => date >= '1900' && date < '3000', { error: 'dueDateOutOfRange' }),
    basis: z.enum(['dueDate', 'lmp']),
    lmpDate: createOptionalSchema(dateSchema),
    endDate: createOptionalSchema(dateSchema),
    outcome: createOptionalSchema(z.enum(['birth', 'ended'])),
    /** Null means the method that `basis` names. */
    datingMethod: createOptionalSchema(z.enum(['dueDate', 'lmp', 'transfer', 'scan', 'conception', 'cycle'])),
    /** The date of the transfer, the scan or conception. */
    datingDate: createOptionalSchema(dateSchema),
    embryoAgeDays: createOptionalSchema(z.int()),
    scanGestDay: createOptionalSchema(z.int()),
    cycleLengthDays: createOptionalSchema(z.int()),
    prePregnancyWeightKg: createOptionalSchema(z.number().positive()),
    /** Null means `first`. After twins, the baby that is not active keeps its records. */
    activeBabies: createOptionalSchema(z.enum(['first', 'second', 'both'])),
    ...timestampFields,
  })
  .refine(({ endDate, outcome }) => (endDate === null) === (outcome === null), {
    error: 'endDateAndOutcomeDisagree',
  });

export type Pregnancy = z.infer<typeof pregnancySchema>;

export const PREGNANCY_TYPE: RecordType<Pregnancy> = {
  name: 'pregnancy',
  schema: pregnancySchema,
  isDetail: true,
  orderBy: 'dueDate, id',
  // `mergePregnancyCopies` then applies the user's choice of dates and outcome.
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# pregnancy', other: '# pregnancies' }),
};

/** Returns a pregnancy whose other fields are null. */
export function createPregnancy(
  fields: Pick<Pregnancy, 'id' | 'dueDate' | 'createdAt' | 'updatedAt'> & Partial<Pregnancy>,
): Pregnancy {
  return pregnancySchema.parse({ basis: 'dueDate', ...fields });
}

/** Returns the id of a record that a pregnancy has at most once. A merge of two pregnancies maps such ids too. */
export function getSingletonId(pregnancyId: string, name: string): string {
  return `${pregnancyId}:${name}`;
}

/** The current pregnancy is the one with the latest due date. */
export function findCurrentPregnancy(pregnancies: readonly Pregnancy[]): Pregnancy | undefined {
  return [...pregnancies].sort((first, second) => countDaysBetween(second.dueDate, first.dueDate)).at(-1);
}
