/**
 * Stored records. These schemas check no text length, decimal count or date window, so that the app accepts
 * all data that it once wrote. The form schemas hold those rules.
 */
import { z } from 'zod';
import { sanitizeText } from './text';

export const MAX_PHOTOS_PER_ENTRY = 6;

/** The timestamp of a weight that was stored without one. It loses every merge. */
const UNKNOWN_TIMESTAMP = '1970-01-01T00:00:00.000Z';

const textSchema = z.string().overwrite(sanitizeText);
const idSchema = textSchema.min(1);
const dateSchema = z.iso.date();
const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());
const timestampFields = { createdAt: timestampSchema, updatedAt: timestampSchema };

export const pregnancySchema = z
  .object({
    id: idSchema,
    dueDate: dateSchema,
    basis: z.enum(['dueDate', 'lmp']),
    lmpDate: dateSchema.nullable().default(null),
    endDate: dateSchema.nullable().default(null),
    outcome: z.enum(['birth', 'ended']).nullable().default(null),
    ...timestampFields,
  })
  .refine(({ endDate, outcome }) => (endDate === null) === (outcome === null), {
    error: 'endDate and outcome must be both null or both set',
  });

export const diaryEntrySchema = z.object({
  id: idSchema,
  date: dateSchema,
  title: textSchema,
  body: textSchema,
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
});

export const weightRecordSchema = z.object({
  id: idSchema,
  subject: z.enum(['mother', 'baby']),
  date: dateSchema,
  /** Kilograms for the mother, grams for the baby. */
  value: z.number().positive(),
  note: textSchema,
  createdAt: timestampSchema.default(UNKNOWN_TIMESTAMP),
  updatedAt: timestampSchema.default(UNKNOWN_TIMESTAMP),
});

export const clinicAppointmentSchema = z.object({
  id: idSchema,
  date: dateSchema,
  time: z.iso.time({ precision: -1 }).nullable(),
  title: textSchema,
  note: textSchema,
  ...timestampFields,
});

export type Pregnancy = z.infer<typeof pregnancySchema>;
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
export type DiaryPhoto = z.infer<typeof diaryPhotoSchema>;
export type PhotoKind = DiaryPhoto['kind'];
export type WeightRecord = z.infer<typeof weightRecordSchema>;
export type WeightSubject = WeightRecord['subject'];
export type ClinicAppointment = z.infer<typeof clinicAppointmentSchema>;
