import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext } from 'react';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { AppStorage } from './AppStorage';

export const StorageContext = createContext<AppStorage | null>(null);

export function useStorage(): AppStorage {
  return useRequiredContext(StorageContext, 'StorageContext');
}

export interface StorageQuery<Data> {
  queryKey: QueryKey;
  selectData: (database: SqlConnection) => Promise<Data>;
}

export function buildQueryOptions<Data>(
  storage: AppStorage,
  { queryKey, selectData }: StorageQuery<Data>,
): { queryKey: QueryKey; queryFn: () => Promise<Data> } {
  return { queryKey, queryFn: () => storage.runOperation(selectData) };
}

/** Caches the result of `selectData` under `queryKey` until a mutation invalidates it. */
export function useStorageQuery<Data>(query: StorageQuery<Data>): UseQueryResult<Data> {
  return useQuery(buildQueryOptions(useStorage(), query));
}

/** Returns a function that starts to load a query. Call it as a finger touches the control that opens the query's screen. */
export function usePrefetch(): (query: StorageQuery<unknown>) => void {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return (query) => void queryClient.prefetchQuery(buildQueryOptions(storage, query));
}

/** The mutation settles only after the mounted queries under `invalidatedKeys` hold the new data. */
export function useStorageMutation<Input, Result = void>(
  invalidatedKeys: QueryKey[],
  writeData: (database: SqlConnection, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => storage.runOperation((database) => writeData(database, input)),
    onSuccess: () =>
      Promise.all(invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}
