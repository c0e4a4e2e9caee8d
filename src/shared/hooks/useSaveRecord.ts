import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import type { RecordRow } from '@/src/shared/database/RecordType';
import { saveVersionedRow, type RowFields, type VersionedRow } from '@/src/shared/database/versionedRows';
import { useServices } from '@/src/shared/services/useServices';
import type { Table } from '@/src/shared/storage/sql';
import { useStorageMutation } from './useStorage';

export function useSaveRecord<Row extends VersionedRow>(
  queryKey: QueryKey,
  table: Table<Row>,
): UseMutationResult<void, Error, RowFields<Row> & RecordRow> {
  const { clock } = useServices();
  return useStorageMutation([queryKey], (database, fields) =>
    saveVersionedRow(database, table, fields, clock.getNow()),
  );
}
