import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import { babyNumberSchema } from '@/src/shared/babies/babyRecord';
import {
  createOptionalSchema,
  dateSchema,
  idSchema,
  textSchema,
  timestampSchema,
  UNKNOWN_TIMESTAMP,
} from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

export const weightRecordSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  subject: z.enum(['mother', 'baby']),
  /** Null for the mother. */
  babyNumber: createOptionalSchema(babyNumberSchema),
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
  formatCount: (count) => plural(count, { one: '# weight', other: '# weights' }),
};
