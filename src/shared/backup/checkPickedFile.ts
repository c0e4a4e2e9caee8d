import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import type { TaskControl } from '@/src/shared/tasks/taskControl';
import type { BackupContext } from './BackupContext';
import { readStorageSnapshot, type StorageSnapshot } from './restorePlan';
import { stageArchive, type StagedArchive } from './stageArchive';

export interface CheckedArchive {
  archive: StagedArchive;
  snapshot: StorageSnapshot;
}

/** Stages the document picker's copy at `uri` and reads the local records. Always deletes the copy. */
export async function checkPickedFile(
  context: BackupContext,
  uri: string,
  control: TaskControl,
): Promise<CheckedArchive> {
  try {
    const archive = await stageArchive(context, uri, control);
    const snapshot = await context.storage.runOperation((database) =>
      readStorageSnapshot(database, context.fileSystem),
    );
    return { archive, snapshot };
  } finally {
    await runCleanupSteps([() => context.fileSystem.deletePath(uri)]);
  }
}
