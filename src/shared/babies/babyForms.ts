import type { z } from 'zod';
import { createTextSchema } from '@/src/shared/forms/formRules';

const MAX_NAME_LENGTH = 40;

/** An empty name is stored as null. */
export function createNameSchema(): z.ZodType<string | null, string> {
  return createTextSchema(MAX_NAME_LENGTH).transform((name) => name.trim() || null);
}
