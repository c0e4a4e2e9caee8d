import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStorageMutation } from '@/src/shared/database/useStorage';
import { isDateInRange } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { confirmSaveWithoutPhotos } from '@/src/shared/diary/confirmSaveWithoutPhotos';
import type { DiaryEdit } from '@/src/shared/diary/loadDiaryEdit';
import { DIARY_KEY } from '@/src/shared/diary/useDiary';
import { useDiaryForm } from '@/src/shared/diary/useDiaryForm';
import { useDraftGuard } from '@/src/shared/diary/useDraftGuard';
import { usePhotoImport } from '@/src/shared/diary/usePhotoImport';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import type { PhotoSource } from '@/src/shared/services/photoServices';
import type { BellyPhoto } from './bellyPhotos';

export interface BellyDraft {
  /** The photos added so far, oldest first. A library photo has the date on which it was taken. */
  newPhotos: BellyPhoto[];
  /** The one that Save keeps. It is the newest until the user selects another. */
  selectedPhoto: BellyPhoto | undefined;
  isBusy: boolean;
  /** A camera photo could not be stored, and waits for `retryImport`. */
  hasFailedPhoto: boolean;
  saveError: Error | null;
  addPhoto: (source: PhotoSource) => void;
  selectPhoto: (photoId: string) => void;
  retryImport: () => void;
  saveEntry: () => void;
}

/** A diary draft that holds only belly photos. Being a draft, it survives a kill, and asks before it is left. */
export function useBellyDraft(edit: DiaryEdit, onSaved: (photo: BellyPhoto) => void): BellyDraft {
  const pregnancy = usePregnancy();
  const today = useToday();
  const { form, session, hasChanges, draftError } = useDiaryForm(edit);
  const { progress, failedPhotos, takenDates, pickPhotos, retryFailedPhotos } = usePhotoImport(
    session,
    'belly',
  );
  const saveMutation = useStorageMutation([DIARY_KEY], session.saveEntry);
  const [draftDate, photos] = useWatch({ control: form.control, name: ['date', 'photos'] });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isImportUnfinished = progress !== null || failedPhotos.length > 0;

  const newPhotos = photos.map((photo): BellyPhoto => {
    const takenDate = takenDates[photo.id];
    const hasOwnDate = takenDate && isDateInRange(takenDate, getRecordDateRange(pregnancy.dueDate));
    const date = hasOwnDate ? takenDate : (draftDate ?? today);
    return { ...photo, entryId: edit.entryId, order: 0, date, pregnancy };
  });
  const selectedPhoto = newPhotos.find(({ id }) => id === selectedId) ?? newPhotos.at(-1);

  useDraftGuard(session, {
    hasChanges: hasChanges || isImportUnfinished,
    isDraftComplete: !draftError && !isImportUnfinished,
  });

  async function saveSelectedPhoto(): Promise<void> {
    if (!selectedPhoto) return;
    if (failedPhotos.length > 0 && !(await confirmSaveWithoutPhotos(failedPhotos.length))) return;
    saveMutation.mutate(
      {
        ...form.getValues(),
        date: selectedPhoto.date,
        photos: photos.filter(({ id }) => id === selectedPhoto.id),
      },
      { onSuccess: () => onSaved(selectedPhoto) },
    );
  }

  return {
    newPhotos,
    selectedPhoto,
    isBusy: progress !== null || saveMutation.isPending,
    hasFailedPhoto: failedPhotos.length > 0,
    saveError: saveMutation.error,
    addPhoto(source) {
      // The screen can have been open since an earlier day.
      form.setValue('date', today);
      setSelectedId(null);
      pickPhotos(source, 1);
    },
    selectPhoto: setSelectedId,
    retryImport: () => void retryFailedPhotos(),
    saveEntry: () => void saveSelectedPhoto(),
  };
}
