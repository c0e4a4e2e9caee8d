import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import { idSchema, textSchema, timestampFields } from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

const bookDesignSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  title: textSchema,
  dedication: textSchema,
  ...timestampFields,
});

export type BookDesign = z.infer<typeof bookDesignSchema>;

export const BOOK_DESIGN_TYPE: RecordType<BookDesign> = {
  name: 'book_design',
  schema: bookDesignSchema,
  isDetail: true,
  orderBy: 'id',
  mergeRows: mergeVersionedRows,
  formatNoun: (count) => plural(count, { one: 'book design', other: 'book designs' }),
};
