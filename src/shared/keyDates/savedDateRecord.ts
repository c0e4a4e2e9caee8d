import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import { dateSchema, idSchema, textSchema, timestampFields } from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

const savedDateSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  date: dateSchema,
  title: textSchema,
  ...timestampFields,
});

export type SavedDate = z.infer<typeof savedDateSchema>;

export const SAVED_DATE_TYPE: RecordType<SavedDate> = {
  name: 'saved_date',
  schema: savedDateSchema,
  orderBy: 'date, id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# saved date', other: '# saved dates' }),
};
