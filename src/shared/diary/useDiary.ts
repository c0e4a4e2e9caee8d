import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useStorage } from '@/src/shared/database/useStorage';
import { getDefaultDate, type IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { usePregnancyQuery, type PregnancyQuery } from '@/src/shared/pregnancy/usePregnancyQuery';
import { selectDrafts, type DiaryDraft } from './diaryDraftRepository';
import type { DatedPhoto, DiaryEntryWithPhotos, PhotoFilter } from './diaryPhotos';
import { selectDatedPhotos, selectDiarySummaries, selectEntry, selectEntryTexts } from './diaryRepository';
import { buildSearchIndex, type SearchIndex } from './diarySearch';
import type { DiarySummary } from './diarySummary';
import { loadDiaryEdit, startNewEdit, type DiaryEdit } from './loadDiaryEdit';

export const DIARY_KEY = ['diary'];
export const DRAFTS_KEY = [...DIARY_KEY, 'drafts'];

export const SUMMARIES_QUERY: PregnancyQuery<DiarySummary[]> = {
  queryKey: [...DIARY_KEY, 'summaries'],
  selectData: selectDiarySummaries,
};

export const DRAFTS_QUERY: PregnancyQuery<DiaryDraft[]> = { queryKey: DRAFTS_KEY, selectData: selectDrafts };

/** Every entry, newest first. */
export function useDiarySummaries(): UseQueryResult<DiarySummary[]> {
  return usePregnancyQuery(SUMMARIES_QUERY);
}

export function createLatestSummaryQuery(today: IsoDate): PregnancyQuery<DiarySummary | null> {
  return {
    queryKey: [...DIARY_KEY, 'latest', today],
    selectData: async (database, pregnancyId) =>
      (await selectDiarySummaries(database, pregnancyId, { limit: 1, lastDate: today }))[0] ?? null,
  };
}

/** The data is null for an empty diary. */
export function useLatestDiarySummary(): UseQueryResult<DiarySummary | null> {
  return usePregnancyQuery(createLatestSummaryQuery(useToday()));
}

export function createEntryQuery(entryId: string): PregnancyQuery<DiaryEntryWithPhotos | null> {
  return {
    queryKey: [...DIARY_KEY, 'entry', entryId],
    selectData: (database) => selectEntry(database, entryId),
  };
}

/** The data is null for a missing entry. */
export function useDiaryEntry(entryId: string): UseQueryResult<DiaryEntryWithPhotos | null> {
  return usePregnancyQuery(createEntryQuery(entryId));
}

export function createDatedPhotosQuery(filter: PhotoFilter): PregnancyQuery<DatedPhoto[]> {
  return {
    queryKey: [...DIARY_KEY, 'photos', filter],
    selectData: (database, pregnancyId) => selectDatedPhotos(database, pregnancyId, filter),
  };
}

/** Oldest first. */
export function useDatedPhotos(filter: PhotoFilter): UseQueryResult<DatedPhoto[]> {
  return usePregnancyQuery(createDatedPhotosQuery(filter));
}

export function useDiarySearchIndex(): UseQueryResult<SearchIndex> {
  return usePregnancyQuery({
    queryKey: [...DIARY_KEY, 'searchIndex'],
    selectData: async (database, pregnancyId) =>
      buildSearchIndex(await selectEntryTexts(database, pregnancyId)),
  });
}

/** Refreshed when an editor closes. */
export function useDiaryDrafts(): UseQueryResult<DiaryDraft[]> {
  return usePregnancyQuery(DRAFTS_QUERY);
}

/** Reads once for each mounted editor: a cached result would be older than the draft. */
export function useDiaryEdit(entryId?: string, date?: IsoDate): UseQueryResult<DiaryEdit | null> {
  const storage = useStorage();
  const { id: pregnancyId, dueDate } = usePregnancy();
  const defaultDate = getDefaultDate(useToday(), getRecordDateRange(dueDate));
  return useQuery({
    queryKey: ['diaryEdit', useId()],
    queryFn: () =>
      storage.runOperation((database) =>
        loadDiaryEdit(database, { pregnancyId, entryId, date, defaultDate }),
      ),
    // A new entry needs nothing from the database.
    initialData: () => (entryId ? undefined : startNewEdit(pregnancyId, date ?? defaultDate)),
    gcTime: 0,
  });
}
