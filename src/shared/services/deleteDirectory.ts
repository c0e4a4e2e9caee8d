import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import type { FileSystem } from './FileSystem';

/** Deletes the children of `uri` one at a time and then `uri`, since one call for a thousand photos blocks the screen. */
export async function deleteDirectory(fileSystem: FileSystem, uri: string): Promise<void> {
  if (!fileSystem.hasPath(uri)) return;
  await runCleanupSteps(
    fileSystem.listDirectory(uri).map((name) => async () => {
      await yieldIfBusy();
      fileSystem.deletePath(`${uri}/${name}`);
    }),
  );
  // This also tries each remaining child again, and throws its error.
  fileSystem.deletePath(uri);
}
