import { z } from 'zod';
import { createNameSchema } from '@/src/shared/babies/babyForms';
import type { BabyFields } from '@/src/shared/babies/babyRecord';
import type { ClockTime, IsoDate } from '@/src/shared/dates/calendarDate';
import {
  createMeasureInput,
  createOptionalMeasureSchema,
  type MeasureInput,
} from '@/src/shared/measures/measureInput';
import { BIRTH_LENGTH_MEASURES, WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import type { WeightUnit } from '@/src/shared/settings/settings';

interface BabyInput {
  name: string;
  birthTime: ClockTime | null;
  birthWeightGrams: MeasureInput;
  birthLengthCm: MeasureInput;
}

export interface BirthFormInput {
  endDate: IsoDate | null;
  babies: BabyInput[];
}

export interface BirthFormOutput {
  endDate: IsoDate;
  babies: BabyFields[];
}

export function createBabyInput(baby: BabyFields, weightUnit: WeightUnit): BabyInput {
  return {
    name: baby.name ?? '',
    birthTime: baby.birthTime,
    birthWeightGrams: createMeasureInput(WEIGHT_MEASURES.baby[weightUnit], baby.birthWeightGrams),
    birthLengthCm: createMeasureInput(BIRTH_LENGTH_MEASURES[weightUnit], baby.birthLengthCm),
  };
}

function createBabySchema(baby: BabyFields, weightUnit: WeightUnit): z.ZodType<BabyFields, BabyInput> {
  return z
    .object({
      name: createNameSchema(),
      birthTime: z.string().nullable(),
      birthWeightGrams: createOptionalMeasureSchema(WEIGHT_MEASURES.baby[weightUnit], baby.birthWeightGrams),
      birthLengthCm: createOptionalMeasureSchema(BIRTH_LENGTH_MEASURES[weightUnit], baby.birthLengthCm),
    })
    .transform((values) => ({ ...baby, ...values }));
}

export function createBirthFormSchema(
  dateSchema: z.ZodType<IsoDate, IsoDate | null>,
  babies: BabyFields[],
  weightUnit: WeightUnit,
): z.ZodType<BirthFormOutput, BirthFormInput> {
  const babySchemas = babies.map((baby) => createBabySchema(baby, weightUnit));
  // Each baby has its own stored values, and so its own schema.
  const babiesSchema = z.tuple(babySchemas as [z.ZodType<BabyFields, BabyInput>]) as z.ZodType<
    BabyFields[],
    BabyInput[]
  >;
  return z.object({ endDate: dateSchema, babies: babiesSchema });
}
