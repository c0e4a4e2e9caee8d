import { z } from 'zod';
import { sanitizeText } from '@/src/shared/i18n/textInput';

/**
 * The columns of stored records. They check no text length, decimal count or date window, so that the app accepts
 * all data that it once wrote. The form schemas hold those rules.
 */

export const textSchema = z.string().overwrite(sanitizeText);
export const idSchema = textSchema.min(1);
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());
export const timestampFields = { createdAt: timestampSchema, updatedAt: timestampSchema };

/** SQLite has no boolean type. */
export const flagSchema = z.literal([0, 1]).default(0);
export const timeSchema = z.iso.time({ precision: -1 });

/** A column that may be null, and absent from a file. */
export function createOptionalSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** The timestamp of a row whose own is unknown. It loses every merge. */
export const UNKNOWN_TIMESTAMP = '1970-01-01T00:00:00.000Z';
