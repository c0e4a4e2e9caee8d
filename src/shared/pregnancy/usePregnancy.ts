import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import { v4 as createUuid } from 'uuid';
import { useStorageMutation, useStorageQuery } from '@/src/shared/database/useStorage';
import { saveVersionedRow } from '@/src/shared/database/versionedRows';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import { useServices } from '@/src/shared/services/useServices';
import type { Dating } from './dating';
import { getPregnancyPolicy, type PregnancyPolicy } from './pregnancyPolicy';
import { PREGNANCY_TABLE, type Pregnancy } from './pregnancyRecord';
import { selectPregnancy } from './pregnancyRepository';

export const PREGNANCY_KEY = ['pregnancy'];

export const PregnancyContext = createContext<Pregnancy | null>(null);

/** The data is null before Setup. */
export function usePregnancyQuery(): UseQueryResult<Pregnancy | null> {
  return useStorageQuery({ queryKey: PREGNANCY_KEY, selectData: selectPregnancy });
}

/** Returns the pregnancy on a screen that exists only after Setup. */
export function usePregnancy(): Pregnancy {
  return useRequiredContext(PregnancyContext, 'PregnancyContext');
}

export function usePregnancyPolicy(): PregnancyPolicy {
  return getPregnancyPolicy(usePregnancy());
}

/** Creates the pregnancy or changes its due date. A null `lmpDate` keeps the stored last period. */
export function useSaveDating(): UseMutationResult<void, Error, Dating> {
  const { clock } = useServices();
  return useStorageMutation([PREGNANCY_KEY], async (database, dating) => {
    const stored = await selectPregnancy(database);
    const fields = {
      ...(stored ?? { id: createUuid(), endDate: null, outcome: null }),
      ...dating,
      lmpDate: dating.lmpDate ?? stored?.lmpDate ?? null,
    };
    await saveVersionedRow(database, PREGNANCY_TABLE, fields, clock.getNow());
  });
}
