import { plural } from '@lingui/core/macro';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useSaveRecord } from '@/src/shared/database/useSaveRecord';
import { useUndoableDelete } from '@/src/shared/database/useUndoableDelete';
import type { RowFields } from '@/src/shared/database/versionedRows';
import { usePregnancyQuery, type PregnancyQuery } from '@/src/shared/pregnancy/usePregnancyQuery';
import { SAVED_DATE_TYPE, type SavedDate } from './savedDateRecord';
import { selectSavedDates } from './savedDateRepository';

const SAVED_DATES_KEY = ['savedDates'];

export const SAVED_DATES_QUERY: PregnancyQuery<SavedDate[]> = {
  queryKey: SAVED_DATES_KEY,
  selectData: selectSavedDates,
};

export function useSavedDates(): UseQueryResult<SavedDate[]> {
  return usePregnancyQuery(SAVED_DATES_QUERY);
}

export function useUpsertSavedDate(): UseMutationResult<void, Error, RowFields<SavedDate>> {
  return useSaveRecord(SAVED_DATES_KEY, SAVED_DATE_TYPE);
}

export function useDeleteSavedDate(): UseMutationResult<void, Error, SavedDate> {
  return useUndoableDelete({
    queryKey: SAVED_DATES_KEY,
    table: SAVED_DATE_TYPE,
    formatMessage: (count) => plural(count, { one: 'Date deleted', other: '# dates deleted' }),
  });
}
