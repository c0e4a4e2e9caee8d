import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { showToast } from '@/src/shared/stores/toastStore';
import { useStorageMutation } from './useStorage';

interface UndoableDeleteOptions<Row> {
  queryKey: QueryKey;
  deleteRow: (database: SqlConnection, id: string) => Promise<void>;
  upsertRow: (database: SqlConnection, row: Row) => Promise<void>;
  /** The toast's text. */
  message: string;
}

/** Deletes a row and shows a toast whose Undo stores it again, also after the calling screen has closed. */
export function useUndoableDelete<Row extends { id: string }>({
  queryKey,
  deleteRow,
  upsertRow,
  message,
}: UndoableDeleteOptions<Row>): UseMutationResult<void, Error, Row> {
  const { mutateAsync: restoreRow } = useStorageMutation([queryKey], upsertRow);

  function offerUndo(toastMessage: string, row: Row): void {
    showToast(toastMessage, {
      label: 'Undo',
      onPress: () =>
        void restoreRow(row).catch(() => offerUndo('That couldn’t be brought back. Try again.', row)),
    });
  }

  return useStorageMutation([queryKey], async (database, row: Row) => {
    await deleteRow(database, row.id);
    offerUndo(message, row);
  });
}
