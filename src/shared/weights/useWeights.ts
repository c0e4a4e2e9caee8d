import { plural } from '@lingui/core/macro';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useActiveBabies } from '@/src/shared/babies/useBabies';
import { runTransaction } from '@/src/shared/database/sql';
import { useSaveRecord } from '@/src/shared/database/useSaveRecord';
import { useStorageMutation } from '@/src/shared/database/useStorage';
import { useUndoableDelete } from '@/src/shared/database/useUndoableDelete';
import type { RowFields } from '@/src/shared/database/versionedRows';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { updatePregnancy } from '@/src/shared/pregnancy/pregnancyRepository';
import { PREGNANCIES_KEY, usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { usePregnancyQuery, type PregnancyQuery } from '@/src/shared/pregnancy/usePregnancyQuery';
import { useServices } from '@/src/shared/services/useServices';
import { upsertSettings } from '@/src/shared/settings/settingsRepository';
import { SETTINGS_KEY } from '@/src/shared/settings/useSettings';
import { listShownBabyWeights, type ShownWeight } from './shownWeights';
import type { PrePregnancyValues } from './weightForms';
import { WEIGHT_TYPE, type WeightRecord, type WeightSubject } from './weightRecord';
import { selectLatestMotherWeight, selectWeights } from './weightRepository';

/** The prefix of every query that reads `weight_record`. */
export const WEIGHTS_KEY = ['weights'];

export function createWeightsQuery(subject: WeightSubject): PregnancyQuery<WeightRecord[]> {
  return {
    queryKey: [...WEIGHTS_KEY, subject, 'all'],
    selectData: (database, pregnancyId) => selectWeights(database, pregnancyId, subject),
  };
}

/** Every stored weight of `subject`, earliest first, also those that no screen shows. */
export function useStoredWeights(subject: WeightSubject): UseQueryResult<WeightRecord[]> {
  return usePregnancyQuery(createWeightsQuery(subject));
}

/** The weights that screens show, earliest first. */
export function useWeights(
  subject: WeightSubject,
): Pick<UseQueryResult<ShownWeight[]>, 'data' | 'error' | 'refetch'> {
  const pregnancy = usePregnancy();
  const babies = useActiveBabies();
  const { data, error, refetch } = useStoredWeights(subject);
  return {
    data: data && subject === 'baby' ? listShownBabyWeights(pregnancy, babies, data) : data,
    error,
    refetch,
  };
}

export function createLatestMotherWeightQuery(today: IsoDate): PregnancyQuery<WeightRecord | null> {
  return {
    queryKey: [...WEIGHTS_KEY, 'mother', 'latest', today],
    selectData: (database, pregnancyId) => selectLatestMotherWeight(database, pregnancyId, today),
  };
}

export function useLatestMotherWeight(): UseQueryResult<WeightRecord | null> {
  return usePregnancyQuery(createLatestMotherWeightQuery(useToday()));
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

/** The height is a setting, and the starting weight belongs to the pregnancy. */
export function useSavePrePregnancyValues(): UseMutationResult<void, Error, PrePregnancyValues> {
  const { clock } = useServices();
  const { id } = usePregnancy();
  return useStorageMutation([SETTINGS_KEY, PREGNANCIES_KEY], (database, { heightCm, prePregnancyWeightKg }) =>
    runTransaction(database, async () => {
      await upsertSettings(database, { heightCm });
      await updatePregnancy(database, id, { prePregnancyWeightKg }, clock.getNow());
    }),
  );
}
