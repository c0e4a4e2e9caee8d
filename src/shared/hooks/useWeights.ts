import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { WeightRecord, WeightSubject } from '@/src/shared/domain/records';
import {
  deleteWeight,
  selectLatestWeight,
  selectWeights,
  upsertWeight,
} from '@/src/shared/storage/weightRepository';
import { useStorageMutation, useStorageQuery } from './useStorage';
import { useUndoableDelete } from './useUndoableDelete';

/** The prefix of every query that reads `weight_record`. */
export const WEIGHTS_KEY = ['weights'];

/** The data is sorted by date, earliest first. */
export function useWeights(subject: WeightSubject): UseQueryResult<WeightRecord[]> {
  return useStorageQuery([...WEIGHTS_KEY, subject, 'all'], (database) => selectWeights(database, subject));
}

export function useLatestWeight(subject: WeightSubject): UseQueryResult<WeightRecord | null> {
  return useStorageQuery([...WEIGHTS_KEY, subject, 'latest'], (database) =>
    selectLatestWeight(database, subject),
  );
}

export function useSaveWeight(): UseMutationResult<void, Error, WeightRecord> {
  return useStorageMutation([WEIGHTS_KEY], upsertWeight);
}

export function useDeleteWeight(): UseMutationResult<void, Error, WeightRecord> {
  return useUndoableDelete({
    queryKey: WEIGHTS_KEY,
    deleteRow: deleteWeight,
    upsertRow: upsertWeight,
    message: 'Weight deleted',
  });
}
