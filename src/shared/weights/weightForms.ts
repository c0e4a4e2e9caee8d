import { t } from '@lingui/core/macro';
import { z } from 'zod';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { createDateSchema, createTextSchema } from '@/src/shared/forms/formRules';
import {
  createMeasureSchema,
  createOptionalMeasureSchema,
  type MeasureInput,
} from '@/src/shared/measures/measureInput';
import { HEIGHT_MEASURES, WEIGHT_MEASURES, type Measure } from '@/src/shared/measures/measures';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { Preferences } from '@/src/shared/settings/settings';
import type { WeightRecord } from './weightRecord';

export const MAX_WEIGHT_NOTE_LENGTH = 200;

type WeightFormInput = { date: IsoDate | null; value: MeasureInput; note: string };
type WeightFormOutput = Pick<WeightRecord, 'date' | 'value' | 'note'>;

type PrePregnancyFormInput = { heightCm: MeasureInput; prePregnancyWeightKg: MeasureInput };
export type PrePregnancyValues = Pick<Preferences, 'heightCm'> & Pick<Pregnancy, 'prePregnancyWeightKg'>;

export function createWeightFormSchema(
  measure: Measure,
  dueDate: IsoDate,
  storedWeight?: WeightRecord,
): z.ZodType<WeightFormOutput, WeightFormInput> {
  return z.object({
    date: createDateSchema(getRecordDateRange(dueDate), storedWeight?.date),
    value: createMeasureSchema(measure, storedWeight?.value),
    note: createTextSchema(MAX_WEIGHT_NOTE_LENGTH),
  });
}

/** The band needs both values, so the form takes both or neither. */
export function createPrePregnancyFormSchema(
  stored: PrePregnancyValues & Pick<Preferences, 'weightUnit'>,
): z.ZodType<PrePregnancyValues, PrePregnancyFormInput> {
  return z
    .object({
      heightCm: createOptionalMeasureSchema(HEIGHT_MEASURES[stored.weightUnit], stored.heightCm),
      prePregnancyWeightKg: createOptionalMeasureSchema(
        WEIGHT_MEASURES.mother[stored.weightUnit],
        stored.prePregnancyWeightKg,
      ),
    })
    .refine(({ heightCm, prePregnancyWeightKg }) => heightCm !== null || prePregnancyWeightKg === null, {
      path: ['heightCm'],
      error: t`Add your height too, or leave both empty.`,
    })
    .refine(({ heightCm, prePregnancyWeightKg }) => prePregnancyWeightKg !== null || heightCm === null, {
      path: ['prePregnancyWeightKg'],
      error: t`Add your weight too, or leave both empty.`,
    });
}
