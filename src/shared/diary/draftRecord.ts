import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import {
  dateSchema,
  flagSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from '@/src/shared/database/columnSchemas';
import { isJson } from '@/src/shared/database/isJson';
import type { RecordType } from '@/src/shared/database/RecordType';
import { formPhotoSchema, type DiaryFormValues, type FormPhoto } from './diaryForm';

/** Parsing supplies the fields that a version 1 draft lacks. */
export const draftContentSchema = z.looseObject({
  date: dateSchema.nullable(),
  title: textSchema,
  body: textSchema,
  isExcludedFromBook: flagSchema,
  photos: z.array(formPhotoSchema),
  /** The revision of the stored entry when the draft began, or null for a new entry. */
  baseRevision: z.string().nullable(),
});

export interface DraftContent extends DiaryFormValues {
  baseRevision: string | null;
}

const draftSchema = z.object({
  /** The id of the entry that the draft edits, or that saving it will create. */
  id: idSchema,
  pregnancyId: idSchema,
  /** `DraftContent` as JSON. */
  content: z
    .string()
    .refine((text) => isJson(text) && draftContentSchema.safeParse(JSON.parse(text)).success),
  updatedAt: timestampSchema,
});

export type DraftRow = z.infer<typeof draftSchema>;

export function parseDraftContent({ content }: DraftRow): DraftContent {
  return JSON.parse(content) as DraftContent;
}

export function replaceDraftPhotos(draft: DraftRow, photos: FormPhoto[]): DraftRow {
  return { ...draft, content: JSON.stringify({ ...parseDraftContent(draft), photos }) };
}

/** Returns the newer draft, with the photos of both. A photo that both have keeps its local file. */
function mergeDrafts(localDraft: DraftRow, incomingDraft: DraftRow): DraftRow {
  const localPhotos = parseDraftContent(localDraft).photos;
  const addedPhotos = parseDraftContent(incomingDraft).photos.filter(
    ({ id }) => !localPhotos.some((photo) => photo.id === id),
  );
  const newerDraft = incomingDraft.updatedAt > localDraft.updatedAt ? incomingDraft : localDraft;
  return replaceDraftPhotos(newerDraft, [...localPhotos, ...addedPhotos]);
}

export const DRAFT_TYPE: RecordType<DraftRow> = {
  name: 'diary_draft',
  schema: draftSchema,
  orderBy: 'updatedAt, id',
  mergeRows: mergeDrafts,
  formatCount: (count) => plural(count, { one: '# draft', other: '# drafts' }),
};
