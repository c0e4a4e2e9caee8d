import { plural } from '@lingui/core/macro';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useSaveRecord } from '@/src/shared/database/useSaveRecord';
import { useUndoableDelete } from '@/src/shared/database/useUndoableDelete';
import type { RowFields } from '@/src/shared/database/versionedRows';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { usePregnancyQuery, type PregnancyQuery } from '@/src/shared/pregnancy/usePregnancyQuery';
import { BLOOD_PRESSURE_TYPE, type BloodPressure } from './bloodPressureRecord';
import { selectBloodPressures, selectLatestBloodPressure } from './bloodPressureRepository';

/** The prefix of every query that reads `blood_pressure`. */
export const BLOOD_PRESSURES_KEY = ['bloodPressures'];

export const BLOOD_PRESSURES_QUERY: PregnancyQuery<BloodPressure[]> = {
  queryKey: [...BLOOD_PRESSURES_KEY, 'all'],
  selectData: selectBloodPressures,
};

/** Every reading, earliest first. */
export function useBloodPressures(): UseQueryResult<BloodPressure[]> {
  return usePregnancyQuery(BLOOD_PRESSURES_QUERY);
}

export function createLatestBloodPressureQuery(today: IsoDate): PregnancyQuery<BloodPressure | null> {
  return {
    queryKey: [...BLOOD_PRESSURES_KEY, 'latest', today],
    selectData: (database, pregnancyId) => selectLatestBloodPressure(database, pregnancyId, today),
  };
}

export function useLatestBloodPressure(): UseQueryResult<BloodPressure | null> {
  return usePregnancyQuery(createLatestBloodPressureQuery(useToday()));
}

export function useSaveBloodPressure(): UseMutationResult<void, Error, RowFields<BloodPressure>> {
  return useSaveRecord(BLOOD_PRESSURES_KEY, BLOOD_PRESSURE_TYPE);
}

export function useDeleteBloodPressure(): UseMutationResult<void, Error, BloodPressure> {
  return useUndoableDelete({
    queryKey: BLOOD_PRESSURES_KEY,
    table: BLOOD_PRESSURE_TYPE,
    formatMessage: (count) => plural(count, { one: 'Reading deleted', other: '# readings deleted' }),
  });
}
