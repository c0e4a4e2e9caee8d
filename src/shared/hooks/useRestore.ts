import { useEffect } from 'react';
import type { ArchiveContent } from '@/src/shared/backup/archiveSchemas';
import { checkPickedFile, type CheckedArchive } from '@/src/shared/backup/checkPickedFile';
import { restoreArchive, type RestoreChoice } from '@/src/shared/backup/restoreArchive';
import { discardStagedArchive } from '@/src/shared/backup/stageArchive';
import { useServices } from '@/src/shared/services/AppServices';
import { useBackupContext, useReloadQueries } from './useBackupContext';
import { useCancelableTask, type CancelableTask } from './useCancelableTask';

interface RestoreInput {
  archive: ArchiveContent;
  choice: RestoreChoice;
}

interface RestoreTasks {
  /** Picks and checks a file. Its result is null if the picker was canceled. */
  check: CancelableTask<void, CheckedArchive | null>;
  /** Uses up the checked file, whatever the outcome. Its result is the restored archive. */
  restore: CancelableTask<RestoreInput, ArchiveContent>;
}

export function useRestore(): RestoreTasks {
  const context = useBackupContext();
  const services = useServices();
  const reloadQueries = useReloadQueries();
  const { storage } = context;

  const check = useCancelableTask(async (_input: void, control) => {
    const uri = await services.documentPicker.pickDocument();
    return uri === null ? null : checkPickedFile(context, uri, control);
  });

  const restore = useCancelableTask(async (input: RestoreInput, control) => {
    check.reset();
    await restoreArchive(context, input.archive, input.choice, control);
    await reloadQueries();
    return input.archive;
  });

  // Queued, so that it waits for a restore that is still running.
  useEffect(() => () => void storage.runOperation(() => discardStagedArchive(services)), [storage, services]);

  return { check, restore };
}
