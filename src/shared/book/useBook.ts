import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useAllBabies } from '@/src/shared/babies/useBabies';
import type { BookDesign, BookDesignFields } from '@/src/shared/bookDesign/bookDesignRecord';
import { useStorageMutation } from '@/src/shared/database/useStorage';
import { useLocalClock } from '@/src/shared/dates/useToday';
import type { DatedPhoto } from '@/src/shared/diary/diaryPhotos';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { DIARY_KEY } from '@/src/shared/diary/useDiary';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { usePregnancyQuery, type PregnancyQuery } from '@/src/shared/pregnancy/usePregnancyQuery';
import { useServices } from '@/src/shared/services/useServices';
import { useSettings } from '@/src/shared/settings/useSettings';
import type { BookFront, BookPreferences } from './Book';
import { findCoverPhoto } from './bookPhotos';
import { selectBookRecords, type BookRecords } from './BookRecords';
import {
  selectBookDesigns,
  selectBookDiary,
  updateBookDesign,
  updateEntryExclusion,
  type BookDiary,
  type EntryExclusion,
} from './bookRepository';
import { buildBookFront } from './buildBook';

/** Under the diary's key, so that every change to an entry refreshes it. */
const BOOK_KEY = [...DIARY_KEY, 'book'];

export const BOOK_QUERY: PregnancyQuery<BookDiary & { bookDesigns: BookDesign[] }> = {
  queryKey: BOOK_KEY,
  selectData: async (database, pregnancyId) => ({
    ...(await selectBookDiary(database, pregnancyId)),
    bookDesigns: await selectBookDesigns(database, pregnancyId),
  }),
};

export interface OpenBook {
  /** Only the screens that show sections build them. */
  book: BookFront;
  records: BookRecords;
  preferences: BookPreferences;
  coverPhoto: DatedPhoto | null;
  /** Counts the entries that are left out too. */
  diaryEntryCount: number;
}

/** The open pregnancy's book, as an export would make it now. */
export function useBook(): Pick<UseQueryResult, 'error' | 'refetch'> & { data: OpenBook | undefined } {
  const { fileSystem } = useServices();
  const pregnancy = usePregnancy();
  const policy = usePregnancyPolicy();
  const babies = useAllBabies();
  const { weightUnit, babyDrawingVisible } = useSettings();
  const { uses24HourClock } = useLocalClock();
  const { data, error, refetch } = usePregnancyQuery(BOOK_QUERY);
  if (!data) return { data, error, refetch };

  const records = selectBookRecords({ ...data, pregnancies: [pregnancy], babies }, pregnancy.id);
  const preferences = { weightUnit, babyDrawingVisible, uses24HourClock };
  const coverPhoto = findCoverPhoto(records, policy);
  const hasCoverFile = coverPhoto && fileSystem.getFileSize(getPhotoUri(fileSystem, coverPhoto.fileName)) > 0;
  const openBook = {
    book: buildBookFront(records),
    records,
    preferences,
    coverPhoto: hasCoverFile ? coverPhoto : null,
    diaryEntryCount: data.entries.length,
  };
  return { data: openBook, error, refetch };
}

export function useUpdateBookDesign(): UseMutationResult<void, Error, Partial<BookDesignFields>> {
  const { clock } = useServices();
  const { id } = usePregnancy();
  return useStorageMutation([BOOK_KEY], (database, changes) =>
    updateBookDesign(database, id, changes, clock.getNow()),
  );
}

export function useUpdateEntryExclusion(): UseMutationResult<void, Error, EntryExclusion> {
  const { clock } = useServices();
  return useStorageMutation([DIARY_KEY], (database, exclusion) =>
    updateEntryExclusion(database, exclusion, clock.getNow()),
  );
}
