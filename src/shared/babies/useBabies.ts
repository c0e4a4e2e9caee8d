import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import { runTransaction } from '@/src/shared/database/sql';
import { useStorageMutation, useStorageQuery, type StorageQuery } from '@/src/shared/database/useStorage';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { updatePregnancy } from '@/src/shared/pregnancy/pregnancyRepository';
import { PREGNANCIES_KEY, usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import {
  getBabyFields,
  hasTwins,
  listActiveBabies,
  type Baby,
  type BabyFields,
  type BabyNumber,
} from './babyRecord';
import { saveBabies, selectBabies } from './babyRepository';
import { formatBabyLabel } from './babyText';

export const BABIES_KEY = ['babies'];

/** The babies of every pregnancy. They load with the pregnancies, so that no screen waits for a name. */
export const BabiesContext = createContext<Baby[] | null>(null);

export const BABIES_QUERY: StorageQuery<Baby[]> = { queryKey: BABIES_KEY, selectData: selectBabies };

export function useBabiesQuery(): UseQueryResult<Baby[]> {
  return useStorageQuery(BABIES_QUERY);
}

export function useAllBabies(): Baby[] {
  return useRequiredContext(BabiesContext, 'BabiesContext');
}

/** The open pregnancy's one baby, or its twins. */
export function useActiveBabies(): BabyFields[] {
  return listActiveBabies(useAllBabies(), usePregnancy());
}

/** Returns a function that names a baby of the open pregnancy. */
export function useBabyLabel(): (babyNumber: BabyNumber) => string {
  const pregnancy = usePregnancy();
  const babies = useAllBabies();
  return (babyNumber) =>
    formatBabyLabel(getBabyFields(babies, pregnancy.id, babyNumber), hasTwins(pregnancy));
}

interface BabiesInput extends Pick<Pregnancy, 'activeBabies'> {
  babies: BabyFields[];
}

export function useSaveBabies(): UseMutationResult<void, Error, BabiesInput> {
  const { clock } = useServices();
  const { id } = usePregnancy();
  return useStorageMutation([BABIES_KEY, PREGNANCIES_KEY], (database, { activeBabies, babies }) =>
    runTransaction(database, async () => {
      await updatePregnancy(database, id, { activeBabies }, clock.getNow());
      await saveBabies(database, babies, clock.getNow());
    }),
  );
}
