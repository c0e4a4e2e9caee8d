import { useQueryClient } from '@tanstack/react-query';
import { endUndoRun } from '@/src/shared/stores/undoRun';

/** Returns a function that refetches every mounted query and drops the others, so no old record is shown. */
export function useReloadQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    // Undo must not bring a record back from before the change.
    endUndoRun();
    await queryClient.invalidateQueries();
    queryClient.removeQueries({ type: 'inactive' });
  };
}
