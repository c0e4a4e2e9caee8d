import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useStorage, useStorageQuery } from '@/src/shared/database/useStorage';
import { clampDate, type IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { selectDrafts, type DiaryDraft } from './diaryDraftRepository';
import type { DatedPhoto, DiaryEntryWithPhotos, PhotoFilter } from './diaryPhotos';
import type { PhotoKind } from './diaryRecords';
import {
  selectDatedPhotos,
  selectDiarySummaries,
  selectEntry,
  selectEntryTexts,
  selectStoredPhotoKinds,
} from './diaryRepository';
import { buildSearchIndex, type SearchIndex } from './diarySearch';
import type { DiarySummary } from './diarySummary';
import { loadDiaryEdit, type DiaryEdit } from './loadDiaryEdit';

export const DIARY_KEY = ['diary'];
export const DRAFTS_KEY = [...DIARY_KEY, 'drafts'];

/** Every entry, newest first. */
export function useDiarySummaries(): UseQueryResult<DiarySummary[]> {
  return useStorageQuery([...DIARY_KEY, 'summaries'], (database) => selectDiarySummaries(database));
}

/** The data is null for an empty diary. */
export function useLatestDiarySummary(): UseQueryResult<DiarySummary | null> {
  return useStorageQuery(
    [...DIARY_KEY, 'latest'],
    async (database) => (await selectDiarySummaries(database, 1))[0] ?? null,
  );
}

/** The data is null for a missing entry. */
export function useDiaryEntry(entryId: string): UseQueryResult<DiaryEntryWithPhotos | null> {
  return useStorageQuery([...DIARY_KEY, 'entry', entryId], (database) => selectEntry(database, entryId));
}

/** Oldest first. */
export function useDatedPhotos(filter: PhotoFilter): UseQueryResult<DatedPhoto[]> {
  return useStorageQuery([...DIARY_KEY, 'photos', filter], (database) => selectDatedPhotos(database, filter));
}

/** The types that at least one stored photo has. */
export function useStoredPhotoKinds(): UseQueryResult<PhotoKind[]> {
  return useStorageQuery([...DIARY_KEY, 'photoKinds'], selectStoredPhotoKinds);
}

export function useDiarySearchIndex(): UseQueryResult<SearchIndex> {
  return useStorageQuery([...DIARY_KEY, 'searchIndex'], async (database) =>
    buildSearchIndex(await selectEntryTexts(database)),
  );
}

/** Refreshed when an editor closes. */
export function useDiaryDrafts(): UseQueryResult<DiaryDraft[]> {
  return useStorageQuery(DRAFTS_KEY, selectDrafts);
}

/** Reads once for each mounted editor: a cached result would be older than the draft. */
export function useDiaryEdit(entryId?: string, date?: IsoDate): UseQueryResult<DiaryEdit | null> {
  const storage = useStorage();
  const dateRange = getRecordDateRange(usePregnancy().dueDate);
  const defaultDate = clampDate(useToday(), dateRange);
  return useQuery({
    queryKey: ['diaryEdit', useId()],
    queryFn: () =>
      storage.runOperation((database) => loadDiaryEdit(database, { entryId, date, defaultDate })),
    gcTime: 0,
  });
}
