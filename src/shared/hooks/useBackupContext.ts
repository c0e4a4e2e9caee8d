import { useQueryClient } from '@tanstack/react-query';
import type { BackupContext } from '@/src/shared/backup/BackupContext';
import { useServices } from '@/src/shared/services/AppServices';
import { endUndoRun } from '@/src/shared/stores/undoRun';
import { useStorage } from './useStorage';

export function useBackupContext(): BackupContext {
  const { sqlite, fileSystem, clock } = useServices();
  return { sqlite, fileSystem, clock, storage: useStorage() };
}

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
