import { useMutation, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { RecordRow, RecordType } from '@/src/shared/database/RecordType';
import { upsertRows } from '@/src/shared/database/sql';
import { useStorage, useStorageQuery } from '@/src/shared/database/useStorage';
import { getNextTimestamps, type RowFields, type VersionedRow } from '@/src/shared/database/versionedRows';
import { useServices } from '@/src/shared/services/useServices';
import { usePregnancy } from './usePregnancy';
import { scopeQuery, type PregnancyQuery } from './usePregnancyQuery';

export interface OptimisticRecords<Row> {
  /** The open pregnancy's rows, in the type's order, with new ones last. */
  query: UseQueryResult<Row[]>;
  saveRow: (fields: RowFields<Row> & RecordRow) => void;
  saveError: Error | null;
}

/** Selects every row of `type`, in the type's order. */
export function createRecordsQuery<Row extends VersionedRow>(
  queryKey: QueryKey,
  type: RecordType<Row>,
): PregnancyQuery<Row[]> {
  return {
    queryKey,
    selectData: (database, pregnancyId) =>
      database.selectRows(`SELECT * FROM ${type.name} WHERE pregnancyId = ? ORDER BY ${type.orderBy}`, [
        pregnancyId,
      ]),
  };
}

/** Rows that one tap changes. The list shows a change before it is written, and drops it if the write fails. */
export function useOptimisticRecords<Row extends VersionedRow>(
  recordsQuery: PregnancyQuery<Row[]>,
  type: RecordType<Row>,
): OptimisticRecords<Row> {
  const { clock } = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();
  const scopedQuery = scopeQuery(recordsQuery, usePregnancy().id);
  const query = useStorageQuery(scopedQuery);
  const { mutate: writeRow, error: saveError } = useMutation({
    mutationFn: (row: Row) => storage.runOperation((database) => upsertRows(database, type, [row])),
    onError: () => queryClient.invalidateQueries({ queryKey: recordsQuery.queryKey }),
  });

  function saveRow(fields: RowFields<Row> & RecordRow): void {
    const rows = queryClient.getQueryData<Row[]>(scopedQuery.queryKey) ?? [];
    const storedRow = rows.find(({ id }) => id === fields.id);
    const row = { ...fields, ...getNextTimestamps(storedRow ?? null, clock.getNow()) } as Row;
    queryClient.setQueryData(
      scopedQuery.queryKey,
      storedRow ? rows.map((otherRow) => (otherRow === storedRow ? row : otherRow)) : [...rows, row],
    );
    writeRow(row);
  }

  return { query, saveRow, saveError };
}
