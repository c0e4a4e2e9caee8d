import { t } from '@lingui/core/macro';
import { z } from 'zod';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { createDateSchema, createTextSchema } from '@/src/shared/forms/formRules';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { diaryPhotoSchema, MAX_PHOTOS_PER_ENTRY, type DiaryEntry } from './diaryRecords';

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 5000;

/** Its order is its index in the form's `photos`. */
export const formPhotoSchema = diaryPhotoSchema.omit({ entryId: true, order: true });

export type FormPhoto = z.infer<typeof formPhotoSchema>;

export interface DiaryFormValues {
  /** Null until the user picks one, when today is outside the allowed range. */
  date: IsoDate | null;
  title: string;
  body: string;
  isExcludedFromBook: DiaryEntry['isExcludedFromBook'];
  photos: FormPhoto[];
}

/** The values of a valid form. */
export interface EntryValues extends DiaryFormValues {
  date: IsoDate;
}

export const BLANK_ENTRY_FIELDS = { title: '', body: '', isExcludedFromBook: 0 } as const;

export function isEntryEmpty({
  title,
  body,
  photos,
}: Pick<DiaryFormValues, 'title' | 'body' | 'photos'>): boolean {
  return photos.length === 0 && `${title}${body}`.trim() === '';
}

export function createDiaryFormSchema(
  dueDate: IsoDate,
  storedDate: IsoDate | null,
): z.ZodType<EntryValues, DiaryFormValues> {
  return z
    .object({
      date: createDateSchema(getRecordDateRange(dueDate), storedDate),
      title: createTextSchema(MAX_TITLE_LENGTH),
      body: createTextSchema(MAX_BODY_LENGTH),
      isExcludedFromBook: z.literal([0, 1]),
      photos: z.array(z.custom<FormPhoto>()).max(MAX_PHOTOS_PER_ENTRY, {
        error: t`An entry holds up to ${MAX_PHOTOS_PER_ENTRY} photos. Remove some to save.`,
      }),
    })
    .refine((values) => !isEntryEmpty(values), {
      path: ['body'],
      error: t`Add a title, a few words or a photo.`,
    });
}

export function areFormValuesEqual(first: DiaryFormValues, second: DiaryFormValues): boolean {
  return (
    first.date === second.date &&
    first.title === second.title &&
    first.body === second.body &&
    first.isExcludedFromBook === second.isExcludedFromBook &&
    first.photos.length === second.photos.length &&
    first.photos.every(
      ({ id, kind }, index) => id === second.photos[index]?.id && kind === second.photos[index].kind,
    )
  );
}

/** Returns `photos` with `photo` at `index`, moving it if it is already there. */
export function insertPhoto(photos: readonly FormPhoto[], photo: FormPhoto, index: number): FormPhoto[] {
  const otherPhotos = photos.filter(({ id }) => id !== photo.id);
  return [...otherPhotos.slice(0, index), photo, ...otherPhotos.slice(index)];
}
