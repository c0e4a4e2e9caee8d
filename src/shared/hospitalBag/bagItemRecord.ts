import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import {
  createOptionalSchema,
  flagSchema,
  idSchema,
  textSchema,
  timestampFields,
} from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

export const BAG_CATEGORIES = ['papers', 'labor', 'afterBirth', 'baby'] as const;

export type BagCategory = (typeof BAG_CATEGORIES)[number];

const bagItemSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  category: z.enum(BAG_CATEGORIES),
  /** Names a suggested item. Null for an item that the user added. */
  suggestionCode: createOptionalSchema(textSchema),
  /** Null for a suggested item that the user has not renamed. */
  title: createOptionalSchema(textSchema),
  isPacked: flagSchema,
  isRemoved: flagSchema,
  ...timestampFields,
});

export type BagItem = z.infer<typeof bagItemSchema>;

export const BAG_ITEM_TYPE: RecordType<BagItem> = {
  name: 'bag_item',
  schema: bagItemSchema,
  isDetail: true,
  orderBy: 'createdAt, id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# hospital bag item', other: '# hospital bag items' }),
};
