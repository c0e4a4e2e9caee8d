import { v4 as createUuid } from 'uuid';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import { deleteDirectory } from './deleteDirectory';
import type { FileSystem } from './FileSystem';

const TRASH_NAME_PREFIX = 'trash-';

/** Frees the name of the directory `uri` in one step, however long its deletion takes and whether or not that fails. */
export function moveToTrash(fileSystem: FileSystem, uri: string): Promise<void> {
  return fileSystem.moveDirectory(
    uri,
    `${fileSystem.documentDirectoryUri}/${TRASH_NAME_PREFIX}${createUuid()}`,
  );
}

/** Resolves with the errors. The next launch tries again. */
export function emptyTrash(fileSystem: FileSystem): Promise<unknown[]> {
  const { documentDirectoryUri } = fileSystem;
  return runCleanupSteps(
    fileSystem
      .listDirectory(documentDirectoryUri)
      .filter((name) => name.startsWith(TRASH_NAME_PREFIX))
      .map((name) => () => deleteDirectory(fileSystem, `${documentDirectoryUri}/${name}`)),
  );
}
