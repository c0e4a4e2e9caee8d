import { z } from 'zod';
import { createTextSchema } from '@/src/shared/forms/formRules';
import type { BookDesign } from './bookDesignRecord';

export const MAX_BOOK_TITLE_LENGTH = 60;
export const MAX_DEDICATION_LENGTH = 400;

type BookTitleValues = Pick<BookDesign, 'title' | 'dedication'>;

export function createBookTitleSchema(): z.ZodType<BookTitleValues, BookTitleValues> {
  return z.object({
    title: createTextSchema(MAX_BOOK_TITLE_LENGTH).trim(),
    dedication: createTextSchema(MAX_DEDICATION_LENGTH).trim(),
  });
}
