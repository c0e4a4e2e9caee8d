import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { upsertRows } from '@/src/shared/database/sql';
import { useStorageMutation, useStorageQuery, type StorageQuery } from '@/src/shared/database/useStorage';
import { getNextTimestamps, type RowFields } from '@/src/shared/database/versionedRows';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import { useServices } from '@/src/shared/services/useServices';
import { storeRegionalUnit } from '@/src/shared/settings/regionalUnit';
import { SETTINGS_KEY } from '@/src/shared/settings/useSettings';
import type { Dating } from './dating';
import { getPregnancyPolicy, type PregnancyPolicy, type PregnancyStatus } from './pregnancyPolicy';
import { createPregnancy, PREGNANCY_TYPE, type Pregnancy } from './pregnancyRecord';
import { selectPregnancies, updatePregnancy } from './pregnancyRepository';

export const PREGNANCIES_KEY = ['pregnancies'];

/** The pregnancy that every screen shows. */
export type OpenPregnancy = Pregnancy & Required<PregnancyStatus>;

export const PregnancyContext = createContext<OpenPregnancy | null>(null);

export const PREGNANCIES_QUERY: StorageQuery<Pregnancy[]> = {
  queryKey: PREGNANCIES_KEY,
  selectData: selectPregnancies,
};

/** The data is sorted by due date, and is empty before Setup. */
export function usePregnancies(): UseQueryResult<Pregnancy[]> {
  return useStorageQuery(PREGNANCIES_QUERY);
}

/** Returns the open pregnancy, on a screen that exists only after Setup. */
export function usePregnancy(): OpenPregnancy {
  return useRequiredContext(PregnancyContext, 'PregnancyContext');
}

export function usePregnancyPolicy(): PregnancyPolicy {
  return getPregnancyPolicy(usePregnancy());
}

/** The new pregnancy becomes the open one, since its due date must be the latest. */
export function useCreatePregnancy(): UseMutationResult<void, Error, Dating> {
  const { clock, locale } = useServices();
  // A second tap on Save must not add a second pregnancy.
  const [id] = useState(() => createUuid());
  return useStorageMutation([SETTINGS_KEY, PREGNANCIES_KEY], async (database, dating) => {
    const isNewInstall = (await selectPregnancies(database)).length === 0;
    if (isNewInstall) await storeRegionalUnit(database, locale.getRegionCode());
    const pregnancy = createPregnancy({ id, ...dating, ...getNextTimestamps(null, clock.getNow()) });
    await upsertRows(database, PREGNANCY_TYPE, [pregnancy]);
  });
}

export function useUpdatePregnancy(): UseMutationResult<void, Error, Partial<RowFields<Pregnancy>>> {
  const { clock } = useServices();
  const { id } = usePregnancy();
  return useStorageMutation([PREGNANCIES_KEY], (database, changes) =>
    updatePregnancy(database, id, changes, clock.getNow()),
  );
}
