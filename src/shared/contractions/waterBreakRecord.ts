import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import { idSchema, timestampFields, timestampSchema } from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

const waterBreakSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  occurredAt: timestampSchema,
  ...timestampFields,
});

export type WaterBreak = z.infer<typeof waterBreakSchema>;

export const WATER_BREAK_TYPE: RecordType<WaterBreak> = {
  name: 'water_break',
  schema: waterBreakSchema,
  isDetail: true,
  orderBy: 'id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) =>
    plural(count, { one: '# time that waters broke', other: '# times that waters broke' }),
};
