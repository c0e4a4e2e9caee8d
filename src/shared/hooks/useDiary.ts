import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { PhotoKind } from '@/src/shared/diary/diaryRecords';
import { clampDate, type IsoDate } from '@/src/shared/domain/calendarDate';
import type { DatedPhoto, DiaryEntryWithPhotos, PhotoFilter } from '@/src/shared/domain/diaryPhotos';
import { buildSearchIndex, type SearchIndex } from '@/src/shared/domain/diarySearch';
import type { DiarySummary } from '@/src/shared/domain/diarySummary';
import { getRecordDateRange } from '@/src/shared/domain/gestation';
import { selectDrafts, type DiaryDraft } from '@/src/shared/storage/diaryDraftRepository';
import {
  selectDatedPhotos,
  selectDiarySummaries,
  selectEntry,
  selectEntryTexts,
  selectStoredPhotoKinds,
} from '@/src/shared/storage/diaryRepository';
import { loadDiaryEdit, type DiaryEdit } from '@/src/shared/storage/loadDiaryEdit';
import { usePregnancy } from './usePregnancy';
import { useStorage, useStorageQuery } from './useStorage';
import { useToday } from './useToday';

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
