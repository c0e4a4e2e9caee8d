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
