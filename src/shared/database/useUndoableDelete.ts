import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import { offerUndo } from '@/src/shared/stores/undoRun';
import type { RecordRow } from './RecordType';
import { deleteRow, upsertRows, type Table } from './sql';
import { useStorageMutation } from './useStorage';

interface UndoableDeleteOptions<Row> {
  queryKey: QueryKey;
  table: Table<Row>;
  /** Returns the toast's text for `count` rows deleted in a run. */
  formatMessage: (count: number) => string;
}

/** Deletes a row from its editor, and offers Undo on the screen that the editor returns to. */
export function useUndoableDelete<Row extends RecordRow>({
  queryKey,
  table,
  formatMessage,
}: UndoableDeleteOptions<Row>): UseMutationResult<void, Error, Row> {
  const { mutateAsync: restoreRow } = useStorageMutation([queryKey], (database, row: Row) =>
    upsertRows(database, table, [row]),
  );

  return useStorageMutation([queryKey], async (database, row: Row) => {
    await deleteRow(database, table, row.id);
    offerUndo({
      runKey: table.name,
      undoDeletion: () => restoreRow(row),
      formatMessage,
      isForNextScreen: true,
    });
  });
}
