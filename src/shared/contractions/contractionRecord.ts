import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import {
  createOptionalSchema,
  flagSchema,
  idSchema,
  timestampFields,
  timestampSchema,
} from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

const contractionSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  startedAt: timestampSchema,
  isRunning: flagSchema,
  /** Null while it runs, and when its end is unknown. */
  durationSeconds: createOptionalSchema(z.int().nonnegative()),
  ...timestampFields,
});

export type Contraction = z.infer<typeof contractionSchema>;

export const CONTRACTION_TYPE: RecordType<Contraction> = {
  name: 'contraction',
  schema: contractionSchema,
  orderBy: 'startedAt, id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# contraction', other: '# contractions' }),
};
