import type { UseQueryResult } from '@tanstack/react-query';
import type { DiarySummary } from '@/src/shared/domain/diarySummary';
import { selectDiarySummaries } from '@/src/shared/storage/diaryRepository';
import { useStorageQuery } from './useStorage';

const DIARY_KEY = ['diary'];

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
