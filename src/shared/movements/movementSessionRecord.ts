import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import {
  createOptionalSchema,
  idSchema,
  timestampFields,
  timestampSchema,
} from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

const movementSessionSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  startedAt: timestampSchema,
  movementCount: z.int().nonnegative(),
  /** Null while the session runs. */
  durationSeconds: createOptionalSchema(z.int().nonnegative()),
  ...timestampFields,
});

export type MovementSession = z.infer<typeof movementSessionSchema>;

export const MOVEMENT_SESSION_TYPE: RecordType<MovementSession> = {
  name: 'movement_session',
  schema: movementSessionSchema,
  orderBy: 'startedAt, id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# movement count', other: '# movement counts' }),
};
