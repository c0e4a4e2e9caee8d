import { plural, t } from '@lingui/core/macro';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { selectFirstRow } from '@/src/shared/database/sql';
import { useSaveRecord } from '@/src/shared/database/useSaveRecord';
import { useUndoableDelete } from '@/src/shared/database/useUndoableDelete';
import type { RowFields } from '@/src/shared/database/versionedRows';
import {
  createRecordsQuery,
  useOptimisticRecords,
  type OptimisticRecords,
} from '@/src/shared/pregnancy/useOptimisticRecords';
import { usePregnancyQuery } from '@/src/shared/pregnancy/usePregnancyQuery';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { CONTRACTION_TYPE, type Contraction } from './contractionRecord';
import { WATER_BREAK_TYPE, type WaterBreak } from './waterBreakRecord';

const CONTRACTIONS_KEY = ['contractions'];
const WATER_BREAK_KEY = ['waterBreak'];

export const CONTRACTIONS_QUERY = createRecordsQuery(CONTRACTIONS_KEY, CONTRACTION_TYPE);

export function useContractions(): OptimisticRecords<Contraction> {
  return useOptimisticRecords(CONTRACTIONS_QUERY, CONTRACTION_TYPE);
}

export function useSaveContraction(): UseMutationResult<void, Error, RowFields<Contraction>> {
  return useSaveRecord(CONTRACTIONS_KEY, CONTRACTION_TYPE);
}

export function useDeleteContraction(): UseMutationResult<void, Error, Contraction> {
  return useUndoableDelete({
    queryKey: CONTRACTIONS_KEY,
    table: CONTRACTION_TYPE,
    formatMessage: (count) => plural(count, { one: 'Contraction deleted', other: '# contractions deleted' }),
  });
}

function selectWaterBreak(database: SqlConnection, pregnancyId: string): Promise<WaterBreak | null> {
  return selectFirstRow(database, 'SELECT * FROM water_break WHERE pregnancyId = ?', [pregnancyId]);
}

export const WATER_BREAK_QUERY = { queryKey: WATER_BREAK_KEY, selectData: selectWaterBreak };

export function useWaterBreak(): UseQueryResult<WaterBreak | null> {
  return usePregnancyQuery(WATER_BREAK_QUERY);
}

export function useSaveWaterBreak(): UseMutationResult<void, Error, RowFields<WaterBreak>> {
  return useSaveRecord(WATER_BREAK_KEY, WATER_BREAK_TYPE);
}

export function useDeleteWaterBreak(): UseMutationResult<void, Error, WaterBreak> {
  return useUndoableDelete({
    queryKey: WATER_BREAK_KEY,
    table: WATER_BREAK_TYPE,
    formatMessage: () => t`Time removed`,
  });
}
