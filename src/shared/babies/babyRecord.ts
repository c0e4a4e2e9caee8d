import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import {
  createOptionalSchema,
  idSchema,
  textSchema,
  timeSchema,
  timestampFields,
} from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows, type RowFields } from '@/src/shared/database/versionedRows';
import { getSingletonId, type Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';

export const babyNumberSchema = z.literal([1, 2]);

export type BabyNumber = z.infer<typeof babyNumberSchema>;

/** The birth fields stay when a birth is undone, so recording it again finds them. */
const babySchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  babyNumber: babyNumberSchema,
  name: createOptionalSchema(textSchema),
  birthTime: createOptionalSchema(timeSchema),
  birthWeightGrams: createOptionalSchema(z.number().positive()),
  birthLengthCm: createOptionalSchema(z.number().positive()),
  ...timestampFields,
});

export type Baby = z.infer<typeof babySchema>;

export type BabyFields = RowFields<Baby>;

export const BABY_TYPE: RecordType<Baby> = {
  name: 'baby',
  schema: babySchema,
  isDetail: true,
  orderBy: 'pregnancyId, babyNumber',
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# name or birth record', other: '# name or birth records' }),
};

const BABY_NUMBERS = { first: [1], second: [2], both: [1, 2] } as const;

export function getActiveBabyNumbers({
  activeBabies,
}: Pick<Pregnancy, 'activeBabies'>): readonly [BabyNumber, ...BabyNumber[]] {
  return BABY_NUMBERS[activeBabies ?? 'first'];
}

export function hasTwins({ activeBabies }: Pick<Pregnancy, 'activeBabies'>): boolean {
  return activeBabies === 'both';
}

/** A baby has no row until the user enters something, so this returns empty fields for a missing one. */
export function getBabyFields(
  babies: readonly Baby[],
  pregnancyId: string,
  babyNumber: BabyNumber,
): BabyFields {
  const id = getSingletonId(pregnancyId, `baby${babyNumber}`);
  const emptyFields = {
    id,
    pregnancyId,
    babyNumber,
    name: null,
    birthTime: null,
    birthWeightGrams: null,
    birthLengthCm: null,
  };
  return babies.find((baby) => baby.id === id) ?? emptyFields;
}

/** Returns the pregnancy's one baby, or its twins. */
export function listActiveBabies(babies: readonly Baby[], pregnancy: Pregnancy): BabyFields[] {
  return getActiveBabyNumbers(pregnancy).map((babyNumber) => getBabyFields(babies, pregnancy.id, babyNumber));
}
