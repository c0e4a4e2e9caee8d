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
import { mergeVersionedRows, type RowFields } from '@/src/shared/database/versionedRows';
import { getSingletonId } from '@/src/shared/pregnancy/pregnancyRecord';

const bookDesignSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  /** Empty selects the default title. */
  title: textSchema,
  dedication: textSchema,
  /** Null, or the id of a photo that is no longer in the book, selects the default photo. */
  coverPhotoId: createOptionalSchema(idSchema),
  isCoverPhotoExcluded: flagSchema,
  /** Null follows the setting `babyDrawingVisible`. */
  areDrawingsExcluded: createOptionalSchema(z.literal([0, 1])),
  isBellySequenceExcluded: flagSchema,
  isBirthPageExcluded: flagSchema,
  ...timestampFields,
});

export type BookDesign = z.infer<typeof bookDesignSchema>;

export type BookDesignFields = RowFields<BookDesign>;

export const BOOK_DESIGN_TYPE: RecordType<BookDesign> = {
  name: 'book_design',
  schema: bookDesignSchema,
  isDetail: true,
  orderBy: 'id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# book design', other: '# book designs' }),
};

/** A pregnancy has no row until the user changes a choice, so this returns the defaults for a missing one. */
export function getBookDesignFields(designs: readonly BookDesign[], pregnancyId: string): BookDesignFields {
  const id = getSingletonId(pregnancyId, 'book');
  const design = designs.find((candidate) => candidate.id === id);
  if (design) {
    const { createdAt, updatedAt, ...fields } = design;
    return fields;
  }
  return {
    id,
    pregnancyId,
    title: '',
    dedication: '',
    coverPhotoId: null,
    isCoverPhotoExcluded: 0,
    areDrawingsExcluded: null,
    isBellySequenceExcluded: 0,
    isBirthPageExcluded: 0,
  };
}
