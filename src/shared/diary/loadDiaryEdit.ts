import { v4 as createUuid } from 'uuid';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { selectDrafts, type DiaryDraft } from './diaryDraftRepository';
import { BLANK_ENTRY_FIELDS, type DiaryFormValues, type FormPhoto } from './diaryForm';
import type { DiaryEntryWithPhotos } from './diaryPhotos';
import { selectEntry, selectPhotosById } from './diaryRepository';

/** What the editor starts from, and where it writes. */
export interface DiaryEdit {
  pregnancyId: string;
  draftId: string;
  /** The entry that Save writes. It differs from `draftId` only for a conflicting draft. */
  entryId: string;
  isEntryStored: boolean;
  baseRevision: string | null;
  /** The values that count as unchanged. */
  baseValues: DiaryFormValues;
  initialValues: DiaryFormValues;
  /** A draft conflicts when a restore changed its entry. Saving it creates a second entry. */
  draftStatus: 'none' | 'resumed' | 'conflicting';
}

interface EditRequest {
  pregnancyId: string;
  entryId?: string;
  date?: IsoDate;
  /** The date of a new entry when `date` is not given. */
  defaultDate: IsoDate | null;
}

/** Merge can add photos without changing `updatedAt`. File names are left out, since a restore renames files. */
function getRevision({ updatedAt, photos }: DiaryEntryWithPhotos): string {
  return JSON.stringify([updatedAt, ...photos.map(({ id }) => id)]);
}

export function startNewEdit(pregnancyId: string, date: IsoDate | null, entryId = createUuid()): DiaryEdit {
  const values = { ...BLANK_ENTRY_FIELDS, date, photos: [] };
  return {
    pregnancyId,
    draftId: entryId,
    entryId,
    isEntryStored: false,
    baseRevision: null,
    baseValues: values,
    initialValues: values,
    draftStatus: 'none',
  };
}

function startStoredEdit(entry: DiaryEntryWithPhotos): DiaryEdit {
  const { id, date, title, body, isExcludedFromBook } = entry;
  const photos = entry.photos.map(({ entryId, order, ...photo }) => photo);
  const values = { date, title, body, isExcludedFromBook, photos };
  return {
    ...startNewEdit(entry.pregnancyId, date, id),
    isEntryStored: true,
    baseRevision: getRevision(entry),
    baseValues: values,
    initialValues: values,
  };
}

/** Points each photo at the file that a restore gave it, and leaves a photo with any other entry that holds it. */
async function reconcilePhotos(
  database: SqlConnection,
  photos: FormPhoto[],
  entryId: string,
): Promise<FormPhoto[]> {
  const storedPhotos = await selectPhotosById(
    database,
    photos.map(({ id }) => id),
  );
  return photos.flatMap((photo) => {
    const storedPhoto = storedPhotos.find(({ id }) => id === photo.id);
    if (!storedPhoto) return photo;
    return storedPhoto.entryId === entryId ? { ...photo, fileName: storedPhoto.fileName } : [];
  });
}

async function resumeDraft(
  database: SqlConnection,
  pregnancyId: string,
  draft: DiaryDraft,
): Promise<DiaryEdit> {
  const { id, date, title, body, isExcludedFromBook, baseRevision } = draft;
  const entry = await selectEntry(database, id);
  const isConflicting = entry !== null && getRevision(entry) !== baseRevision;
  const edit =
    entry && !isConflicting
      ? startStoredEdit(entry)
      : startNewEdit(pregnancyId, date, isConflicting ? createUuid() : id);
  const photos = await reconcilePhotos(database, draft.photos, edit.entryId);
  return {
    ...edit,
    draftId: id,
    baseRevision,
    initialValues: { date, title, body, isExcludedFromBook, photos },
    draftStatus: isConflicting ? 'conflicting' : 'resumed',
  };
}

/**
 * Starts a new entry, or with `entryId` resumes that draft or edits that entry. If `entryId` names neither, it starts
 * that entry on `date`, and without one returns null.
 */
export async function loadDiaryEdit(
  database: SqlConnection,
  { pregnancyId, entryId, date, defaultDate }: EditRequest,
): Promise<DiaryEdit | null> {
  if (!entryId) return startNewEdit(pregnancyId, date ?? defaultDate);
  const draft = (await selectDrafts(database, pregnancyId)).find(({ id }) => id === entryId);
  if (draft) return resumeDraft(database, pregnancyId, draft);
  const entry = await selectEntry(database, entryId);
  if (entry) return startStoredEdit(entry);
  return date ? startNewEdit(pregnancyId, date, entryId) : null;
}
