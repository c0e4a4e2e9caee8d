import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import { dateSchema, idSchema, textSchema, timestampSchema } from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

/** The timestamp of a weight that was stored without one. It loses every merge. */
const UNKNOWN_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export const weightRecordSchema = z.object({
  id: idSchema,
  subject: z.enum(['mother', 'baby']),
  date: dateSchema,
  /** Kilograms for the mother, grams for the baby. */
  value: z.number().positive(),
  note: textSchema,
  createdAt: timestampSchema.default(UNKNOWN_TIMESTAMP),
  updatedAt: timestampSchema.default(UNKNOWN_TIMESTAMP),
});

export type WeightRecord = z.infer<typeof weightRecordSchema>;
export type WeightSubject = WeightRecord['subject'];

export const WEIGHT_TYPE: RecordType<WeightRecord> = {
  name: 'weight_record',
  schema: weightRecordSchema,
  orderBy: 'date, createdAt, id',
  mergeRows: mergeVersionedRows,
  formatNoun: (count) => plural(count, { one: 'weight', other: 'weights' }),
};
