import { plural } from '@lingui/core/macro';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useSaveRecord } from '@/src/shared/database/useSaveRecord';
import { useStorageQuery, type StorageQuery } from '@/src/shared/database/useStorage';
import { useUndoableDelete } from '@/src/shared/database/useUndoableDelete';
import type { RowFields } from '@/src/shared/database/versionedRows';
import { WEIGHT_TYPE, type WeightRecord, type WeightSubject } from './weightRecord';
import { selectLatestWeight, selectWeights } from './weightRepository';

/** The prefix of every query that reads `weight_record`. */
export const WEIGHTS_KEY = ['weights'];

export function createWeightsQuery(subject: WeightSubject): StorageQuery<WeightRecord[]> {
  return {
    queryKey: [...WEIGHTS_KEY, subject, 'all'],
    selectData: (database) => selectWeights(database, subject),
  };
}

/** The data is sorted by date, earliest first. */
export function useWeights(subject: WeightSubject): UseQueryResult<WeightRecord[]> {
  return useStorageQuery(createWeightsQuery(subject));
}

export function useLatestWeight(subject: WeightSubject): UseQueryResult<WeightRecord | null> {
  return useStorageQuery({
    queryKey: [...WEIGHTS_KEY, subject, 'latest'],
    selectData: (database) => selectLatestWeight(database, subject),
  });
}

export function useSaveWeight(): UseMutationResult<void, Error, RowFields<WeightRecord>> {
  return useSaveRecord(WEIGHTS_KEY, WEIGHT_TYPE);
}

export function useDeleteWeight(): UseMutationResult<void, Error, WeightRecord> {
  return useUndoableDelete({
    queryKey: WEIGHTS_KEY,
    table: WEIGHT_TYPE,
    formatMessage: (count) => plural(count, { one: 'Weight deleted', other: '# weights deleted' }),
  });
}
