import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { usePrefetch, useStorageQuery, type StorageQuery } from '@/src/shared/database/useStorage';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { usePregnancy } from './usePregnancy';

/** A query for the records of one pregnancy. */
export interface PregnancyQuery<Data> {
  queryKey: QueryKey;
  selectData: (database: SqlConnection, pregnancyId: string) => Promise<Data>;
}

export function scopeQuery<Data>(
  { queryKey, selectData }: PregnancyQuery<Data>,
  pregnancyId: string,
): StorageQuery<Data> {
  return {
    queryKey: [...queryKey, pregnancyId],
    selectData: (database) => selectData(database, pregnancyId),
  };
}

/** Runs `query` for the open pregnancy. */
export function usePregnancyQuery<Data>(query: PregnancyQuery<Data>): UseQueryResult<Data> {
  return useStorageQuery(scopeQuery(query, usePregnancy().id));
}

/** Like `usePrefetch`, for the open pregnancy. */
export function usePregnancyPrefetch(): (query: PregnancyQuery<unknown>) => void {
  const prefetchQuery = usePrefetch();
  const { id } = usePregnancy();
  return (query) => prefetchQuery(scopeQuery(query, id));
}
