import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import {
  createOptionalSchema,
  dateSchema,
  flagSchema,
  idSchema,
  textSchema,
  timestampFields,
} from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

export const MAX_PHOTOS_PER_ENTRY = 6;

export const diaryEntrySchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  date: dateSchema,
  title: textSchema,
  body: textSchema,
  isExcludedFromBook: flagSchema,
  ...timestampFields,
});

export const diaryPhotoSchema = z.object({
  id: idSchema,
  entryId: idSchema,
  kind: z.enum(['ultrasound', 'belly', 'other']),
  fileName: z.string().min(1),
  width: z.int().positive(),
  height: z.int().positive(),
  order: z
    .int()
    .min(0)
    .max(MAX_PHOTOS_PER_ENTRY - 1),
  /** Identifies the picked original, so that an import by date can skip it. */
  sourceFingerprint: createOptionalSchema(textSchema),
});

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
export type DiaryPhoto = z.infer<typeof diaryPhotoSchema>;
export type PhotoKind = DiaryPhoto['kind'];

export const ENTRY_TYPE: RecordType<DiaryEntry> = {
  name: 'diary_entry',
  schema: diaryEntrySchema,
  orderBy: 'date, createdAt, id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# entry', other: '# entries' }),
};

export const PHOTO_TYPE: RecordType<DiaryPhoto> = {
  name: 'diary_photo',
  schema: diaryPhotoSchema,
  parent: { column: 'entryId', type: ENTRY_TYPE },
  orderBy: 'entryId, "order"',
  // A photo has no timestamp. `arrangeMergedPhotos` takes its kind and order from the newer entry.
  mergeRows: (localPhoto) => localPhoto,
  formatCount: (count) => plural(count, { one: '# photo', other: '# photos' }),
};
