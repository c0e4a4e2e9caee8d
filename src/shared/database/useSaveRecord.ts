import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/src/shared/services/useServices';
import type { RecordRow } from './RecordType';
import type { Table } from './sql';
import { useStorageMutation } from './useStorage';
import { saveVersionedRow, type RowFields, type VersionedRow } from './versionedRows';

export function useSaveRecord<Row extends VersionedRow>(
  queryKey: QueryKey,
  table: Table<Row>,
): UseMutationResult<void, Error, RowFields<Row> & RecordRow> {
  const { clock } = useServices();
  return useStorageMutation([queryKey], (database, fields) =>
    saveVersionedRow(database, table, fields, clock.getNow()),
  );
}
