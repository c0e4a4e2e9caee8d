import { runTransaction } from '@/src/shared/database/sql';
import type { Clock } from '@/src/shared/services/Clock';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { deleteDraft, upsertDraft } from './diaryDraftRepository';
import {
  areFormValuesEqual,
  isEntryEmpty,
  type DiaryFormValues,
  type EntryValues,
  type FormPhoto,
} from './diaryForm';
import type { PhotoKind } from './diaryRecords';
import { deleteEntry, upsertEntry } from './diaryRepository';
import { moveImageToPhotos, type ImportedImage } from './importPhoto';
import type { DiaryEdit } from './loadDiaryEdit';
import { writePendingPick } from './pendingPick';
import { clearPhotoCache } from './photoCache';
import { deleteUnreferencedPhotos } from './photoFiles';

interface EditedForm {
  getValues: () => DiaryFormValues;
  setPhotos: (photos: FormPhoto[]) => void;
}

/**
 * Every write of one open editor. A method that takes `database` is one storage operation. It reads the form when
 * it runs, not when it is queued, so an older write never replaces a newer one.
 */
export interface DiaryEditSession {
  /** True after a save, a delete or a discard. No draft is written from then on. */
  isEnded: () => boolean;
  /** Whether `values` are worth a draft. A new entry with only a date is not. */
  hasChanges: (values: DiaryFormValues) => boolean;
  /** Records where photos of type `kind` belong, so that one recovered after a kill finds its entry. */
  recordPendingPick: (kind: PhotoKind) => void;
  /** Stores the form as the draft, or deletes the draft when the form has no changes. */
  writeDraft: (database: SqlConnection) => Promise<void>;
  /** Moves `image` into the photo directory, and appends it to the draft and then to the form. Returns its id. */
  addPhoto: (database: SqlConnection, image: ImportedImage, kind: PhotoKind) => Promise<string | null>;
  saveEntry: (database: SqlConnection, values: EntryValues) => Promise<void>;
  deleteEntry: (database: SqlConnection) => Promise<void>;
  discardDraft: (database: SqlConnection) => Promise<void>;
  /** Deletes the files that the edit left unused. Runs when the editor unmounts, and keeps an unfinished draft. */
  cleanUpFiles: (database: SqlConnection) => Promise<void>;
}

export function createDiaryEditSession(
  { clock, fileSystem }: { clock: Clock; fileSystem: FileSystem },
  { pregnancyId, draftId, entryId, isEntryStored, baseRevision, baseValues, draftStatus }: DiaryEdit,
  form: EditedForm,
): DiaryEditSession {
  let isEnded = false;
  const editedFileNames = baseValues.photos.map(({ fileName }) => fileName);
  let entryPhotos = baseValues.photos;
  /** Null while the stored draft may differ from the form. */
  let writtenValues: DiaryFormValues | null = null;

  function hasChanges(values: DiaryFormValues): boolean {
    return isEntryStored ? !areFormValuesEqual(values, baseValues) : !isEntryEmpty(values);
  }

  async function writeValues(database: SqlConnection, values: DiaryFormValues): Promise<void> {
    if (isEnded || (writtenValues && areFormValuesEqual(values, writtenValues))) return;
    if (!hasChanges(values)) await deleteDraft(database, draftId);
    else
      await upsertDraft(database, { id: draftId, pregnancyId }, { ...values, baseRevision }, clock.getNow());
    writtenValues = values;
  }

  async function endWithWrite(
    database: SqlConnection,
    resultingPhotos: FormPhoto[],
    writeEntry: () => Promise<void>,
  ): Promise<void> {
    if (isEnded) return;
    await runTransaction(database, async () => {
      await writeEntry();
      await deleteDraft(database, draftId);
    });
    isEnded = true;
    entryPhotos = resultingPhotos;
  }

  /** A resumed draft may have dropped photos before this session began. */
  function mayHaveUnusedFiles(): boolean {
    const entryFileNames = entryPhotos.map(({ fileName }) => fileName);
    return draftStatus !== 'none' || editedFileNames.some((fileName) => !entryFileNames.includes(fileName));
  }

  return {
    isEnded: () => isEnded,
    hasChanges,
    recordPendingPick: (kind) =>
      writePendingPick(fileSystem, {
        destination: 'draft',
        pregnancyId,
        draftId,
        date: form.getValues().date,
        kind,
      }),
    writeDraft: (database) => writeValues(database, form.getValues()),
    async addPhoto(database, image, kind) {
      if (isEnded) return null;
      const photo = await moveImageToPhotos(fileSystem, image, kind);
      editedFileNames.push(photo.fileName);
      const values = form.getValues();
      await writeValues(database, { ...values, photos: [...values.photos, photo] });
      // The form is read again, because the user can delete a photo during the write.
      form.setPhotos([...form.getValues().photos, photo]);
      return photo.id;
    },
    saveEntry: (database, values) =>
      endWithWrite(database, values.photos, async () => {
        // A new `updatedAt` on an unchanged entry would win a merge against a real edit.
        if (isEntryStored && areFormValuesEqual(values, baseValues)) return;
        await upsertEntry(database, entryId, { ...values, pregnancyId }, clock.getNow());
      }),
    deleteEntry: (database) => endWithWrite(database, [], () => deleteEntry(database, entryId)),
    discardDraft(database) {
      isEnded = true;
      return deleteDraft(database, draftId);
    },
    async cleanUpFiles(database) {
      if (isEnded) clearPhotoCache(fileSystem);
      // It lists the whole photo directory on the JavaScript thread, which most saves do not need.
      if (mayHaveUnusedFiles()) await deleteUnreferencedPhotos(database, fileSystem);
    },
  };
}
